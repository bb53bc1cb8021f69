import { groupBy, uniqBy } from 'es-toolkit';
import { onDocumentWritten } from 'firebase-functions/firestore';

import { updateBoardUnlessBusy } from '../board/board.js';
import { scoreId } from '../domain/summary.js';
import { fieldsOf } from '../runtime/firestore.js';
import { refreshScore } from './refreshScore.js';
import { reportSlice, voteSlice } from './slices.js';

function rescoreOnWrite(document, sliceOf) {
  return onDocumentWritten({ document, retry: true }, async ({ data }) => {
    const versions = [data.before, data.after].map(fieldsOf).filter(Boolean);
    for (const sameScore of Object.values(groupBy(versions, scoreId))) {
      const slices = uniqBy(sameScore.map(sliceOf), (slice) => slice.from);
      await refreshScore(sameScore[0], slices);
    }
    await updateBoardUnlessBusy();
  });
}

export const rescoreOnVote = rescoreOnWrite('votes/{id}', voteSlice);

export const rescoreOnReport = rescoreOnWrite('reports/{id}', reportSlice);
