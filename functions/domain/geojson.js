export { cleanOutline } from './geojson/cleanOutline.js';
export { MOST_BYTES, MOST_NEIGHBORHOODS, TOO_LARGE } from './geojson/features.js';
export { LONGEST_NAME, nameKey, nameOf, tidyName } from './geojson/names.js';
export { readNeighborhoods } from './geojson/readNeighborhoods.js';
export { writeNeighborhoods } from './geojson/writeNeighborhoods.js';
