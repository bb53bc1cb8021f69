import { readNeighborhoods, writeNeighborhoods } from '../../functions/domain/geojson.js';
import { innerPointOf } from '../../functions/domain/outline.js';
import { neighborhoodToSave, planImport } from '../../utils/importPlan.js';
import { ASHWOOD, BIRCHWOOD, geoJsonOf, square } from '../support/fixtures.js';

const STORED = [ASHWOOD, BIRCHWOOD].map((each) => ({
  ...each,
  centroid: innerPointOf(each.polygon),
}));

function plan(text, options) {
  const reading = readNeighborhoods(text);
  return planImport(reading, STORED, { nameProperty: 'name', corrections: {}, ...options });
}
const verdicts = (rows) => rows.map(({ name, status }) => `${name}: ${status}`);

test('each feature is new, an update, or skipped with a reason', () => {
  const rows = plan(
    geoJsonOf(
      { name: 'Dogwood', polygon: square(0.1) },
      { name: 'Nothing', polygon: null },
      { name: 'ashwood', polygon: square(0.005) },
      { name: 'Tract 9', polygon: BIRCHWOOD.polygon },
    ),
  );
  expect(verdicts(rows)).toEqual([
    'Dogwood: new',
    'Nothing: skipped',
    'ashwood: update',
    'Tract 9: skipped',
  ]);
  expect(rows[3].reason).toBe("It's already here as Birchwood.");
});

test('two features with one name wait until one is renamed or left out', () => {
  const text = geoJsonOf(
    { name: 'Twin', side: 'East', polygon: square(0.1) },
    { name: 'TWIN', side: 'West', polygon: square(-0.1) },
  );
  expect(verdicts(plan(text))).toEqual(['Twin: skipped', 'TWIN: skipped']);
  expect(verdicts(plan(text, { corrections: { 1: { name: 'Other' } } }))).toEqual([
    'Twin: new',
    'Other: new',
  ]);
  expect(verdicts(plan(text, { corrections: { 0: { isLeftOut: true } } }))).toEqual([
    'Twin: skipped',
    'TWIN: new',
  ]);
  expect(verdicts(plan(text, { nameProperty: 'side' }))).toEqual(['East: new', 'West: new']);
});

test('an export imports again by id, even after a rename', () => {
  const exported = { ...ASHWOOD, name: 'Old Ashwood', active: false };
  expect(plan(writeNeighborhoods([exported])).map(neighborhoodToSave)).toEqual([exported]);
});

test('a namesake somewhere else never replaces a neighborhood', () => {
  const [row] = plan(geoJsonOf({ name: 'Ashwood', polygon: square(0.1) }));
  expect(row).toMatchObject({ status: 'skipped', reason: expect.stringMatching('somewhere else') });
});
