import { uniqBy } from 'es-toolkit';

import { rebuildBoard, updateBoardUnlessBusy } from '../board/board.js';
import { phaseAt } from '../domain/season.js';
import { scoreId } from '../domain/summary.js';
import { reviseRecaps } from '../recaps/recaps.js';
import { inTurns } from '../runtime/inTurns.js';
import { refreshScore } from './refreshScore.js';
import { reportSlice, voteSlice } from './slices.js';

const refreshInTurn = inTurns((requests) => {
  const slices = uniqBy(requests, ({ slice }) => slice.from).map(({ slice }) => slice);
  return refreshScore(requests[0].subject, slices, {
    mayWait: requests.every(({ mayWait }) => mayWait),
  });
});

const publishInTurn = inTurns((urgencies) =>
  urgencies.some(Boolean) ? rebuildBoard() : updateBoardUnlessBusy(),
);

/**
 * Passes a change on to scores, recaps and the board. `votes` and `reports` hold the fields
 * of documents as they were or as they are. Unless it `isUrgent`, the board follows when next due.
 */
export async function rescore({ votes = [], reports = [] }, { isUrgent, mayWait } = {}) {
  const refreshing = (sliceOf) => (subject) =>
    refreshInTurn(scoreId(subject), { subject, slice: sliceOf(subject), mayWait });
  const seasons = await Promise.all([
    ...votes.map(refreshing(voteSlice)),
    ...reports.map(refreshing(reportSlice)),
  ]);
  const ended = seasons.filter((season) => phaseAt(season, Date.now()) === 'over');
  if (ended.length > 0) await reviseRecaps(ended.map(({ year }) => year));
  await publishInTurn('board', isUrgent || ended.length > 0);
}
