import { KNOXVILLE_BOUNDS } from '../../utils/map/geography.js';
import { bestInView, betterNearby } from '../../utils/suggestions.js';
import { square } from '../support/fixtures.js';
import { rowOf } from '../support/rows.js';

const solid = (name, east, score, others) =>
  rowOf(name, square(east), { score, confidence: 'medium', itemCount: 6, ...others });
const best = (...rows) => bestInView(rows, KNOXVILLE_BOUNDS)?.neighborhood.name;

test('good evidence beats one lone rave', () => {
  const rave = solid('Rave', 0, 100, { confidence: 'low', itemCount: 1 });
  expect(best(rave, solid('Steady', 0.02, 72))).toBe('Steady');
  expect(best(rave, solid('So-so', 0.02, 45))).toBe('Rave');
});

test('what is running low, quiet, unknown or out of view is never recommended', () => {
  expect(
    best(
      solid('Low', 0, 95, { runningLow: true }),
      solid('Quiet', 0, 39),
      solid('Unknown', 0, null),
      solid('Away', 0.3, 99),
    ),
  ).toBeUndefined();
});

test('up to three better places are offered, close ones first where scores are alike', () => {
  const here = solid('Here', 0, 90, { runningLow: true });
  const rows = [
    here,
    solid('Too far', 0.095, 100),
    solid('Also low', 0.01, 99, { runningLow: true }),
    solid('Further', 0.06, 82),
    solid('Close', 0.02, 80),
    solid('Fair', 0.03, 60),
    solid('Fourth', 0.07, 50),
  ];
  const offered = betterNearby(rows, here.neighborhood);
  expect(offered.map(({ row }) => row.neighborhood.name)).toEqual(['Close', 'Further', 'Fair']);
  expect(offered[0].kilometers).toBeCloseTo(1.8, 1);
});
