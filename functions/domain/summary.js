import { CROWD_LEVELS, REPORT_RATINGS } from './report.js';
import { HOUR, MINUTE } from './time.js';
import { VOTE_RATINGS } from './vote.js';

// A summary is all that a neighborhood's standing needs, with no clock in it.
// The server writes one per change, and anyone can age it without another read.

export const RECENT_SPAN = 2 * HOUR;
const DECAY = 45 * MINUTE;

const LOW_BIT = 1;
const CALM_BIT = 2;
const MARK_BASE = 4;

export const EMPTY_SUMMARY = { votes: { count: 0 }, reports: null };

export function scoreId({ season, neighborhoodId }) {
  return `${season}_${neighborhoodId}`;
}

export function weightAtAge(age) {
  return Math.exp(-Math.max(age, 0) / DECAY);
}

export function addTotals(parts) {
  const sums = { count: 0 };
  for (const [name, amount] of parts.flatMap(Object.entries)) {
    sums[name] = (sums[name] ?? 0) + amount;
  }
  return sums;
}

export function totalVotes(votes) {
  return addTotals(
    votes.map((vote) => ({
      count: 1,
      ...Object.fromEntries(VOTE_RATINGS.map((name) => [name, vote[name]])),
      ...Object.fromEntries((vote.tags ?? []).map((tag) => [tag, 1])),
    })),
  );
}

/** Reports are `{ createdAt, reporter, ...answers }`, in any order. */
export function summarize(voteTotals, reports) {
  const newestFirst = [...reports].sort((a, b) => b.createdAt - a.createdAt);
  return { votes: voteTotals, reports: reports.length > 0 ? summarizeReports(newestFirst) : null };
}

function summarizeReports(reports) {
  const lastAt = reports[0].createdAt;
  const weights = reports.map((report) => weightAtAge(lastAt - report.createdAt));
  const weight = weights.reduce((sum, each) => sum + each);
  // All weights decay at one rate, so weighted means never change with time.
  const meanOf = (valueOf) =>
    reports.reduce((sum, report, index) => sum + weights[index] * valueOf(report), 0) / weight;

  return {
    count: reports.length,
    lastAt,
    weight,
    ...Object.fromEntries(REPORT_RATINGS.map((name) => [name, meanOf((report) => report[name])])),
    crowd: meanOf((report) => CROWD_LEVELS.indexOf(report.crowd)),
    secondLowAt: findSecondLow(reports)?.createdAt ?? null,
    marks: packMarks(reports.filter((report) => lastAt - report.createdAt <= RECENT_SPAN)),
  };
}

/** Two people have said "low" for as long as this report is recent. */
function findSecondLow(reports) {
  const lows = reports.filter((report) => report.supply === 'low');
  return lows.find((report) => report.reporter !== lows[0].reporter);
}

/** One number per recent report: how much older it is than the one before, and two bits. */
function packMarks(reports) {
  return reports.map((report, index) => {
    const gap = (reports[index - 1] ?? report).createdAt - report.createdAt;
    const low = report.supply === 'low' ? LOW_BIT : 0;
    const calm = report.crowd === 'packed' ? 0 : CALM_BIT;
    return gap * MARK_BASE + low + calm;
  });
}

export function recentMarks({ reports }, now) {
  if (!reports) return [];
  let age = now - reports.lastAt;
  return reports.marks.map((mark) => {
    age += Math.floor(mark / MARK_BASE);
    return { age, isLow: Boolean(mark & LOW_BIT), isCalm: Boolean(mark & CALM_BIT) };
  });
}
