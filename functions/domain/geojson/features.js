import { isPlainObject } from 'es-toolkit';

import { Refusal } from '../Refusal.js';
import { explainJson, explainText, isEsriJson } from './otherFormats.js';

const MOST_MEGABYTES = 25;
const SPLIT_IT = 'Please export only the area you need, or split it into smaller files.';

export const MOST_BYTES = MOST_MEGABYTES * 1024 * 1024;
export const MOST_NEIGHBORHOODS = 3000;
export const TOO_LARGE = `This file is over our limit of ${MOST_MEGABYTES} MB. ${SPLIT_IT}`;

const NO_FEATURES =
  'This file has no outlines in it. Please export it again with the neighborhoods selected.';

/** The `{ index, properties, geometry }` of each feature in the text, or a Refusal of all of it. */
export function parseFeatures(text) {
  // A character takes at least a byte, so text this long is too large without counting them.
  if (text.length > MOST_BYTES) throw new Refusal('invalid', TOO_LARGE);

  // Trimming also takes off a byte-order mark.
  const entries = entriesOf(parseJson(text.trim()));
  if (entries.length === 0) throw new Refusal('invalid', NO_FEATURES);
  if (entries.length > MOST_NEIGHBORHOODS) {
    const most = MOST_NEIGHBORHOODS.toLocaleString('en-US');
    throw new Refusal('invalid', `This file is over our limit of ${most} outlines. ${SPLIT_IT}`);
  }

  return entries.map((entry, index) => ({
    index,
    properties: isPlainObject(entry?.properties) ? entry.properties : {},
    geometry: entry?.geometry ?? (isGeometry(entry) ? entry : null),
  }));
}

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    throw new Refusal('invalid', explainText(text));
  }
}

function entriesOf(root) {
  if (!isEsriJson(root)) {
    if (Array.isArray(root)) return root;
    if (Array.isArray(root?.features)) return root.features;
    if (root?.type === 'Feature' || isGeometry(root)) return [root];
  }
  throw new Refusal('invalid', explainJson(root));
}

function isGeometry(entry) {
  return Boolean(entry?.coordinates ?? entry?.geometries);
}
