import { where } from 'firebase/firestore';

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
  return watchCollection('reports', [where('userId', '==', uid)], observer);
}

export function watchMyLedgers(uid, season, observer) {
  const mine = [where('userId', '==', uid), where('season', '==', season)];
  return watchCollection('ledgers', mine, observer);
}
