import { doc, getFirestore, serverTimestamp, setDoc } from 'firebase/firestore';

import { watchDocument } from './listeners.js';

export function watchProfile(uid, observer) {
  return watchDocument(`users/${uid}`, (profile) => profile ?? {}, observer);
}

export function createProfile(uid) {
  const profile = { isAdultConfirmed: true, createdAt: serverTimestamp() };
  return setDoc(doc(getFirestore(), 'users', uid), profile, { merge: true });
}
