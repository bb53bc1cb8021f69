import { boundsOf, innerPointOf } from '../../functions/domain/outline.js';
import { NO_STANDING } from '../../functions/domain/standing.js';

/** A neighborhood as the app holds it. */
export function placeOf(name, polygon) {
  return { id: name, name, polygon, centroid: innerPointOf(polygon), bounds: boundsOf(polygon) };
}

export function rowOf(name, polygon, standing) {
  return { neighborhood: placeOf(name, polygon), standing: { ...NO_STANDING, ...standing } };
}
