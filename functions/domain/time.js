import { DateTime } from 'luxon';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const KNOXVILLE_ZONE = 'America/New_York';

export function inKnoxville(millis) {
  return DateTime.fromMillis(millis, { zone: KNOXVILLE_ZONE, locale: 'en-US' });
}

export function knoxvilleMillis(wallClock) {
  return DateTime.fromObject(wallClock, { zone: KNOXVILLE_ZONE }).toMillis();
}
