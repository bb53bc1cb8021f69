import { distance } from '@turf/distance';
import { minBy } from 'es-toolkit';

import { COUNTY_OUTLINE, KNOXVILLE_CENTER } from '../../functions/domain/knoxCounty.js';
import { boundsOf, outlineContains, squareMetersOf } from '../../functions/domain/outline.js';

const KILOMETERS_PER_MILE = 1.609344;

export function boundsAround({ lat, lng }, degrees) {
  return { west: lng - degrees, south: lat - degrees, east: lng + degrees, north: lat + degrees };
}

export const KNOXVILLE_BOUNDS = boundsAround(KNOXVILLE_CENTER, 0.085);

/** About a short drive in each direction. */
export function surroundingsOf(point) {
  return boundsAround(point, 0.035);
}

/** With a margin, so that what the bounds hold does not touch the edge of a map. */
export function widened({ west, south, east, north }) {
  const margin = Math.min(Math.max(east - west, north - south) * 0.12, 1);
  return { west: west - margin, south: south - margin, east: east + margin, north: north + margin };
}

export function boundsContain({ west, south, east, north }, { lat, lng }) {
  return lng >= west && lng <= east && lat >= south && lat <= north;
}

export function boundsMeet(a, b) {
  return a.west <= b.east && b.west <= a.east && a.south <= b.north && b.south <= a.north;
}

export function joinBounds(boundsList) {
  return boundsList.reduce((all, each) => ({
    west: Math.min(all.west, each.west),
    south: Math.min(all.south, each.south),
    east: Math.max(all.east, each.east),
    north: Math.max(all.north, each.north),
  }));
}

export function kilometersBetween(a, b) {
  return distance([a.lng, a.lat], [b.lng, b.lat]);
}

export function milesText(kilometers) {
  const miles = kilometers / KILOMETERS_PER_MILE;
  return miles < 0.1 ? 'right here' : `${miles.toFixed(1)} mi`;
}

export function holds(neighborhood, point) {
  return boundsContain(neighborhood.bounds, point) && outlineContains(neighborhood.polygon, point);
}

export function kilometersTo(neighborhood, point) {
  return holds(neighborhood, point) ? 0 : kilometersBetween(point, neighborhood.centroid);
}

/** Where outlines overlap, the smallest wins. */
export function neighborhoodAt(neighborhoods, point) {
  const around = neighborhoods.filter((neighborhood) => holds(neighborhood, point));
  return minBy(around, ({ polygon }) => squareMetersOf(polygon));
}

/** Coverage is Knox County plus every active neighborhood. */
export function coverageAt(neighborhoods, point) {
  const box = joinBounds([boundsOf(COUNTY_OUTLINE), ...neighborhoods.map(({ bounds }) => bounds)]);
  return {
    isInsideBox: boundsContain(box, point),
    isCovered:
      outlineContains(COUNTY_OUTLINE, point) || neighborhoods.some((each) => holds(each, point)),
  };
}
