import { DAY, HOUR, inKnoxville } from '../../functions/domain/time.js';

const NIGHT_STARTS_IN = { before: 45 * DAY, voting: 10 * DAY, live: -3 * HOUR, over: -DAY };

export const PHASES = Object.keys(NIGHT_STARTS_IN);

/** This year's season, moved so that `now` is in the phase. Nobody moves the server's clock. */
export function seasonInPhase(phase, now = Date.now()) {
  const liveStartsAt = Math.floor(now / HOUR) * HOUR + NIGHT_STARTS_IN[phase];
  return {
    year: inKnoxville(now).year,
    votingOpensAt: liveStartsAt - 30 * DAY,
    liveStartsAt,
    liveEndsAt: liveStartsAt + 9 * HOUR,
  };
}
