import { getAuth } from 'firebase-admin/auth';
import { FieldValue } from 'firebase-admin/firestore';
import { logger } from 'firebase-functions/logger';

import { Refusal } from '../domain/Refusal.js';
import { HOUR, MINUTE, SECOND } from '../domain/time.js';
import { unlessUnknownUser } from '../runtime/auth.js';
import { db, deleteAll, fieldsOf, ownedBy, updateAll } from '../runtime/firestore.js';
import { setContributionsSuspended } from './contributions.js';

const OWNED_COLLECTIONS = [
  'votes',
  'reports',
  'savedNeighborhoods',
  'flags',
  'ledgers',
  'suggestions',
];
const RECENT_SIGN_IN = 10 * MINUTE;
// A token lives for an hour, and the marker is what keeps it from writing.
const MARKER_LIFETIME = 2 * HOUR;

const logUnfinished = ({ code }) => logger.error('A deletion is unfinished', { code });

/** Each step is safe to repeat, so a run that was cut off is finished by running it again. */
async function erase(uid) {
  const log = db.collection('moderationLog');
  await getAuth().deleteUser(uid).catch(unlessUnknownUser);
  await setContributionsSuspended(uid, true);
  await Promise.all([
    ...OWNED_COLLECTIONS.map((name) => deleteAll(ownedBy(uid, name))),
    deleteAll(db.collection('events').where('submittedBy', '==', uid)),
    updateAll(log.where('moderatorId', '==', uid), { moderatorId: null }),
    updateAll(log.where('subjectIds', 'array-contains', uid), {
      subjectIds: FieldValue.arrayRemove(uid),
    }),
  ]);
}

export async function deleteCaller(_input, { uid, token }) {
  if (Date.now() - token.auth_time * SECOND > RECENT_SIGN_IN) {
    throw new Refusal('stale-sign-in', 'Please enter your password again to delete your account.');
  }
  await db.doc(`users/${uid}`).set({ deletedAt: new Date() });
  // From here the sweep finishes whatever fails, so the caller is told that it is done.
  await erase(uid).catch(logUnfinished);
  return {};
}

export async function sweepDeletions() {
  const { docs } = await db.collection('users').orderBy('deletedAt').get();
  for (const marker of docs) {
    try {
      await erase(marker.id);
      if (Date.now() - fieldsOf(marker).deletedAt > MARKER_LIFETIME) await marker.ref.delete();
    } catch (error) {
      logUnfinished(error);
    }
  }
}
