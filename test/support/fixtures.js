import { randomUUID } from 'node:crypto';

import { KNOXVILLE_CENTER } from '../../functions/domain/knoxCounty.js';
import { DAY, HOUR } from '../../functions/domain/time.js';

/** A square about 2 km across, `east` and `north` degrees from the middle of Knoxville. */
export function square(east = 0, north = 0, half = 0.01) {
  const [x, y] = [KNOXVILLE_CENTER.lng + east, KNOXVILLE_CENTER.lat + north];
  // prettier-ignore
  const corners = [[-1, -1], [1, -1], [1, 1], [-1, 1], [-1, -1]];
  const ring = corners.map(([dx, dy]) => [x + dx * half, y + dy * half].map((n) => +n.toFixed(5)));
  return { type: 'Polygon', coordinates: [ring] };
}

export const ASHWOOD = { id: 'ashwood', name: 'Ashwood', polygon: square() };
export const BIRCHWOOD = { id: 'birchwood', name: 'Birchwood', polygon: square(0.04, 0.02) };
export const CEDAR_HILL = { id: 'cedar-hill', name: 'Cedar Hill', polygon: square(-0.06, -0.04) };

export function answers(rating = 3, others = {}) {
  const ratings = { candyQuality: rating, participation: rating, decorations: rating };
  return { neighborhoodId: ASHWOOD.id, ...ratings, crowd: 'packed', supply: 'plenty', ...others };
}

export const newReport = (rating, others) => ({ id: randomUUID(), ...answers(rating, others) });

export function ballot(rating = 5, others = {}) {
  const ratings = { participation: rating, decorations: rating, familyFriendly: rating };
  return { neighborhoodId: ASHWOOD.id, ...ratings, ...others };
}

export function newEvent(others) {
  const startsAt = Date.now() + 3 * DAY;
  return {
    id: randomUUID(),
    title: 'Pumpkin Parade',
    description: 'Bring a wagon.',
    areaLabel: 'Market Square',
    location: { lat: 35.93, lng: -83.88 },
    familyFriendly: true,
    startsAt,
    endsAt: startsAt + 2 * HOUR,
    ...others,
  };
}

export function newSponsor(others) {
  return { id: randomUUID(), name: 'Cauldron Cafe', blurb: 'Hot cider.', active: true, ...others };
}

export function geoJsonOf(...neighborhoods) {
  const features = neighborhoods.map(({ polygon, ...properties }) => ({
    type: 'Feature',
    properties,
    geometry: polygon,
  }));
  return JSON.stringify({ type: 'FeatureCollection', features });
}
