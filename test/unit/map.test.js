import { combinations } from 'es-toolkit';
import fc from 'fast-check';

import { KNOXVILLE_CENTER } from '../../functions/domain/knoxCounty.js';
import { innerPointOf, outlineContains } from '../../functions/domain/outline.js';
import { boundsAround, coverageAt, neighborhoodAt } from '../../utils/map/geography.js';
import { indexPins } from '../../utils/map/pins.js';
import { placeMarks } from '../../utils/map/placeMarks.js';
import { square } from '../support/fixtures.js';
import { placeOf, rowOf } from '../support/rows.js';

const viewOf = (degrees) => ({
  bounds: boundsAround(KNOXVILLE_CENTER, degrees),
  width: 390,
  height: 480,
});
const ring = {
  type: 'Polygon',
  coordinates: [square(0, 0, 0.03), square()].map((each) => each.coordinates[0]),
};

test('the smallest outline takes a tap, and a hole is not part of one', () => {
  const [large, small] = [placeOf('Large', square(0, 0, 0.05)), placeOf('Small', square())];
  expect(neighborhoodAt([large, small], KNOXVILLE_CENTER)).toBe(small);
  expect(neighborhoodAt([placeOf('Ring', ring)], KNOXVILLE_CENTER)).toBeUndefined();
});

test('a label sits inside a shape whose centroid does not', () => {
  expect(outlineContains(ring, innerPointOf(ring))).toBe(true);
});

test('coverage follows the outline, its banner the box, and both grow with neighborhoods', () => {
  const oakRidge = { lat: 36.03, lng: -84.24 };
  const maryville = { lat: 35.7606, lng: -83.9707 };
  expect(coverageAt([], KNOXVILLE_CENTER)).toEqual({ isInsideBox: true, isCovered: true });
  expect(coverageAt([], oakRidge)).toEqual({ isInsideBox: true, isCovered: false });
  expect(coverageAt([], maryville)).toEqual({ isInsideBox: false, isCovered: false });
  const grown = [placeOf('Maryville', square(-0.05, -0.2))];
  expect(coverageAt(grown, maryville)).toEqual({ isInsideBox: true, isCovered: true });
});

test('labels never overlap', () => {
  const offset = fc.integer({ min: -80, max: 80 }).map((n) => n / 1000);
  const row = fc
    .tuple(fc.string({ minLength: 1, maxLength: 40 }), offset, offset, fc.nat(100), fc.boolean())
    .map(([name, x, y, score, runningLow]) => rowOf(name, square(x, y), { score, runningLow }));
  const areApart = ([{ box: a }, { box: b }]) =>
    Math.abs(a.x - b.x) * 2 >= a.width + b.width || Math.abs(a.y - b.y) * 2 >= a.height + b.height;

  const property = fc.property(
    fc.array(row, { minLength: 30, maxLength: 60 }),
    fc.constantFrom(0.04, 0.1, 0.5),
    (rows, zoom) => combinations(placeMarks(rows, [], viewOf(zoom)).labels, 2).every(areApart),
  );
  fc.assert(property, { seed: 1031, numRuns: 40 });
});

test('running low wins a crowded spot, and names come with zooming in', () => {
  const rows = [
    rowOf('Best', square(), { score: 99 }),
    rowOf('Low', square(0.01), { score: 20, runningLow: true }),
    rowOf('Unknown', square(0, 0.01)),
  ];
  const shown = (zoom) =>
    placeMarks(rows, [], viewOf(zoom)).labels.map(({ row, form }) => [
      row.neighborhood.name,
      form.showsName,
    ]);
  expect(shown(0.2)).toEqual([['Low', false]]);
  expect(shown(0.02)).toEqual([
    ['Low', true],
    ['Best', true],
    ['Unknown', true],
  ]);
});

test('events cluster when zoomed out, and those at one venue stay together, each reachable', () => {
  const at = (id, east) => ({
    id,
    location: { ...KNOXVILLE_CENTER, lng: KNOXVILLE_CENTER.lng + east },
  });
  const events = indexPins('event', [at('a', 0), at('b', 0), at('c', 0.01)]);
  const idsAt = (zoom) =>
    placeMarks([], [events], viewOf(zoom))
      .pins.map((pin) =>
        pin
          .listItems()
          .map(({ id }) => id)
          .sort()
          .join(''),
      )
      .sort();
  expect(idsAt(0.2)).toEqual(['abc']);
  expect(idsAt(0.012)).toEqual(['ab', 'c']);
});

test('a sponsor steps aside for Running low, and one with no place gets no pin', () => {
  const sponsors = indexPins('sponsor', [
    { id: 'here', location: KNOXVILLE_CENTER },
    { id: 'online', location: null },
  ]);
  const { labels, pins } = placeMarks(
    [rowOf('Low', square(), { score: 50, runningLow: true })],
    [sponsors],
    viewOf(0.1),
  );
  expect(labels[0].form.spellsOutLow).toBe(true);
  expect(pins).toHaveLength(1);
  expect(Math.abs(pins[0].box.y - labels[0].box.y)).toBeGreaterThan(36);
});
