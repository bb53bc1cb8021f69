import polyline from '@mapbox/polyline';

import { boundsOf, outlineOf, partsOf } from './outline.js';

export function packAtlasEntry({ id, name, centroid, polygon }) {
  const parts = partsOf(polygon).map((rings) => rings.map((ring) => polyline.encode(ring)));
  return [id, name, centroid.lat, centroid.lng, parts];
}

export function unpackAtlasEntry([id, name, lat, lng, parts]) {
  const polygon = outlineOf(parts.map((rings) => rings.map((ring) => polyline.decode(ring))));
  return { id, name, centroid: { lat, lng }, polygon, bounds: boundsOf(polygon) };
}
