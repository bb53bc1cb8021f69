import { boundsOf, centerOf, outlineContains } from './outline.js';

export const COUNTY_NAME = 'Knox';

export const KNOXVILLE_CENTER = { lat: 35.9606, lng: -83.9207 };

// From the US Census Bureau's cartographic boundary files, by way of us-atlas (county 47093).
// prettier-ignore
export const COUNTY_OUTLINE = {
  type: 'Polygon',
  coordinates: [[
    [-83.941, 36.186], [-83.923, 36.17], [-83.733, 36.165], [-83.701, 36.11], [-83.669, 36.08],
    [-83.708, 36.093], [-83.672, 36.038], [-83.669, 35.962], [-83.794, 35.887], [-83.852, 35.842],
    [-83.909, 35.847], [-83.945, 35.876], [-84.027, 35.876], [-84.01, 35.843], [-84.081, 35.851],
    [-84.135, 35.835], [-84.146, 35.796], [-84.167, 35.806], [-84.264, 35.897], [-84.272, 35.91],
    [-84.272, 35.94], [-84.236, 35.932], [-84.196, 35.993], [-84.149, 35.987], [-84.06, 36.037],
    [-84.092, 36.074], [-83.941, 36.186],
  ]],
};

export function isOutsideCounty(outline) {
  return !outlineContains(COUNTY_OUTLINE, centerOf(boundsOf(outline)));
}
