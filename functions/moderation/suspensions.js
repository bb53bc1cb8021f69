import { FieldValue } from 'firebase-admin/firestore';

import { setContributionsSuspended } from '../account/contributions.js';
import { Refusal } from '../domain/Refusal.js';
import { db, readOrRefuse } from '../runtime/firestore.js';
import { readReports, withoutAuthor } from './reportFeed.js';

// Moderators never learn who an author is. They suspend and restore by report.

async function authorOf(reportId) {
  const report = await readOrRefuse('report', reportId);
  return db.doc(`users/${report.get('userId')}`).get();
}

export async function suspendAuthor(reportId, moderator) {
  const author = await authorOf(reportId);
  if (author.id === moderator.uid) throw new Refusal('own-report', 'That report is your own.');
  await author.ref.set({ suspendedAt: new Date(), suspendedFor: reportId }, { merge: true });
  await setContributionsSuspended(author.id, true);
}

export async function restoreAuthor(reportId) {
  const author = await authorOf(reportId);
  await setContributionsSuspended(author.id, false);
  const cleared = { suspendedAt: FieldValue.delete(), suspendedFor: FieldValue.delete() };
  await author.ref.set(cleared, { merge: true });
}

/** For each suspended account, the report that it was suspended for. */
export async function readSuspensions() {
  const { docs } = await db.collection('users').orderBy('suspendedAt', 'desc').get();
  const reports = await readReports(docs.map((user) => user.get('suspendedFor')));
  return reports.filter(({ exists }) => exists).map(withoutAuthor);
}
