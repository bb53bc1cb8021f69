import { Timestamp } from 'firebase-admin/firestore';

import { accountRefusal } from '../domain/account.js';
import { Refusal } from '../domain/Refusal.js';
import { EMPTY_LEDGER, limitRefusal, windowRefusal } from '../domain/reportLimits.js';
import { db, fieldsOf } from '../runtime/firestore.js';
import { retryLostRaces, writeIfUnchanged } from '../runtime/optimistic.js';
import { readCurrentSeason } from '../seasons/seasons.js';

/** A retry of a report that is already stored gets the answer that it missed. */
function acknowledge(stored, uid) {
  const { userId, createdAt } = fieldsOf(stored);
  if (userId !== uid) {
    throw new Refusal('invalid', "We couldn't save this report. Please start a new one.");
  }
  return { id: stored.id, createdAt };
}

export async function storeReport({ id, ...answers }, { uid }) {
  const { neighborhoodId } = answers;
  const season = await readCurrentSeason(Date.now());

  return retryLostRaces(async () => {
    const [stored, ledgerSnapshot, neighborhood] = await db.getAll(
      db.doc(`reports/${id}`),
      db.doc(`ledgers/${uid}_${season.year}`),
      db.doc(`neighborhoods/${neighborhoodId}`),
    );
    if (stored.exists) return acknowledge(stored, uid);
    if (!neighborhood.get('active')) {
      throw new Refusal('not-found', "That neighborhood isn't on the map. Please pick another.");
    }

    const now = Date.now();
    const ledger = ledgerSnapshot.data() ?? EMPTY_LEDGER;
    const refusal =
      accountRefusal({ suspendedAt: ledger.suspended }) ??
      windowRefusal(season, now) ??
      limitRefusal(ledger, neighborhoodId, now);
    if (refusal) throw refusal;

    const owner = { userId: uid, season: season.year };
    await writeIfUnchanged(db.batch(), ledgerSnapshot, {
      ...owner,
      count: ledger.count + 1,
      lastReportAt: { ...ledger.lastReportAt, [neighborhoodId]: now },
    })
      .create(stored.ref, {
        ...owner,
        ...answers,
        createdAt: Timestamp.fromMillis(now),
        hidden: false,
      })
      .commit();
    return { id, createdAt: now };
  });
}
