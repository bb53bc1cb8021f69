import { initializeApp } from 'firebase-admin/app';
import { getFirestore, Timestamp } from 'firebase-admin/firestore';

import { Refusal } from '../domain/Refusal.js';

export const db = getFirestore(initializeApp());

/** A document's fields with its times as epoch milliseconds, or null if it does not exist. */
export function fieldsOf(snapshot) {
  if (!snapshot.exists) return null;
  return Object.fromEntries(
    Object.entries(snapshot.data()).map(([name, value]) => [
      name,
      value instanceof Timestamp ? value.toMillis() : value,
    ]),
  );
}

/** Reads one `thing`, such as a "report", from the collection of that name. */
export async function readOrRefuse(thing, id) {
  const snapshot = await db.doc(`${thing}s/${id}`).get();
  if (!snapshot.exists) throw new Refusal('not-found', `That ${thing} isn't there anymore.`);
  return snapshot;
}

export function ownedBy(uid, collection) {
  return db.collection(collection).where('userId', '==', uid);
}

async function writeEach(query, write) {
  const { docs } = await query.get();
  await Promise.all(docs.map(({ ref }) => write(ref)));
  return docs;
}

/** Resolves to the documents as they were. */
export function updateAll(query, fields) {
  return writeEach(query, (ref) => ref.update(fields));
}

export function deleteAll(query) {
  return writeEach(query, (ref) => ref.delete());
}
