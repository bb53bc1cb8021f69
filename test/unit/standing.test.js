import fc from 'fast-check';

import { packRow, unpackRow } from '../../functions/domain/boardRow.js';
import { breakdownAt, rounded, standingAt } from '../../functions/domain/standing.js';
import { summarize, totalVotes } from '../../functions/domain/summary.js';
import { HOUR, MINUTE } from '../../functions/domain/time.js';
import { answers, ballot } from '../support/fixtures.js';
import { plainStanding } from '../support/plainFormula.js';

const NOW = Date.UTC(2030, 9, 31, 23);

const report = (userId, minutesOld, rating, others) =>
  answers(rating, { userId, createdAt: NOW - minutesOld * MINUTE, ...others });

function summaryOf(votes, reports) {
  const aliased = reports.map((each) => ({ ...each, reporter: each.userId }));
  return JSON.parse(JSON.stringify(summarize(totalVotes(votes), aliased)));
}

const rating = fc.integer({ min: 1, max: 5 });
// Whole quarter hours land exactly on the rules' boundaries.
const span = fc.oneof(
  fc.nat(3 * HOUR),
  fc.nat(9).map((n) => n * 15 * MINUTE),
  fc.nat(40 * MINUTE),
);
const anyNight = fc.record({
  votes: fc.array(
    fc.record({ participation: rating, decorations: rating, familyFriendly: rating }),
  ),
  reports: fc.array(
    fc.record({
      userId: fc.constantFrom('a', 'b', 'c', 'd'),
      createdAt: span.map((age) => NOW - age),
      candyQuality: rating,
      participation: rating,
      decorations: rating,
      crowd: fc.constantFrom('light', 'moderate', 'packed'),
      supply: fc.constantFrom('plenty', 'some', 'low'),
    }),
    { maxLength: 30, size: 'medium' },
  ),
  now: fc.oneof(fc.constant(0), span).map((wait) => NOW + wait),
  isLive: fc.boolean(),
});

test('a summary gives the plain formula at any later time', () => {
  const agrees = ({ votes, reports, now, isLive }) => {
    const plain = plainStanding(votes, reports, now, isLive);
    expect(standingAt(summaryOf(votes, reports), now, isLive)).toMatchObject({
      ...plain,
      score: plain.score === null ? null : expect.closeTo(plain.score, 4),
    });
  };
  fc.assert(fc.property(anyNight, agrees), { seed: 1031, numRuns: 2000 });
});

test('a board row carries all that people see of a standing', () => {
  const season = { liveStartsAt: NOW - HOUR };
  const survives = ({ votes, reports, now, isLive }) => {
    const standing = standingAt(summaryOf(votes, reports), now, isLive);
    const lastReportAt =
      standing.lastReportAt && Math.round(standing.lastReportAt / MINUTE) * MINUTE;
    expect(unpackRow(packRow(standing, season), season)).toEqual({
      ...rounded(standing),
      lastReportAt,
    });
  };
  fc.assert(fc.property(anyNight, survives), { seed: 1031, numRuns: 500 });
});

test('one perfect vote and one worst report make 67, and 84 after 45 minutes', () => {
  const summary = summaryOf([ballot(5)], [report('a', 0, 1)]);
  expect(standingAt(summary, NOW, true).score).toBeCloseTo(66.67);
  expect(standingAt(summary, NOW + 45 * MINUTE, true).score).toBeCloseTo(84.46);
  expect(standingAt(summary, NOW, false).score).toBe(100);
});

test('the badge can come on with no write, as other answers age out', () => {
  const summary = summaryOf([], [report('a', 2, 3, { supply: 'low' }), report('b', 28, 3)]);
  expect(standingAt(summary, NOW, true).runningLow).toBe(false);
  expect(standingAt(summary, NOW + 3 * MINUTE, true).lowBasis).toEqual({ low: 1, of: 1 });
  expect(standingAt(summary, NOW + 29 * MINUTE, true).runningLow).toBe(false);
});

test('a clock that is behind does not inflate the weight of a report', () => {
  const summary = summaryOf([ballot(5)], [report('a', 0, 1)]);
  expect(standingAt(summary, NOW - HOUR, true).score).toBeCloseTo(66.67);
});

test('the breakdown blends votes and reports on the night, and is votes alone otherwise', () => {
  const summary = summaryOf([ballot(5)], [report('a', 0, 2, { crowd: 'moderate' })]);
  expect(Object.values(breakdownAt(summary, NOW, true))).toEqual([2, 4, 4, 1, 5]);
  expect(Object.values(breakdownAt(summary, NOW, false))).toEqual([null, 5, 5, null, 5]);
});
