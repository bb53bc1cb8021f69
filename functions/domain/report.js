import * as v from 'valibot';

import { noteSchema } from './note.js';
import { ratingSchema } from './ratings.js';
import { exactly, idSchema, neighborhoodIdSchema } from './schemas.js';

export const REPORT_RATINGS = ['candyQuality', 'participation', 'decorations'];
export const CROWD_LEVELS = ['light', 'moderate', 'packed'];
export const SUPPLY_LEVELS = ['plenty', 'some', 'low'];
export const REPORT_QUESTIONS = [...REPORT_RATINGS, 'crowd', 'supply'];

export const PUBLIC_REPORT_FIELDS = ['id', 'createdAt', 'editedAt', ...REPORT_QUESTIONS, 'note'];

const UNKNOWN_REPORT = "We couldn't tell which report this is. Please try again.";

const answers = {
  candyQuality: ratingSchema('the candy'),
  participation: ratingSchema('participation'),
  decorations: ratingSchema('the decorations'),
  crowd: v.picklist(CROWD_LEVELS, 'Please say how crowded it is.'),
  supply: v.picklist(SUPPLY_LEVELS, 'Please say how much candy is left.'),
  note: noteSchema,
};

export const reportFormSchema = exactly({ neighborhoodId: neighborhoodIdSchema, ...answers });

export const reportSchema = exactly({
  id: v.pipe(v.string(UNKNOWN_REPORT), v.uuid(UNKNOWN_REPORT)),
  ...reportFormSchema.entries,
});

export const reportEditSchema = exactly({ id: idSchema, ...answers });
