import * as v from 'valibot';

import { cleanOutline, LONGEST_NAME, tidyName } from './geojson.js';
import { isOutsideCounty } from './knoxCounty.js';
import { boundsOf } from './outline.js';
import { Refusal } from './Refusal.js';
import { exactly, neighborhoodIdSchema, yesOrNoSchema } from './schemas.js';

export const MOST_PER_SAVE = 400;
const SAME_PLACE_DEGREES = 0.01;

export const neighborhoodNameSchema = v.pipe(
  v.string('Please give it a name.'),
  v.transform(tidyName),
  v.nonEmpty('Please give it a name.'),
  v.maxLength(LONGEST_NAME, `Please keep the name to ${LONGEST_NAME} characters.`),
);

export const neighborhoodSchema = exactly({
  id: v.nullish(neighborhoodIdSchema),
  name: neighborhoodNameSchema,
  polygon: v.looseObject({}, 'Please give it an outline.'),
  active: v.nullish(yesOrNoSchema, true),
});

export const neighborhoodBatchSchema = exactly({
  neighborhoods: v.pipe(
    v.array(neighborhoodSchema, 'Please send a list of neighborhoods.'),
    v.maxLength(MOST_PER_SAVE, `Please send at most ${MOST_PER_SAVE} neighborhoods at a time.`),
  ),
  allowsOutsideCounty: v.nullish(yesOrNoSchema, false),
});

/** Whether an outline could be a new version of the neighborhood, and not a namesake elsewhere. */
export function isAboutTheSamePlace({ centroid: { lat, lng } }, outline) {
  const { west, south, east, north } = boundsOf(outline);
  return Math.max(west - lng, lng - east, south - lat, lat - north) < SAME_PLACE_DEGREES;
}

/** The neighborhood's clean outline. A refusal says which neighborhood it is about. */
export function checkedOutlineOf({ name, polygon }, allowsOutsideCounty) {
  try {
    const outline = cleanOutline(polygon);
    if (allowsOutsideCounty || !isOutsideCounty(outline)) return outline;
    throw new Refusal('outside-county', 'This outline is outside Knox County.');
  } catch (error) {
    throw error instanceof Refusal ? new Refusal(error.reason, `${name}: ${error.message}`) : error;
  }
}
