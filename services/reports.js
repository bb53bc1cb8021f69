import { watchCollection } from './listeners.js';
import { callServer } from './server.js';

export function sendReport(report) {
  return callServer('submitReport', report);
}

export function editReport(report) {
  return callServer('editReport', report);
}

export function deleteReport(id) {
  return callServer('deleteReport', { id });
}

export function flagReport(id, reason) {
  return callServer('flagReport', { id, reason });
}

export function watchMyReports(uid, observer) {
  return watchCollection('reports', { userId: uid }, observer);
}

export function watchMyLedgers(uid, season, observer) {
  return watchCollection('ledgers', { userId: uid, season }, observer);
}
