import { groupBy, uniqBy } from 'es-toolkit';

import { rebuildBoard, updateBoardUnlessBusy } from '../board/board.js';
import { scoreId } from '../domain/summary.js';
import { refreshScore } from './refreshScore.js';
import { reportSlice, voteSlice } from './slices.js';

// `changed` is `{ votes, reports }`: the fields of documents as they were or as they are now.

function refreshScoresOf({ votes = [], reports = [] }) {
  const touched = [
    ...votes.map((subject) => ({ subject, slice: voteSlice(subject) })),
    ...reports.map((subject) => ({ subject, slice: reportSlice(subject) })),
  ];
  const refreshes = Object.values(groupBy(touched, ({ subject }) => scoreId(subject))).map(
    (group) => {
      const slices = uniqBy(
        group.map(({ slice }) => slice),
        (slice) => slice.from,
      );
      return refreshScore(group[0].subject, slices);
    },
  );
  return Promise.all(refreshes);
}

/** Detail follows at once, and the board when it is next due. */
export async function rescore(changed) {
  await refreshScoresOf(changed);
  await updateBoardUnlessBusy();
}

/** For what must leave every screen at once. */
export async function rescoreNow(changed) {
  await refreshScoresOf(changed);
  await rebuildBoard();
}
