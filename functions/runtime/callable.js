import { HttpsError, onCall } from 'firebase-functions/https';

import { accountRefusal } from '../domain/account.js';
import { Refusal } from '../domain/Refusal.js';
import { parseOrRefuse } from '../domain/schemas.js';
import { db, fieldsOf } from './firestore.js';

const STATUS_BY_REASON = {
  invalid: 'invalid-argument',
  'signed-out': 'unauthenticated',
  'account-deleted': 'permission-denied',
  suspended: 'permission-denied',
  'not-allowed': 'permission-denied',
  'not-found': 'not-found',
  'too-soon': 'resource-exhausted',
  'night-limit': 'resource-exhausted',
  'day-limit': 'resource-exhausted',
};

/**
 * A token outlives a deletion or a demotion by up to an hour, so the user's document is read too.
 */
async function identify(auth) {
  if (!auth) throw new Refusal('signed-out', 'Please sign in first.');
  const profile = fieldsOf(await db.doc(`users/${auth.uid}`).get()) ?? {};
  return { uid: auth.uid, token: auth.token, profile };
}

function requireGoodStanding({ profile }) {
  const refusal = accountRefusal(profile);
  if (refusal) throw refusal;
}

function callableFor(admit) {
  return (schema, handler, options = {}) =>
    onCall(options, async ({ auth, data }) => {
      try {
        const caller = await identify(auth);
        admit?.(caller);
        return await handler(parseOrRefuse(schema, data ?? {}), caller);
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        // The client SDK appends a status to `message`, so the app shows the one in `details`.
        const { reason, message } = error;
        const status = STATUS_BY_REASON[reason] ?? 'failed-precondition';
        throw new HttpsError(status, message, { reason, message });
      }
    });
}

// Each takes `(schema, handler, options)` and calls `handler(input, { uid, token, profile })`.

export const signedInCallable = callableFor();

export const memberCallable = callableFor(requireGoodStanding);

export const moderatorCallable = callableFor((caller) => {
  requireGoodStanding(caller);
  if (caller.token.role !== 'moderator' || caller.profile.role !== 'moderator') {
    throw new Refusal('not-allowed', 'Only moderators can do that.');
  }
});
