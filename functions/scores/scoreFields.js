import { pick } from 'es-toolkit';

/** The fields of a score document that change with the clock alone. */
export function agingFields(standing) {
  return pick(standing, ['score', 'confidence', 'runningLow', 'familyFriendly']);
}
