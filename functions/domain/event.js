import * as v from 'valibot';

import {
  exactly,
  idSchema,
  lineSchema,
  momentSchema,
  paragraphSchema,
  pointSchema,
  requireOf,
  yesOrNoSchema,
} from './schemas.js';
import { DAY } from './time.js';

const LONGEST_DAYS = 45;

const fields = {
  id: idSchema,
  title: lineSchema('title', 80),
  description: paragraphSchema('description', 600),
  startsAt: momentSchema,
  endsAt: momentSchema,
  areaLabel: lineSchema('venue or area', 60),
  location: pointSchema,
  familyFriendly: yesOrNoSchema,
};

function withSensibleTimes(entries) {
  return v.pipe(
    exactly(entries),
    requireOf(
      'endsAt',
      (event) => event.endsAt > event.startsAt,
      'The end has to be after the start.',
    ),
    requireOf('endsAt', (event) => event.endsAt > Date.now(), 'That end time has already passed.'),
    requireOf(
      'endsAt',
      (event) => event.endsAt - event.startsAt <= LONGEST_DAYS * DAY,
      `An event can last ${LONGEST_DAYS} days at most.`,
    ),
  );
}

export const suggestionSchema = withSensibleTimes(fields);

/** Only a moderator's version can be `sponsored`. */
export const eventSchema = withSensibleTimes({ ...fields, sponsored: yesOrNoSchema });
