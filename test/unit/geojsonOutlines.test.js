import { attempt, range } from 'es-toolkit';
import fc from 'fast-check';

import { cleanOutline } from '../../functions/domain/geojson.js';
import { outlineOf, partsOf, squareMetersOf } from '../../functions/domain/outline.js';
import { Refusal } from '../../functions/domain/Refusal.js';
import { square } from '../support/fixtures.js';

// A step is about 100 m, so a square step is about a hectare.
const point = (x, y) => [-83.92 + x / 1000, 35.96 + y / 1000].map((n) => +n.toFixed(5));
const ringOf = (path) => path.split(' ').map((pair) => point(...pair.split(',').map(Number)));
const polygon = (...rings) => outlineOf([rings]);
const box = (...place) => square(...place).coordinates[0];
const backward = (ring) => [...ring].reverse();
const pointCount = (outline) => partsOf(outline).flat(2).length;
const around = (count, radiusAt) =>
  range(count).map((at) => {
    const angle = (at / count) * 2 * Math.PI;
    return point(radiusAt(angle, at) * Math.cos(angle), radiusAt(angle, at) * Math.sin(angle));
  });
const islands = (count) => outlineOf(range(count).map((at) => [box(at * 0.003, 0, 0.001)]));

const HOUSE = box(0, 0, 0.0002);
const PARK = box(0, 0, 0.003);

test.each([
  ['nothing to fix', box()],
  ['clockwise winding', backward(box())],
  ['no closing point', box().slice(0, -1)],
  ['repeated points', box().flatMap((corner) => [corner, corner])],
  ['a third coordinate', box().map((corner) => [...corner, 270])],
  ['too many decimals', box().map((corner) => corner.map((degrees) => degrees + 0.000003))],
  ['numbers written as text', box().map((corner) => corner.map(String))],
])('a ring with %s comes out clean', (_kind, ring) => {
  expect(cleanOutline({ ...polygon(ring), bbox: [] })).toEqual(square());
});

test('a hole stays a hole wherever it is listed, and an island listed as one becomes a part', () => {
  expect(cleanOutline(polygon(box(), PARK))).toEqual(polygon(box(), backward(PARK)));
  expect(cleanOutline(polygon(PARK, box()))).toEqual(polygon(box(), backward(PARK)));
  expect(cleanOutline(polygon(box(0.05), PARK))).toEqual(outlineOf([[box(0.05)], [PARK]]));
});

test('house-sized holes and parts are dropped', () => {
  expect(cleanOutline(polygon(box(), HOUSE))).toEqual(square());
  expect(cleanOutline(outlineOf([[HOUSE], [box(0.05)]]))).toEqual(square(0.05));
});

test.each([
  ['is just over 2 hectares', '0,0 2.1,0 2.1,1 0,1 0,0'],
  ['is pinched at the waist', '0,0 4,0 2,2 4,4 0,4 2,2 0,0'],
  ['loops back around a hollow', '0,0 4,0 2,3 6,3 4,0 8,0 8,8 0,8 0,0'],
  ['crosses itself by a hair', '0,0 9,0 9,9 4,9 4.1,9.1 4.1,8.9 0,9 0,0'],
])('a ring that %s is kept', (_kind, path) => {
  expect(cleanOutline(polygon(ringOf(path)))).toEqual(polygon(ringOf(path)));
});

test.each([
  ['an even bow tie', polygon(ringOf('0,0 9,9 9,0 0,9')), /edges cross/],
  ['an hourglass', polygon(ringOf('0,0 9,0 0,9 9,9')), /edges cross/],
  ['a bow tie with a corner at its knot', polygon(ringOf('0,0 4,4 8,8 8,0 4,4 0,8')), /cross/],
  ['two corners tapped out of order', polygon(ringOf('0,0 20,0 9,20 11,20')), /edges cross/],
  ['a five-pointed star', polygon(ringOf('0,10 6,-8 -10,3 10,3 -6,-8')), /edges cross/],
  ['just under 2 hectares', polygon(ringOf('0,0 1.9,0 1.9,1 0,1')), /single house/],
  ['a row of houses', outlineOf(range(30).map((at) => [box(at / 1000, 0, 0.0002)])), /house/],
  ['a thin frame around a hole', polygon(PARK, box(0, 0, 0.00298)), /single house/],
  ['corners in a straight line', polygon(ringOf('0,0 5,5 9,9')), /2 hectares/],
  ['hundreds of islands', islands(401), /too intricate/],
  ['coordinates that are not numbers', polygon([[null, 'n/a'], ...box()]), /number pairs/],
  ['a missing level of brackets', { type: 'Polygon', coordinates: box() }, /number pairs/],
  ['nothing', undefined, /no outline/],
])('%s is refused', (_kind, geometry, message) => {
  const [refusal] = attempt(() => cleanOutline(geometry));
  expect(refusal).toMatchObject({ reason: 'invalid', message: expect.stringMatching(message) });
});

test.each([
  ['wavy', around(6000, (angle) => 30 + 4 * Math.sin(23 * angle))],
  ['saw-toothed', around(40_000, (_angle, at) => 200 + (at % 2))],
])('a heavy, %s ring is cut to 500 points within 2%% of its area', (_kind, ring) => {
  const clean = cleanOutline(polygon(ring));
  const ratio = squareMetersOf(clean) / squareMetersOf(polygon([...ring, ring[0]]));
  expect(pointCount(clean)).toBeLessThanOrEqual(500);
  expect(Math.abs(ratio - 1)).toBeLessThan(0.02);
  expect(cleanOutline(clean)).toEqual(clean);
});

test('an outline keeps more points when 500 would lose part of it', () => {
  expect(cleanOutline(islands(150))).toEqual(islands(150));
});

test('any geometry is refused, or cleaned into a small one that a second cleaning keeps', () => {
  const step = fc.integer({ min: -600, max: 600 }).map((meters) => meters / 100);
  const corner = fc.tuple(step, step).map(([x, y]) => point(x, y));
  const blob = fc
    .tuple(fc.integer({ min: 3, max: 1500 }), step, step, fc.nat(200))
    .map(([count, radius, swell, waves]) =>
      around(count, (angle) => radius * 4 + swell * Math.sin(waves * angle)),
    );
  const rings = fc.array(fc.oneof(fc.array(corner, { maxLength: 5 }), blob), { maxLength: 3 });

  const property = fc.property(fc.array(rings, { maxLength: 3 }), (parts) => {
    const [refusal, clean] = attempt(() => cleanOutline(outlineOf(parts)));
    if (refusal) return refusal instanceof Refusal;
    expect(cleanOutline(clean)).toEqual(clean);
    return JSON.stringify(clean).length < 60_000;
  });
  fc.assert(property, { seed: 1031, numRuns: 100 });
});
