import { simplify } from '@turf/simplify';
import { range, sumBy } from 'es-toolkit';

import { boundsOf, outlineOf, squareMetersOf } from '../outline.js';
import { STEPS_PER_DEGREE, withoutRepeats } from './coordinates.js';
import { edgesCross } from './crossings.js';
import { piecesOf } from './pieces.js';

// The larger budgets are for the rare outline that 500 points cannot do justice to.
const POINT_BUDGETS = [500, 1000, 2000];
const MOST_AREA_DRIFT = 0.02;

const FIRST_TOLERANCE_SHARE = 1 / 10_000;
const TOLERANCE_GROWTH = 1.5;
// On a zigzag, Douglas-Peucker takes quadratic time and overflows the stack. Short runs bound both.
const RUN_LENGTH = 100;

const countPoints = (parts) => sumBy(parts.flat(), (ring) => ring.length);

/** The parts within the smallest budget that keeps their shape, or null if none does. */
export function simplified(parts) {
  for (const budget of POINT_BUDGETS) {
    if (countPoints(parts) <= budget) return parts;
    // Going around again settles on an outline that a later cleaning leaves alone.
    const lighter = simplified(thinnedTo(budget, parts));
    if (lighter && hasSameArea(lighter, parts) && !edgesCross(lighter)) return lighter;
  }
  return null;
}

function hasSameArea(lighter, parts) {
  const ratio = squareMetersOf(outlineOf(lighter)) / squareMetersOf(outlineOf(parts));
  return Math.abs(ratio - 1) <= MOST_AREA_DRIFT;
}

function thinnedTo(budget, parts) {
  const { west, south, east, north } = boundsOf(outlineOf(parts));
  const span = Math.min(east - west, north - south);
  let tolerance = Math.max(span * FIRST_TOLERANCE_SHARE, 1 / STEPS_PER_DEGREE);
  let thinned = parts;
  while (countPoints(thinned) > budget) {
    thinned = thinned.map((rings) => thinRings(rings, tolerance));
    tolerance *= TOLERANCE_GROWTH;
  }
  // A hole that the new edge leaves outside must not come back as an island.
  return thinned.flatMap((rings) => piecesOf(rings).slice(0, 1));
}

function thinRings(rings, tolerance) {
  const thinned = rings.map((ring) => {
    const starts = range(0, ring.length - 1, RUN_LENGTH);
    const coordinates = starts.map((start) => ring.slice(start, start + RUN_LENGTH + 1));
    const runs = simplify(
      { type: 'MultiLineString', coordinates },
      { tolerance, highQuality: true, mutate: true },
    );
    return withoutRepeats(runs.coordinates.flat());
  });
  return thinned.filter((ring) => ring.length >= 4);
}
