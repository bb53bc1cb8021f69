import { inKnoxville, knoxvilleMillis } from './time.js';

export const SEASON_TIMES = ['votingOpensAt', 'liveStartsAt', 'liveEndsAt'];

export function defaultSeason(year) {
  return {
    year,
    votingOpensAt: knoxvilleMillis({ year, month: 10, day: 1 }),
    liveStartsAt: knoxvilleMillis({ year, month: 10, day: 31, hour: 15 }),
    liveEndsAt: knoxvilleMillis({ year, month: 11, day: 1 }),
  };
}

export function phaseAt(season, now) {
  if (now < season.votingOpensAt) return 'before';
  if (now < season.liveStartsAt) return 'voting';
  if (now < season.liveEndsAt) return 'live';
  return 'over';
}

/** The season whose windows contain `now`, else the calendar year's. */
export function pickSeason(seasons, now) {
  const running = seasons.find((season) => season.votingOpensAt <= now && now < season.liveEndsAt);
  if (running) return running;
  const { year } = inKnoxville(now);
  return seasons.find((season) => season.year === year) ?? defaultSeason(year);
}

/** The next moment at which the season or its phase can change. */
export function nextTurnAfter(seasons, now) {
  const newYear = knoxvilleMillis({ year: inKnoxville(now).year + 1 });
  const times = seasons.flatMap((season) => SEASON_TIMES.map((name) => season[name]));
  return Math.min(newYear, ...times.filter((time) => time > now));
}
