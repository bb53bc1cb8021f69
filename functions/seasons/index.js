import { onCall } from 'firebase-functions/https';

import { seasonSchema } from '../domain/seasonSchema.js';
import { moderatorAction } from '../moderation/moderatorAction.js';
import { seasonDocument, seasonRef } from './seasons.js';

/** Lets a phone correct its clock, so that it agrees with the server on the phase. */
export const serverTime = onCall(() => ({ now: Date.now() }));

export const saveSeason = moderatorAction(seasonSchema, async (season) => {
  await seasonRef(season.year).set(seasonDocument(season));
  return { action: 'save season', subjectIds: [String(season.year)] };
});
