import { groupBy, maxBy, meanBy, sortBy, uniqBy } from 'es-toolkit';

import { ratingToScore } from './ratings.js';
import { CROWD_LEVELS, REPORT_RATINGS } from './report.js';
import { isRunningLow, SUPPLY_SPAN } from './standing.js';
import { MINUTE } from './time.js';

export const QUARTER_HOUR = 15 * MINUTE;

function plainScoreOf(reports) {
  const rating = meanBy(reports, (report) => meanBy(REPORT_RATINGS, (name) => report[name]));
  return Math.round(ratingToScore(rating));
}

/** `[quarter hours since the epoch, score, crowd level, count]` for each that has reports. */
export function quartersOf(reports) {
  const groups = groupBy(reports, ({ createdAt }) => Math.floor(createdAt / QUARTER_HOUR));
  return Object.entries(groups).map(([quarter, group]) => [
    Number(quarter),
    plainScoreOf(group),
    Math.round(meanBy(group, ({ crowd }) => CROWD_LEVELS.indexOf(crowd))),
    group.length,
  ]);
}

/** Replays the night. The badge can come on when a report arrives, or when one ages out. */
function findFirstLow(reports) {
  const steps = reports.flatMap((report) => [
    { at: report.createdAt, change: 'add', report },
    { at: report.createdAt + SUPPLY_SPAN + 1, change: 'delete', report },
  ]);
  const [recent, lows] = [new Set(), new Set()];
  const first = sortBy(steps, ['at']).find(({ at, change, report }, index, all) => {
    recent[change](report);
    if (report.supply === 'low') lows[change](report);
    if (all[index + 1]?.at === at) return false;
    const hasTwoReporters = uniqBy([...lows], ({ reporter }) => reporter).length >= 2;
    return isRunningLow({ low: lows.size, of: recent.size }, hasTwoReporters);
  });
  return first?.at ?? null;
}

/** What is kept of a night that had at least one report. */
export function recapOf(reports) {
  const [busiest] = maxBy(quartersOf(reports), ([, , crowd, count]) => (crowd + 1) * count);
  return {
    score: plainScoreOf(reports),
    count: reports.length,
    busiestAt: busiest * QUARTER_HOUR,
    firstLowAt: findFirstLow(reports),
  };
}
