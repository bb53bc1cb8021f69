import { createHmac, randomUUID } from 'node:crypto';

import { groupBy, mapValues, omitBy, pick } from 'es-toolkit';

import {
  CROWD_LEVELS,
  PUBLIC_REPORT_FIELDS,
  REPORT_RATINGS,
  SUPPLY_LEVELS,
} from '../domain/report.js';
import { addTotals, summarize, totalVotes } from '../domain/summary.js';
import { initialOf, reportsSince, sliceHolds } from './slices.js';

// A tally is the server's private digest of one neighborhood's season: vote totals by slice, every
// report's answers, and the latest reports in their public form. Both lists run newest first.

const LATEST_COUNT = 20;

export function emptyTally() {
  return { salt: randomUUID(), votes: {}, reports: [], latest: [] };
}

/** The salt is private and differs by neighborhood, so aliases cannot be joined into a route. */
function publicForm(report, salt) {
  const reporter = createHmac('sha256', salt).update(report.userId).digest('base64url').slice(0, 8);
  return { ...pick(report, PUBLIC_REPORT_FIELDS), reporter };
}

export function replaceSlice(tally, slice, documents) {
  if (slice.source === 'votes') {
    const others = omitBy(tally.votes, (_totals, initial) => sliceHolds(slice, initial));
    const fresh = mapValues(groupBy(documents, initialOf), totalVotes);
    return { ...tally, votes: { ...others, ...fresh } };
  }
  const fresh = documents.map((report) => publicForm(report, tally.salt));
  const withFresh = (reports) =>
    reports
      .filter((report) => !sliceHolds(slice, report.createdAt))
      .concat(fresh)
      .sort((a, b) => b.createdAt - a.createdAt);
  return {
    ...tally,
    reports: withFresh(tally.reports),
    latest: withFresh(tally.latest).slice(0, LATEST_COUNT),
  };
}

/** When one of the latest reports goes, an older one moves up and has to be read for its note. */
export function sliceToRefill({ reports, latest }) {
  const wanted = reports.slice(0, LATEST_COUNT);
  const isWhole = wanted.every((report, index) => report.createdAt === latest[index]?.createdAt);
  return isWhole ? null : reportsSince(wanted.at(-1).createdAt);
}

export function summaryOf(tally) {
  return summarize(addTotals(Object.values(tally.votes)), tally.reports);
}

function packReport(report) {
  const answers = [
    ...REPORT_RATINGS.map((name) => report[name]),
    CROWD_LEVELS.indexOf(report.crowd),
    SUPPLY_LEVELS.indexOf(report.supply),
  ];
  // Only "low" answers need their authors told apart.
  const reporter = report.supply === 'low' ? report.reporter : '';
  return `${report.createdAt.toString(36)} ${answers.join('')} ${reporter}`.trim();
}

function unpackReport(packed) {
  const [time, answers, reporter] = packed.split(' ');
  const [candyQuality, participation, decorations, crowd, supply] = Array.from(answers, Number);
  return {
    createdAt: parseInt(time, 36),
    candyQuality,
    participation,
    decorations,
    crowd: CROWD_LEVELS[crowd],
    supply: SUPPLY_LEVELS[supply],
    reporter,
  };
}

export function packTally(tally) {
  return JSON.stringify({ ...tally, reports: tally.reports.map(packReport) });
}

export function unpackTally(packed) {
  const tally = JSON.parse(packed);
  return { ...tally, reports: tally.reports.map(unpackReport) };
}
