import { FieldValue } from 'firebase-admin/firestore';

import { clearFlags } from '../moderation/flags.js';
import { fieldsOf, ownedBy, updateAll } from '../runtime/firestore.js';
import { rescore } from '../scores/rescore.js';

/**
 * Takes all of a user's votes and reports out of every score, or puts them back. Safe to repeat.
 */
export async function setContributionsSuspended(uid, isSuspended) {
  const mark = (name) =>
    updateAll(ownedBy(uid, name), { suspended: isSuspended || FieldValue.delete() });
  // The ledger goes first: a report that is being stored right now has to write it, and is stopped.
  await mark('ledgers');
  const [votes, reports] = await Promise.all([mark('votes'), mark('reports')]);
  await rescore({ votes: votes.map(fieldsOf), reports: reports.map(fieldsOf) }, { isUrgent: true });
  await Promise.all(reports.map(({ id }) => clearFlags(id)));
}
