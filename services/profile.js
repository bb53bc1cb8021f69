import { withTimeout } from 'es-toolkit';
import {
  deleteField,
  doc,
  getFirestore,
  runTransaction,
  serverTimestamp,
  setDoc,
} from 'firebase/firestore';

import { SECOND } from '../functions/domain/time.js';
import { watchDocument } from './listeners.js';
import { unreachable } from './server.js';

const profileRef = (uid) => doc(getFirestore(), 'users', uid);

export function watchProfile(uid, observer) {
  return watchDocument(`users/${uid}`, (profile) => profile ?? {}, observer);
}

/** Nobody gets an account without having confirmed their age and accepted the terms. */
export function createProfile(uid) {
  const now = serverTimestamp();
  const profile = { isAdultConfirmed: true, termsAcceptedAt: now, createdAt: now };
  return setDoc(profileRef(uid), profile, { merge: true });
}

/** A transaction fails when offline, where a plain write would wait and land much later. */
export async function saveAlertSetting(uid, { alertsOn, pushToken }) {
  const fields = { alertsOn, pushToken: pushToken ?? deleteField() };
  const write = async (transaction) => transaction.update(profileRef(uid), fields);
  try {
    await withTimeout(() => runTransaction(getFirestore(), write, { maxAttempts: 1 }), 5 * SECOND);
  } catch {
    throw unreachable();
  }
}
