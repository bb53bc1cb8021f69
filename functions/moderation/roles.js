import { createHash } from 'node:crypto';

import { getAuth } from 'firebase-admin/auth';
import { FieldValue } from 'firebase-admin/firestore';
import { defineString } from 'firebase-functions/params';

import { Refusal } from '../domain/Refusal.js';
import { unlessUnknownUser } from '../runtime/auth.js';
import { db } from '../runtime/firestore.js';

const firstModerators = defineString('FIRST_MODERATORS', {
  default: '',
  description: 'The uids of the first moderators, separated by commas',
});

export const moderatorsQuery = () => db.collection('users').where('role', '==', 'moderator');

export async function uidOf(email) {
  const account = await getAuth().getUserByEmail(email).catch(unlessUnknownUser);
  if (!account) throw new Refusal('not-found', 'Nobody has signed up with that email yet.');
  return account.uid;
}

export async function listModeratorEmails() {
  const { docs } = await moderatorsQuery().get();
  const accounts = await Promise.all(
    docs.map(({ id }) => getAuth().getUser(id).catch(unlessUnknownUser)),
  );
  return accounts.flatMap((account) => account?.email ?? []).sort();
}

/** The claim comes first, since the app offers the tools as soon as the document says so. */
export async function grantRole(uid) {
  await getAuth().setCustomUserClaims(uid, { role: 'moderator' });
  await db.doc(`users/${uid}`).set({ role: 'moderator' }, { merge: true });
}

/** The document comes first, since it is what stops a token that is still valid. */
export async function revokeRole(uid) {
  await db.runTransaction(async (transaction) => {
    const { docs } = await transaction.get(moderatorsQuery());
    if (docs.every((each) => each.id === uid || each.get('suspendedAt'))) {
      throw new Refusal('last-moderator', 'Porchglow needs a moderator. Add another one first.');
    }
    transaction.set(db.doc(`users/${uid}`), { role: 'guardian' }, { merge: true });
  });
  await getAuth().setCustomUserClaims(uid, null);
}

/** Appoints each uid in the parameter once, so that a later revocation stands. */
export async function appointFromParameter() {
  const ref = db.doc('internal/appointed');
  const appointed = (await ref.get()).get('hashes') ?? [];
  for (const uid of firstModerators.value().match(/[^\s,]+/g) ?? []) {
    // Hashed, so that nothing here names someone who has deleted their account.
    const hash = createHash('sha256').update(uid).digest('base64url');
    if (appointed.includes(hash)) continue;
    if (!(await getAuth().getUser(uid).catch(unlessUnknownUser))) continue;
    await grantRole(uid);
    await ref.set({ hashes: FieldValue.arrayUnion(hash) }, { merge: true });
  }
}
