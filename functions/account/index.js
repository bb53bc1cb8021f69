import { onSchedule } from 'firebase-functions/scheduler';

import { nothingSchema } from '../domain/schemas.js';
import { signedInCallable } from '../runtime/callable.js';
import { deleteCaller, sweepDeletions } from './deletion.js';

export const deleteAccount = signedInCallable(nothingSchema, deleteCaller);

export const finishDeletions = onSchedule(
  { schedule: 'every 60 minutes', timeoutSeconds: 540 },
  sweepDeletions,
);
