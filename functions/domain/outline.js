import { area } from '@turf/area';
import { bbox } from '@turf/bbox';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import polylabel from 'polylabel';

// An outline is a GeoJSON Polygon or MultiPolygon. A part is one polygon's rings.

const METERS_PER_DEGREE = 111_000;

export function partsOf(outline) {
  return outline.type === 'Polygon' ? [outline.coordinates] : outline.coordinates;
}

export function outlineOf(parts) {
  return parts.length === 1
    ? { type: 'Polygon', coordinates: parts[0] }
    : { type: 'MultiPolygon', coordinates: parts };
}

export function boundsOf(outline) {
  const [west, south, east, north] = bbox(outline);
  return { west, south, east, north };
}

export function centerOf({ west, south, east, north }) {
  return { lat: (south + north) / 2, lng: (west + east) / 2 };
}

export function squareMetersOf(outline) {
  return area(outline);
}

export function outlineContains(outline, { lat, lng }) {
  return booleanPointInPolygon([lng, lat], outline);
}

/** A point well inside the largest part. The true centroid of a crescent lies outside it. */
export function innerPointOf(outline) {
  const [largest] = partsOf(outline)
    .map((rings) => ({ rings, size: area(outlineOf([rings])) }))
    .sort((a, b) => b.size - a.size);
  // A precision in proportion to the shape keeps large, intricate ones quick.
  const precision = Math.sqrt(largest.size) / METERS_PER_DEGREE / 50;
  const [lng, lat] = polylabel(largest.rings, precision);
  return { lat: Number(lat.toFixed(5)), lng: Number(lng.toFixed(5)) };
}
