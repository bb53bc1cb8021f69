import { bandOf } from '../../functions/domain/ranking.js';
import { NO_STANDING } from '../../functions/domain/standing.js';
import { rankRows } from '../../utils/rankRows.js';

const places = [...'ABCDEF'].map((name) => ({ id: name, name }));
const scored = (score, confidence = 'low', itemCount = 1) => ({ score, confidence, itemCount });
const standings = [
  NO_STANDING,
  scored(0),
  scored(80),
  scored(80),
  scored(80, 'low', 2),
  scored(80, 'medium'),
];

test.each([
  [null, 'none'],
  [0, 'quiet'],
  [39, 'quiet'],
  [40, 'good'],
  [69, 'good'],
  [70, 'strong'],
])('the score %s is in the band %s', (score, band) => {
  expect(bandOf(score)).toBe(band);
});

test('ties go to confidence, then items, then name, and no data comes last, unranked', () => {
  const order = rankRows(places, standings).map((row) => `${row.rank} ${row.neighborhood.name}`);
  expect(order).toEqual(['1 F', '2 E', '3 C', '4 D', '5 B', 'null A']);
});

test('rows that have not changed keep their identity', () => {
  const before = rankRows(places, standings);
  const byId = new Map(before.map((row) => [row.neighborhood.id, row]));
  const after = rankRows(places, standings.map((each) => ({ ...each })).with(1, scored(10)), byId);
  expect(after.filter((row) => !before.includes(row)).map((row) => row.neighborhood.id)).toEqual([
    'B',
  ]);
});
