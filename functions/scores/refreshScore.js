import { FieldValue, Timestamp } from 'firebase-admin/firestore';

import { quartersOf } from '../domain/night.js';
import { phaseAt } from '../domain/season.js';
import { standingAt } from '../domain/standing.js';
import { scoreId } from '../domain/summary.js';
import { db } from '../runtime/firestore.js';
import { retryLostRaces, writeIfUnchanged } from '../runtime/optimistic.js';
import { readSeason } from '../seasons/seasons.js';
import { shouldHoldBack } from './pacing.js';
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
    quarters: JSON.stringify(quartersOf(tally.reports)),
    updatedAt: FieldValue.serverTimestamp(),
  };
}

/**
 * Brings a score up to date by reading `slices` again, or with none given, from scratch. A change
 * that `mayWait` is held back where reports are pouring in. Resolves to the score's season.
 */
export async function refreshScore(
  { season: year, neighborhoodId },
  slices = EVERY_SLICE,
  { mayWait } = {},
) {
  const subject = { season: year, neighborhoodId };
  const season = await readSeason(year);

  await retryLostRaces(async () => {
    // The tally is read before the slices and always written after them, so the newer read wins.
    const stored = await db.doc(`tallies/${scoreId(subject)}`).get();
    const before = stored.exists ? unpackTally(stored.get('packed')) : emptyTally();
    const isRebuild = !stored.exists || slices === EVERY_SLICE;
    const tally = await readAgain(before, subject, isRebuild ? EVERY_SLICE : slices);

    const packed = packTally(tally);
    const score = scoreDocument(subject, tally, season);
    const isNews = isRebuild || packed !== stored.get('packed') || stored.get('isHeldBack');
    const isHeldBack = Boolean(
      isNews && mayWait && shouldHoldBack(tally, score, stored.get('shown')),
    );
    const isShown = isNews && !isHeldBack;

    const batch = writeIfUnchanged(db.batch(), stored, {
      ...subject,
      packed,
      isHeldBack,
      revision: FieldValue.increment(1),
      ...(isShown && { shown: { at: Date.now(), runningLow: score.runningLow } }),
    });
    if (isShown) batch.set(db.doc(`scores/${scoreId(subject)}`), score);
    await batch.commit();
  });
  return season;
}

/** For when the reports have stopped pouring in, and no later one came to carry the rest. */
export async function releaseHeldBackScores() {
  const held = db.collection('tallies').where('isHeldBack', '==', true);
  const { docs } = await held.select('season', 'neighborhoodId').get();
  await Promise.all(docs.map((tally) => refreshScore(tally.data(), [])));
}
