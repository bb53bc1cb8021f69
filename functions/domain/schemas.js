import * as v from 'valibot';

import { Refusal } from './Refusal.js';

/** An object with these fields and no others. */
export function exactly(fields) {
  return v.strictObject(fields, (issue) => {
    const field = issue.path?.[0].key;
    if (field === undefined) return "We couldn't read what was sent. Please try again.";
    return issue.expected === 'never'
      ? `Porchglow doesn't collect "${field.slice(0, 40)}", so nothing was saved.`
      : `"${field}" is missing, so nothing was saved.`;
  });
}

export function documentId(message) {
  return v.pipe(v.string(message), v.regex(/^[A-Za-z0-9-]{1,64}$/, message));
}

export const neighborhoodIdSchema = documentId('Please pick a neighborhood.');

export function parseOrRefuse(schema, input) {
  const result = v.safeParse(schema, input, { abortEarly: true });
  if (!result.success) throw new Refusal('invalid', result.issues[0].message);
  return result.output;
}
