import { MINUTE } from './time.js';

/** Nobody hears about one neighborhood more often than this. */
export const ALERT_GAP = 30 * MINUTE;

export function runningLowTitle(name) {
  return `${name} is running low on candy`;
}
