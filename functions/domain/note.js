import * as v from 'valibot';

import { containsAddress } from './address.js';

export const NOTE_LIMIT = 200;

const tidy = (note) => note.replaceAll('\r\n', '\n').normalize().trim();

/** Counts code points, which Hermes and Node agree on. A pumpkin is one. */
export function noteLength(note) {
  return [...tidy(note)].length;
}

export const noteSchema = v.pipe(
  v.nullish(v.string('A note has to be text.'), ''),
  v.check(
    (note) => noteLength(note) <= NOTE_LIMIT,
    `Please keep your note to ${NOTE_LIMIT} characters.`,
  ),
  v.transform(tidy),
  v.check((note) => !containsAddress(note), "Please don't include house addresses."),
);
