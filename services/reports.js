import { where } from 'firebase/firestore';

import { watchCollection } from './listeners.js';
import { callServer } from './server.js';

export function sendReport(report) {
  return callServer('submitReport', report);
}

export function watchMyLedgers(uid, season, observer) {
  const mine = [where('userId', '==', uid), where('season', '==', season)];
  return watchCollection('ledgers', mine, observer);
}
