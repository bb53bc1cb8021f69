import { maxBy, orderBy } from 'es-toolkit';

import { centerOf } from '../functions/domain/outline.js';
import { bandOf } from '../functions/domain/ranking.js';
import { boundsAround, boundsContain, kilometersBetween } from './map/geography.js';

const MIDDLING_SCORE = 50;
const ITEMS_FOR_HALF_TRUST = 3;
const NEARBY_KILOMETERS = 8;
const POINTS_PER_KILOMETER = 3;

function isWorthGoing({ standing: { score, runningLow } }) {
  return !runningLow && ['strong', 'good'].includes(bandOf(score));
}

/** The score, pulled toward the middle by as much as its evidence is thin or stale. */
function meritOf({ standing: { score, itemCount, confidence } }) {
  const trust = (itemCount / (itemCount + ITEMS_FOR_HALF_TRUST)) * (confidence === 'low' ? 0.5 : 1);
  return Math.min(score, MIDDLING_SCORE + (score - MIDDLING_SCORE) * trust);
}

export function bestInView(ranked, bounds) {
  const center = centerOf(bounds);
  const isInView = ({ neighborhood }) =>
    boundsContain(bounds, neighborhood.centroid) || boundsContain(neighborhood.bounds, center);
  return maxBy(ranked.filter(isInView).filter(isWorthGoing), meritOf);
}

/** Up to three `{ row, kilometers }` that are worth the trip from a neighborhood. */
export function betterNearby(ranked, { id, centroid }) {
  const roughlyNear = boundsAround(centroid, 0.1);
  const options = ranked
    .filter(
      ({ neighborhood }) =>
        neighborhood.id !== id && boundsContain(roughlyNear, neighborhood.centroid),
    )
    .filter(isWorthGoing)
    .map((row) => ({ row, kilometers: kilometersBetween(centroid, row.neighborhood.centroid) }))
    .filter(({ kilometers }) => kilometers <= NEARBY_KILOMETERS);
  const appeal = ({ row, kilometers }) => meritOf(row) - kilometers * POINTS_PER_KILOMETER;
  return orderBy(options, [appeal], ['desc']).slice(0, 3);
}
