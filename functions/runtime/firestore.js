import { initializeApp } from 'firebase-admin/app';
import { getFirestore, Timestamp } from 'firebase-admin/firestore';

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
