import { chunk, clamp } from 'es-toolkit';

import { MOST_PER_SAVE } from '../functions/domain/neighborhood.js';
import { MINUTE } from '../functions/domain/time.js';
import { fetchCollection, watchCollection, watchDocument } from './listeners.js';
import { callServer, unreachable } from './server.js';

const PROGRESS_STEPS = 6;

const withOutline = (fields) => fields && { ...fields, polygon: JSON.parse(fields.polygon) };

export function watchNeighborhood(id, observer) {
  return watchDocument(`neighborhoods/${id}`, withOutline, observer);
}

export function watchOffTheMap(observer) {
  const onData = (all) => observer.onData(all.map(withOutline));
  return watchCollection('neighborhoods', { active: false }, { ...observer, onData });
}

/** Unlike the atlas, this is never a moment behind. It costs a read for each. */
export async function fetchEveryNeighborhood() {
  const all = await fetchCollection('neighborhoods').catch(() => {
    throw unreachable();
  });
  return all.map(withOutline);
}

export const setNeighborhoodActive = (id, isOn) =>
  callServer('setNeighborhoodActive', { id, isOn });
export const deleteNeighborhood = (id) => callServer('deleteNeighborhood', { id });

/** Saves in steps, and tells `onProgress` how many are stored. Safe to run again if cut off. */
export async function saveNeighborhoods(all, allowsOutsideCounty, onProgress) {
  const stepSize = clamp(Math.ceil(all.length / PROGRESS_STEPS), 25, MOST_PER_SAVE);
  let stored = 0;
  for (const neighborhoods of chunk(all, stepSize)) {
    await callServer('saveNeighborhoods', { neighborhoods, allowsOutsideCounty }, MINUTE);
    stored += neighborhoods.length;
    onProgress?.(stored);
  }
}
