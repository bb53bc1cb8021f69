import { isEqual } from 'es-toolkit';
import { Timestamp } from 'firebase-admin/firestore';

import { publishAtlas } from '../atlas/atlas.js';
import { packRow, ROW_SEPARATOR } from '../domain/boardRow.js';
import { nextTurnAfter, pickSeason } from '../domain/season.js';
import { RECENT_SPAN } from '../domain/summary.js';
import { MINUTE, SECOND } from '../domain/time.js';
import { recapsVersionFor } from '../recaps/recaps.js';
import { readBundleIndex } from '../runtime/bundle.js';
import { db } from '../runtime/firestore.js';
import { ignoreLostRace, retryLostRaces, writeIfUnchanged } from '../runtime/optimistic.js';
import { ageScores } from '../scores/ageScores.js';
import { releaseHeldBackScores } from '../scores/refreshScore.js';
import { readRecentSeasons, seasonDocument, seasonRef } from '../seasons/seasons.js';

// The board is the one document that every open phone listens to: the season, the atlas's version
// and a row per neighborhood, in the atlas's order. Each write to it costs a read per phone.

const UPDATE_GAP = 20 * SECOND;
// A server timestamp can be a little older than the commit that carries it.
const CURSOR_OVERLAP = 2 * SECOND;

const readDraft = () => db.doc('internal/board').get();
const scoresOf = (season) => db.collection('scores').where('season', '==', season.year);

function publish(draft, board, bookkeeping) {
  const batch = writeIfUnchanged(db.batch(), draft, { board, ...bookkeeping });
  if (!isEqual(board, draft.get('board'))) {
    batch.set(db.doc('boards/current'), { ...board, readAt: bookkeeping.readAt });
  }
  return batch.commit();
}

function packRows(ids, standings, season, earlierRows = []) {
  return ids
    .map((id, i) => (standings.has(id) ? packRow(standings.get(id), season) : earlierRows[i]))
    .join(ROW_SEPARATOR);
}

/**
 * A change that was undone leaves the rows as they were. Phones that saw it on detail must still
 * hear.
 */
function latestChangeIn({ docs }, earlier = 0) {
  return Math.max(earlier, ...docs.map((score) => score.get('updatedAt').toMillis()));
}

async function publishEverything(draft) {
  const now = Date.now();
  const atlas = (await readBundleIndex('atlas')) ?? (await publishAtlas());
  const seasons = await readRecentSeasons(now);
  const season = pickSeason(seasons, now);
  if (!seasons.includes(season)) {
    await seasonRef(season.year).create(seasonDocument(season)).catch(ignoreLostRace);
  }
  const lastFinished = now >= season.liveEndsAt ? season.year : season.year - 1;
  const recapsVersion = await recapsVersionFor(lastFinished);
  const scores = await scoresOf(season).get();
  const rows = packRows(atlas.ids, await ageScores(scores.docs, season, now), season);
  await publish(
    draft,
    { season, atlasVersion: atlas.version, recapsVersion, rows, changedAt: latestChangeIn(scores) },
    {
      ids: atlas.ids,
      readAt: scores.readTime.toMillis(),
      nextTurnAt: nextTurnAfter([...seasons, season], now),
      // Under load this counts as the latest update. When it is quiet, it must not delay the next.
      busyUntil: draft.get('busyUntil') > now ? now + UPDATE_GAP : 0,
    },
  );
}

async function publishChanges(draft, bookkeeping) {
  const { board, ids, readAt } = draft.data();
  const changed = await scoresOf(board.season)
    .where('updatedAt', '>', Timestamp.fromMillis(readAt - CURSOR_OVERLAP))
    .get();
  const standings = await ageScores(changed.docs, board.season, Date.now());
  const rows = packRows(ids, standings, board.season, board.rows.split(ROW_SEPARATOR));
  const changedAt = latestChangeIn(changed, board.changedAt);
  await publish(
    draft,
    { ...board, rows, changedAt },
    { ...bookkeeping, readAt: changed.readTime.toMillis() },
  );
}

const isOutdated = (draft, now) => !draft.exists || now >= draft.get('nextTurnAt');

export function rebuildBoard() {
  return retryLostRaces(async () => publishEverything(await readDraft()));
}

export function updateBoardUnlessBusy() {
  return retryLostRaces(async () => {
    const draft = await readDraft();
    const now = Date.now();
    if (isOutdated(draft, now)) await publishEverything(draft);
    else if (now >= draft.get('busyUntil')) {
      await publishChanges(draft, { busyUntil: now + UPDATE_GAP });
    }
  });
}

/** Ages every score while reports can still matter. Otherwise it only catches up, for two reads. */
export function tickBoard() {
  return retryLostRaces(async () => {
    const draft = await readDraft();
    const now = Date.now();
    if (isOutdated(draft, now) || areReportsAging(draft.get('board.season'), now)) {
      await releaseHeldBackScores();
      await publishEverything(draft);
    } else {
      await publishChanges(draft);
    }
  });
}

function areReportsAging(season, now) {
  return now >= season.liveStartsAt && now <= season.liveEndsAt + RECENT_SPAN + 5 * MINUTE;
}
