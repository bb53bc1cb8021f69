import { onDocumentWritten } from 'firebase-functions/firestore';

import { fieldsOf } from '../runtime/firestore.js';
import { WARM } from '../runtime/options.js';
import { rescore } from './rescore.js';

const versionsIn = ({ data }) => [data.before, data.after].map(fieldsOf).filter(Boolean);

export const rescoreOnVote = onDocumentWritten({ document: 'votes/{id}', retry: true }, (event) =>
  rescore({ votes: versionsIn(event) }),
);

export const rescoreOnReport = onDocumentWritten(
  { document: 'reports/{id}', retry: true, ...WARM },
  (event) => rescore({ reports: versionsIn(event) }, { mayWait: !event.data.before.exists }),
);
