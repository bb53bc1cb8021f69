import * as v from 'valibot';

import { exactly, momentSchema, requireOf } from './schemas.js';
import { SEASON_TIMES } from './season.js';
import { DAY, inKnoxville } from './time.js';

const UNKNOWN_YEAR = "We couldn't tell which year this is for.";

export const seasonSchema = v.pipe(
  exactly({
    year: v.pipe(v.number(UNKNOWN_YEAR), v.integer(UNKNOWN_YEAR)),
    ...Object.fromEntries(SEASON_TIMES.map((name) => [name, momentSchema])),
  }),
  requireOf(
    'liveStartsAt',
    (season) => Math.abs(inKnoxville(season.liveStartsAt).year - season.year) <= 1,
    'That date is in another season. Please check the year.',
  ),
  requireOf(
    'liveStartsAt',
    (season) => season.liveStartsAt > season.votingOpensAt,
    'Live reports have to start after voting opens.',
  ),
  requireOf(
    'liveEndsAt',
    (season) => season.liveEndsAt > season.liveStartsAt,
    'Live reports have to end after they start.',
  ),
  requireOf(
    'liveEndsAt',
    (season) => season.liveEndsAt - season.liveStartsAt <= DAY,
    'The night can last 24 hours at most.',
  ),
);
