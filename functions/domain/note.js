import * as v from 'valibot';

import { containsAddress } from './address.js';
import { textSchema } from './schemas.js';

export const NOTE_LIMIT = 200;

export const noteSchema = v.nullish(
  v.config(
    v.pipe(
      textSchema('note', NOTE_LIMIT),
      v.check((note) => !containsAddress(note), "Please don't include house addresses."),
    ),
    { abortPipeEarly: true },
  ),
  '',
);
