import { countBy, groupBy, mapValues } from 'es-toolkit';

import { Refusal } from '../domain/Refusal.js';
import { db, deleteAll, ownedBy, readOrRefuse } from '../runtime/firestore.js';

// A flag exists only until a moderator has dealt with its report.

const MOST_OPEN_PER_USER = 20;
const MOST_READ = 200;

export async function storeFlag({ id, reason }, { uid }) {
  if ((await readOrRefuse('report', id)).get('hidden')) return { id };
  const { count } = (await ownedBy(uid, 'flags').count().get()).data();
  if (count >= MOST_OPEN_PER_USER) {
    throw new Refusal('day-limit', 'Our moderators are still going through your earlier flags.');
  }
  await db
    .doc(`flags/${uid}_${id}`)
    .set({ userId: uid, reportId: id, reason, createdAt: new Date() });
  return { id };
}

export function clearFlags(reportId) {
  return deleteAll(db.collection('flags').where('reportId', '==', reportId));
}

/** By report id, how many people gave each reason. The longest waiting come first. */
export async function readOpenFlags() {
  const { docs } = await db.collection('flags').orderBy('createdAt').limit(MOST_READ).get();
  const byReport = groupBy(docs, (flag) => flag.get('reportId'));
  return mapValues(byReport, (flags) => countBy(flags, (flag) => flag.get('reason')));
}
