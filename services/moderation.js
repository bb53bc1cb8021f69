import { chunk, clamp } from 'es-toolkit';

import { MOST_PER_SAVE } from '../functions/domain/neighborhood.js';
import { MINUTE } from '../functions/domain/time.js';
import { watchCollection } from './listeners.js';
import { callServer, pollServer } from './server.js';

const PROGRESS_STEPS = 6;

export const watchOverview = (observer) => pollServer('moderatorOverview', {}, observer);

export const watchModerators = (observer) => pollServer('listModerators', {}, observer);
export const setModerator = (email, isOn) => callServer('setModerator', { email, isOn });

export const watchReportFeed = (until, observer) => pollServer('listReports', { until }, observer);
export const setReportHidden = (id, isOn) => callServer('setReportHidden', { id, isOn });

export const watchSuspensions = (observer) => pollServer('listSuspensions', {}, observer);
export const setAuthorSuspended = (id, isOn) => callServer('setAuthorSuspended', { id, isOn });

export const saveSeason = (season) => callServer('saveSeason', season);

export const watchEveryEvent = (observer) => watchCollection('events', {}, observer);
export const saveEvent = (event) => callServer('saveEvent', event);
export const removeEvent = (id) => callServer('removeEvent', { id });

export const watchEverySponsor = (observer) => watchCollection('sponsors', {}, observer);
export const saveSponsor = (sponsor) => callServer('saveSponsor', sponsor);
export const deleteSponsor = (id) => callServer('deleteSponsor', { id });

export const watchEveryNeighborhood = (observer) => watchCollection('neighborhoods', {}, observer);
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
