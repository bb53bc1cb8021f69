import { minBy } from 'es-toolkit';
import { create } from 'zustand';

import { KNOXVILLE_CENTER } from '../functions/domain/knoxCounty.js';
import { kilometersBetween, neighborhoodAt, surroundingsOf } from '../utils/map/geography.js';
import { useCountyStore } from './county.js';

/** What other screens need to know about the home map. `center` is null until it has been shown. */
export const useMapViewStore = create(() => ({ center: null, hasFailed: false, attempt: 0 }));

export function retryMap() {
  useMapViewStore.setState(({ attempt }) => ({ hasFailed: false, attempt: attempt + 1 }));
}

/** The neighborhood under the map's center, or else the nearest to it. */
export function neighborhoodAtMapCenter() {
  const { center } = useMapViewStore.getState();
  const { neighborhoods } = useCountyStore.getState();
  if (!center) return undefined;
  return (
    neighborhoodAt(neighborhoods, center) ??
    minBy(neighborhoods, ({ centroid }) => kilometersBetween(center, centroid))
  );
}

/** Where another map should start: close in on what the home map was showing. */
export function aroundMapCenter() {
  return surroundingsOf(useMapViewStore.getState().center ?? KNOXVILLE_CENTER);
}
