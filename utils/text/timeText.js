import { DAY, HOUR, inKnoxville, MINUTE } from '../../functions/domain/time.js';

// Every time is shown as it is in Knoxville, wherever the phone thinks it is.

export function clockText(millis) {
  const { hour, minute } = inKnoxville(millis);
  if (minute === 0 && hour % 12 === 0) return hour === 0 ? 'midnight' : 'noon';
  const minutes = minute === 0 ? '' : `:${String(minute).padStart(2, '0')}`;
  return `${hour % 12 || 12}${minutes} ${hour < 12 ? 'am' : 'pm'}`;
}

export function dateText(millis) {
  return inKnoxville(millis).toFormat('MMM d');
}

export function dayText(millis) {
  return inKnoxville(millis).toFormat('cccc, MMM d');
}

export function isSameDay(a, b) {
  return inKnoxville(a).toISODate() === inKnoxville(b).toISODate();
}

/** "7:15 pm" today, and "Oct 31 at 7:15 pm" on any other day. */
export function momentText(millis, now) {
  return isSameDay(millis, now) ? clockText(millis) : `${dateText(millis)} at ${clockText(millis)}`;
}

export function agoText(millis, now) {
  const age = now - millis;
  if (age < MINUTE) return 'just now';
  if (age < HOUR) return `${Math.floor(age / MINUTE)} min ago`;
  if (age < DAY) return `${Math.floor(age / HOUR)} hr ago`;
  return dateText(millis);
}
