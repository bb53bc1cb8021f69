import { groupBy, uniqBy } from 'es-toolkit';

import { rebuildBoard, updateBoardUnlessBusy } from '../board/board.js';
import { phaseAt } from '../domain/season.js';
import { scoreId } from '../domain/summary.js';
import { reviseRecaps } from '../recaps/recaps.js';
import { refreshScore } from './refreshScore.js';
import { reportSlice, voteSlice } from './slices.js';

/** Resolves to the seasons of the scores that were refreshed. */
function refreshScoresOf({ votes = [], reports = [] }, options) {
  const touched = [
    ...votes.map((subject) => ({ subject, slice: voteSlice(subject) })),
    ...reports.map((subject) => ({ subject, slice: reportSlice(subject) })),
  ];
  const groups = Object.values(groupBy(touched, ({ subject }) => scoreId(subject)));
  return Promise.all(
    groups.map((group) => {
      const slices = uniqBy(group, ({ slice }) => slice.from).map(({ slice }) => slice);
      return refreshScore(group[0].subject, slices, options);
    }),
  );
}

/**
 * Passes a change on to scores, recaps and the board. `changed` is `{ votes, reports }`: the fields
 * of documents as they were or as they are. Unless it `isUrgent`, the board follows when next due.
 */
export async function rescore(changed, { isUrgent, mayWait } = {}) {
  const seasons = await refreshScoresOf(changed, { mayWait });
  const ended = seasons.filter((season) => phaseAt(season, Date.now()) === 'over');
  if (ended.length > 0) await reviseRecaps(ended.map(({ year }) => year));
  await (isUrgent || ended.length > 0 ? rebuildBoard() : updateBoardUnlessBusy());
}
