import { SECOND } from '../functions/domain/time.js';

/** The wait before the next try. Jitter keeps a street full of phones from trying at once. */
export function backOff(failures) {
  return Math.min(SECOND * 2 ** failures, 30 * SECOND) * (0.75 + Math.random() / 2);
}
