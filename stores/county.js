import { isEqual } from 'es-toolkit';
import memoizeOne from 'memoize-one';
import { create } from 'zustand';

import { unpackAtlasEntry } from '../functions/domain/atlasEntry.js';
import { NO_STANDING, rounded, standingAt, SUPPLY_SPAN } from '../functions/domain/standing.js';
import { MINUTE } from '../functions/domain/time.js';
import { createBoardReader } from '../utils/boardReader.js';
import { rankRows } from '../utils/rankRows.js';
import { useClockStore } from './clock.js';
import { useFeedStore } from './feeds/feedStore.js';
import { detailFeed } from './feeds/publicFeeds.js';
import { usePhaseStore } from './phase.js';

/** Every neighborhood and its standing, worked out from the atlas, the board and opened details. */
export const useCountyStore = create(() => ({
  isLoaded: false,
  neighborhoods: [],
  ranked: [],
  byId: new Map(),
}));

const unpackAtlas = memoizeOne((atlas) => atlas?.entries.map(unpackAtlasEntry) ?? []);

const readBoard = createBoardReader();

const unpackBoard = memoizeOne((board, neighborhoods, year) => {
  const standings = board.season?.year === year ? readBoard(board) : [];
  return neighborhoods.map((_neighborhood, index) => standings[index] ?? NO_STANDING);
});

/** A saved board can be hours old. Its times are whole minutes, hence the margin. */
function withoutExpiredBadge(standing, now) {
  const isExpired = standing.runningLow && now - standing.lastReportAt > SUPPLY_SPAN + MINUTE / 2;
  return isExpired ? { ...standing, runningLow: false, lowBasis: null } : standing;
}

/** Summaries by id. The board lags by seconds, and must not take back what detail has shown. */
function detailsNewerThan({ readAt }, feeds, season) {
  const prefix = detailFeed({ season, neighborhoodId: '' }).key;
  const newer = Object.entries(feeds)
    .filter(([key, { data }]) => key.startsWith(prefix) && data)
    .filter(
      ([, { data, status, asOf }]) => status === 'live' || Math.max(asOf, data.updatedAt) > readAt,
    );
  return new Map(newer.map(([key, { data }]) => [key.slice(prefix.length), data.summary]));
}

function update() {
  const feeds = useFeedStore.getState();
  const board = feeds.board?.data;
  const atlas = board?.atlasVersion ? feeds.atlas?.data : null;
  if (!board || board.atlasVersion !== (atlas?.version ?? null)) return;

  const { now } = useClockStore.getState();
  const { season, phase } = usePhaseStore.getState();
  const neighborhoods = unpackAtlas(atlas);
  const details = detailsNewerThan(board, feeds, season.year);
  const standings = unpackBoard(board, neighborhoods, season.year).map((standing, index) => {
    const summary = details.get(neighborhoods[index].id);
    return summary
      ? rounded(standingAt(summary, now, phase === 'live'))
      : withoutExpiredBadge(standing, now);
  });

  const before = useCountyStore.getState();
  const isAsBefore = (standing, i) =>
    isEqual(standing, before.byId.get(neighborhoods[i].id).standing);
  if (neighborhoods === before.neighborhoods && standings.every(isAsBefore)) return;
  const ranked = rankRows(neighborhoods, standings, before.byId);
  const byId = new Map(ranked.map((row) => [row.neighborhood.id, row]));
  useCountyStore.setState({ isLoaded: true, neighborhoods, ranked, byId });
}

export function startCounty() {
  update();
  const stopFeeds = useFeedStore.subscribe(update);
  const stopClock = useClockStore.subscribe(update);
  return () => {
    stopFeeds();
    stopClock();
  };
}
