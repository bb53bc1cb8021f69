import * as v from 'valibot';

import { Refusal } from './Refusal.js';
import { textLength, tidyText } from './text.js';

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

function documentId(message) {
  return v.pipe(v.string(message), v.regex(/^[A-Za-z0-9-]{1,64}$/, message));
}

export const neighborhoodIdSchema = documentId('Please pick a neighborhood.');

export const idSchema = documentId("We couldn't tell which one you mean. Please try again.");

export const yesOrNoSchema = v.boolean('Please choose yes or no.');

const NOT_A_MOMENT = 'Please pick a date and a time.';

/** Epoch milliseconds in this century. */
export const momentSchema = v.pipe(
  v.number(NOT_A_MOMENT),
  v.minValue(Date.UTC(2000), NOT_A_MOMENT),
  v.maxValue(Date.UTC(2100), NOT_A_MOMENT),
);

const NO_PIN = 'Please set the pin on the map.';
const degrees = (most) =>
  v.pipe(
    v.number(NO_PIN),
    v.minValue(-most, NO_PIN),
    v.maxValue(most, NO_PIN),
    v.transform((n) => Number(n.toFixed(5))),
  );

export const pointSchema = v.strictObject({ lat: degrees(90), lng: degrees(180) }, NO_PIN);

export function textSchema(subject, limit) {
  // The raw length comes first, so that a huge text is refused without being read.
  const fits = (text) => text.length <= limit * 8 && textLength(text) <= limit;
  return v.pipe(
    v.string(`The ${subject} has to be text.`),
    v.check(fits, `Please keep the ${subject} to ${limit} characters.`),
    v.transform(tidyText),
  );
}

export function paragraphSchema(subject, limit) {
  return v.pipe(textSchema(subject, limit), v.nonEmpty(`Please add a ${subject}.`));
}

export function lineSchema(subject, limit) {
  return v.pipe(
    paragraphSchema(subject, limit),
    v.transform((text) => text.replace(/\s+/g, ' ')),
  );
}

export const nothingSchema = exactly({});
export const byIdSchema = exactly({ id: idSchema });
export const switchSchema = exactly({ id: idSchema, isOn: yesOrNoSchema });

/** A check on a whole object whose message stands under one of its fields. */
export function requireOf(field, isFine, message) {
  return v.forward(v.check(isFine, message), [field]);
}

export function parseOrRefuse(schema, input) {
  const result = v.safeParse(schema, input, { abortEarly: true });
  if (!result.success) throw new Refusal('invalid', result.issues[0].message);
  return result.output;
}
