import { FieldValue } from 'firebase-admin/firestore';

import { COUNTY_NAME } from '../domain/knoxCounty.js';
import { innerPointOf } from '../domain/outline.js';

export function neighborhoodDocument({ name, polygon, active = true }) {
  return {
    name,
    // Firestore refuses nested arrays.
    polygon: JSON.stringify(polygon),
    centroid: innerPointOf(polygon),
    county: COUNTY_NAME,
    active,
    createdAt: FieldValue.serverTimestamp(),
  };
}
