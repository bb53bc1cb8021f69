import fc from 'fast-check';

import { quartersOf, recapOf } from '../../functions/domain/night.js';
import { MINUTE } from '../../functions/domain/time.js';
import { chartOf } from '../../utils/nightChart.js';
import { answers } from '../support/fixtures.js';
import { plainStanding } from '../support/plainFormula.js';

const SIX_PM = Date.parse('2026-10-31T18:00-04:00');
const report = (minute, rating, others) =>
  answers(rating, { createdAt: SIX_PM + minute * MINUTE, ...others });
const NIGHT = [
  report(50, 4, { supply: 'low' }),
  report(46, 5, { supply: 'low' }),
  report(5, 3, { crowd: 'light' }),
];

test('the chart has a column per quarter hour, keeps its gaps, and says the same in words', () => {
  const { columns, times, sentence } = chartOf(quartersOf(NIGHT));
  expect(columns.slice(0, 5).map((column) => column?.score)).toEqual([
    50,
    undefined,
    undefined,
    88,
    undefined,
  ]);
  expect(times).toEqual(['6 pm', '8 pm', '10 pm']);
  expect(sentence).toMatch(
    /^Rated 50 at 6 pm with a light crowd, and last 88 at 6:45 pm with a packed/,
  );
  expect(sentence).toMatch(/No reports for 2 quarter hours\.$/);
});

test('a recap says how the night rated, when it was busiest and when it first ran low', () => {
  expect(recapOf(NIGHT)).toEqual({
    score: 75,
    count: 3,
    busiestAt: SIX_PM + 45 * MINUTE,
    firstLowAt: SIX_PM + 46 * MINUTE,
  });
});

test('"first ran low" is the first moment at which the plain formula shows the badge', () => {
  const anyReport = fc
    .tuple(fc.nat(120), fc.constantFrom('a', 'b'), fc.constantFrom('plenty', 'some', 'low'))
    .map(([minute, userId, supply]) => report(minute, 3, { userId, reporter: userId, supply }));
  const agrees = (reports) => {
    const moments = reports.flatMap(({ createdAt }) => [createdAt, createdAt + 30 * MINUTE + 1]);
    const first = moments
      .sort((a, b) => a - b)
      .find(
        (now) =>
          plainStanding(
            [],
            reports.filter(({ createdAt }) => createdAt <= now),
            now,
            true,
          ).runningLow,
      );
    expect(recapOf(reports).firstLowAt).toBe(first ?? null);
  };
  fc.assert(fc.property(fc.array(anyReport, { minLength: 1 }), agrees), {
    seed: 1031,
    numRuns: 500,
  });
});
