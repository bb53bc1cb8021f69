import { Refusal } from '../domain/Refusal.js';
import { amendTimeLeft, windowRefusal } from '../domain/reportLimits.js';
import { clearFlags } from '../moderation/flags.js';
import { db, fieldsOf } from '../runtime/firestore.js';
import { readSeason } from '../seasons/seasons.js';

async function readAmendable(id, uid) {
  const snapshot = await db.doc(`reports/${id}`).get();
  if (snapshot.get('userId') !== uid) {
    throw new Refusal('not-found', "We couldn't find that among your reports.");
  }
  if (amendTimeLeft(fieldsOf(snapshot), Date.now()) <= 0) {
    throw new Refusal('too-late', 'A report can be changed or deleted for only 30 minutes.');
  }
  return snapshot;
}

export async function changeReport({ id, ...answers }, { uid }) {
  const report = await readAmendable(id, uid);
  const refusal = windowRefusal(await readSeason(report.get('season')), Date.now());
  if (refusal) throw refusal;
  await report.ref.update({ ...answers, editedAt: new Date() });
  return { id };
}

/** The ledger is left as it is, so deleting gives back neither the 10 minutes nor one of the 30. */
export async function withdrawReport({ id }, { uid }) {
  await (await readAmendable(id, uid)).ref.delete();
  await clearFlags(id);
  return { id };
}
