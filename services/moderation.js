import { watchCollection } from './listeners.js';
import { callServer, pollServer } from './server.js';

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
