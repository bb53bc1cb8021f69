import { isEqual } from 'es-toolkit';
import { FieldValue, Timestamp } from 'firebase-admin/firestore';

import { phaseAt } from '../domain/season.js';
import { standingAt } from '../domain/standing.js';
import { scoreId } from '../domain/summary.js';
import { db } from '../runtime/firestore.js';
import { retryLostRaces, writeIfUnchanged } from '../runtime/optimistic.js';
import { readSeason } from '../seasons/seasons.js';
import { agingFields } from './scoreFields.js';
import { EVERY_SLICE, readSlice } from './slices.js';
import {
  emptyTally,
  packTally,
  replaceSlice,
  sliceToRefill,
  summaryOf,
  unpackTally,
} from './tally.js';

async function readAgain(tally, subject, slices) {
  const contents = await Promise.all(slices.map((slice) => readSlice(subject, slice)));
  const next = slices.reduce((each, slice, i) => replaceSlice(each, slice, contents[i]), tally);
  const refill = sliceToRefill(next);
  return refill ? readAgain(next, subject, [refill]) : next;
}

function scoreDocument(subject, tally, season) {
  const now = Date.now();
  const summary = summaryOf(tally);
  const standing = standingAt(summary, now, phaseAt(season, now) === 'live');
  return {
    ...subject,
    ...agingFields(standing),
    lastReportAt: summary.reports && Timestamp.fromMillis(summary.reports.lastAt),
    voteCount: standing.voteCount,
    liveReportCount: tally.reports.length,
    // As JSON text these take a fraction of the bytes that Firestore's maps take on the wire.
    summary: JSON.stringify(summary),
    latestReports: JSON.stringify(tally.latest),
    updatedAt: FieldValue.serverTimestamp(),
  };
}

/** Brings a score up to date by reading `slices` again, or with none given, from scratch. */
export async function refreshScore({ season: year, neighborhoodId }, slices = EVERY_SLICE) {
  const subject = { season: year, neighborhoodId };
  const season = await readSeason(year);

  await retryLostRaces(async () => {
    // The tally is read before the slices and always written after them, so the newer read wins.
    const stored = await db.doc(`tallies/${scoreId(subject)}`).get();
    const before = stored.exists ? unpackTally(stored.get('packed')) : emptyTally();
    const isRebuild = !stored.exists || slices === EVERY_SLICE;
    const tally = await readAgain(before, subject, isRebuild ? EVERY_SLICE : slices);

    const batch = writeIfUnchanged(db.batch(), stored, {
      packed: packTally(tally),
      revision: FieldValue.increment(1),
    });
    const score = scoreDocument(subject, tally, season);
    const isNews =
      score.summary !== JSON.stringify(summaryOf(before)) || !isEqual(tally.latest, before.latest);
    if (isRebuild || isNews) batch.set(db.doc(`scores/${scoreId(subject)}`), score);
    await batch.commit();
  });
}
