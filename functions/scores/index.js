import { onDocumentWritten } from 'firebase-functions/firestore';

import { fieldsOf } from '../runtime/firestore.js';
import { WARM } from '../runtime/options.js';
import { rescore } from './rescore.js';

function rescoreOnWriteTo(collection, options) {
  return onDocumentWritten(
    { document: `${collection}/{id}`, retry: true, ...options },
    async ({ data }) => {
      const versions = [data.before, data.after].map(fieldsOf).filter(Boolean);
      // A suspension or a deletion rescores all of a user's documents itself, in one go.
      if (versions.some(({ suspended }) => suspended)) return;
      await rescore({ [collection]: versions }, { mayWait: !data.before.exists });
    },
  );
}

export const rescoreOnVote = rescoreOnWriteTo('votes');

export const rescoreOnReport = rescoreOnWriteTo('reports', WARM);
