import { setTimeout as pause } from 'node:timers/promises';

import { GrpcStatus } from 'firebase-admin/firestore';

// Busy documents are written with preconditions instead of transactions: nobody waits on a lock.

const LOST_RACE = [GrpcStatus.ALREADY_EXISTS, GrpcStatus.FAILED_PRECONDITION, GrpcStatus.ABORTED];
const MOST_ATTEMPTS = 12;

/** Adds a write that fails the whole batch if the document has changed since `snapshot`. */
export function writeIfUnchanged(batch, snapshot, fields) {
  return snapshot.exists
    ? batch.update(snapshot.ref, fields, { lastUpdateTime: snapshot.updateTime })
    : batch.create(snapshot.ref, fields);
}

/** For a `catch` where whoever won the race has done the same work. */
export function ignoreLostRace(error) {
  if (!LOST_RACE.includes(error.code)) throw error;
}

/** Runs `readAndWrite` again for as long as another writer gets in first. */
export async function retryLostRaces(readAndWrite) {
  for (let attempt = 1; attempt < MOST_ATTEMPTS; attempt += 1) {
    try {
      return await readAndWrite();
    } catch (error) {
      ignoreLostRace(error);
      await pause(Math.random() * Math.min(20 * 2 ** attempt, 1500));
    }
  }
  return readAndWrite();
}
