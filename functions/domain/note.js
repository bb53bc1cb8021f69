import * as v from 'valibot';

import { containsAddress } from './address.js';
import { containsProfanity } from './language.js';
import { textSchema } from './schemas.js';

export const NOTE_LIMIT = 200;

export const noteSchema = v.nullish(
  v.config(
    v.pipe(
      textSchema('note', NOTE_LIMIT),
      v.check((note) => !containsAddress(note), "Please don't include house addresses."),
      v.check((note) => !containsProfanity(note), 'Please keep your note family-friendly.'),
    ),
    { abortPipeEarly: true },
  ),
  '',
);
