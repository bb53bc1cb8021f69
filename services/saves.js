import { deleteDoc, doc, getFirestore, setDoc } from 'firebase/firestore';

import { Refusal } from '../functions/domain/Refusal.js';
import { watchCollection } from './listeners.js';
import { refreshSession } from './server.js';

export function watchMySaves(uid, observer) {
  return watchCollection('savedNeighborhoods', { userId: uid }, observer);
}

export async function sendSave({ userId, neighborhoodId, isSaved }) {
  const ref = doc(getFirestore(), 'savedNeighborhoods', `${userId}_${neighborhoodId}`);
  try {
    await (isSaved ? setDoc(ref, { userId, neighborhoodId, notifyLow: true }) : deleteDoc(ref));
  } catch {
    await refreshSession();
    throw new Refusal('not-allowed', 'It has left the map, or this account has been suspended.');
  }
}
