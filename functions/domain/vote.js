import * as v from 'valibot';

import { ratingSchema } from './ratings.js';
import { exactly, neighborhoodIdSchema } from './schemas.js';

export const VOTE_RATINGS = ['participation', 'decorations', 'familyFriendly'];

export const VOTE_TAGS = ['tealPumpkins', 'sidewalks', 'wellLit', 'notTooScary', 'easyParking'];

export const voteSchema = exactly({
  neighborhoodId: neighborhoodIdSchema,
  participation: ratingSchema('participation'),
  decorations: ratingSchema('the decorations'),
  familyFriendly: ratingSchema('family-friendliness'),
  tags: v.array(v.picklist(VOTE_TAGS)),
});

export function voteId({ userId, neighborhoodId, season }) {
  return `${userId}_${neighborhoodId}_${season}`;
}
