import { partsOf } from '../outline.js';
import { Refusal } from '../Refusal.js';

export const PROJECTED =
  'The coordinates are projected, in feet or meters, and we need longitude and latitude. Please export the file again in WGS 84 (EPSG:4326).';
export const SWAPPED =
  'Latitude and longitude look swapped. Please export the file again with longitude first, like [-83.92, 35.96].';

const NO_SHAPE = "There's no outline here. Please draw one, or export it as a polygon.";
const POINT = 'This is a point, not an area. Please draw an outline around it.';
const LINE = 'This is a line, not an area. Please export it as a polygon, or draw it.';
const DAMAGED =
  "The outline's coordinates aren't lists of number pairs. Please export it again, or draw it.";
const NOT_AN_AREA = new Map([
  ['Point', POINT],
  ['MultiPoint', POINT],
  ['LineString', LINE],
  ['MultiLineString', LINE],
]);

// Five decimals, which is about a meter.
export const STEPS_PER_DEGREE = 100_000;
const ANTARCTIC_LATITUDE = -60;

/** The parts of an untrusted geometry, as closed rings of rounded pairs with no repeats. */
export function readParts(geometry) {
  // Files converted from KML wrap an area and its label's pin in one collection.
  const members =
    geometry?.type === 'GeometryCollection' ? listOf(geometry.geometries) : [geometry];
  const areas = members.filter((each) => each?.type === 'Polygon' || each?.type === 'MultiPolygon');
  if (areas.length === 0) {
    throw new Refusal('invalid', NOT_AN_AREA.get(members[0]?.type) ?? NO_SHAPE);
  }
  return areas.flatMap((area) => listOf(partsOf(area))).map((rings) => listOf(rings).map(readRing));
}

export function withoutRepeats(points) {
  return points.filter(
    (point, at) => at === 0 || point[0] !== points[at - 1][0] || point[1] !== points[at - 1][1],
  );
}

function readRing(positions) {
  const points = listOf(positions).map(readPoint);
  return withoutRepeats(points.concat(points.slice(0, 1)));
}

function readPoint(position) {
  const lng = readDegrees(listOf(position)[0]);
  const lat = readDegrees(position[1]);
  if (Math.abs(lng) > 180 || Math.abs(lat) > 180) throw new Refusal('invalid', PROJECTED);
  // Swapped, the eastern United States is still on the globe: it lands in Antarctica.
  if (lat > 90 || lat < ANTARCTIC_LATITUDE) throw new Refusal('invalid', SWAPPED);
  return [lng, lat];
}

function readDegrees(value) {
  const degrees = typeof value === 'string' && value.trim() ? Number(value) : value;
  if (!Number.isFinite(degrees)) throw new Refusal('invalid', DAMAGED);
  // JSON has no -0, so one would not survive being stored.
  return Math.round(degrees * STEPS_PER_DEGREE) / STEPS_PER_DEGREE || 0;
}

function listOf(value) {
  if (!Array.isArray(value)) throw new Refusal('invalid', DAMAGED);
  return value;
}
