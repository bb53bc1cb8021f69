import { attempt } from 'es-toolkit';

import { isOutsideCounty } from '../knoxCounty.js';
import { cleanOutline } from './cleanOutline.js';
import { PROJECTED, SWAPPED } from './coordinates.js';
import { parseFeatures } from './features.js';
import { guessNameProperties } from './nameProperties.js';
import { nameOf } from './names.js';

/** Reads named outlines from GeoJSON text. Never throws: what it cannot use becomes a problem. */
export function readNeighborhoods(text) {
  const [fileRefusal, features] = attempt(() => parseFeatures(String(text ?? '')));
  if (fileRefusal) return refusedFile(fileRefusal.message);

  const guess = guessNameProperties(features);
  const neighborhoods = [];
  const skipped = [];
  for (const { index, properties, geometry } of features) {
    const name = nameOf({ properties, index }, guess.nameProperty);
    const [refusal, polygon] = attempt(() => cleanOutline(geometry));
    if (refusal) {
      skipped.push({ index, name, reason: refusal.message });
    } else {
      neighborhoods.push({
        index,
        name,
        polygon,
        isOutsideCounty: isOutsideCounty(polygon),
        properties,
      });
    }
  }

  // A wrong export setting spoils every feature alike, so it is said once.
  const wrongExport = skipped.find(({ reason }) => reason === PROJECTED || reason === SWAPPED);
  if (wrongExport && neighborhoods.length === 0) return refusedFile(wrongExport.reason);

  return { neighborhoods, problems: skipped.map(problemOf), ...guess };
}

function refusedFile(message) {
  return { neighborhoods: [], problems: [{ message }], nameProperty: null, nameProperties: [] };
}

function problemOf({ index, name, reason }) {
  return { index, name, message: `"${name}" was skipped. ${reason}` };
}
