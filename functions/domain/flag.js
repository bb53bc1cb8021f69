import * as v from 'valibot';

import { exactly, idSchema } from './schemas.js';

export const FLAG_REASONS = {
  house: 'Points out a house or person',
  rude: 'Rude or hateful',
  false: 'False or spam',
};

export const flagSchema = exactly({
  id: idSchema,
  reason: v.picklist(Object.keys(FLAG_REASONS), "Please say what's wrong with the report."),
});
