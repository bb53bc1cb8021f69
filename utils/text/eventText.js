import { DAY, inKnoxville } from '../../functions/domain/time.js';
import { clockText, dateText, dayText, isSameDay } from './timeText.js';

export function eventTimeText({ startsAt, endsAt }) {
  const start = `${dateText(startsAt)}, ${clockText(startsAt)}`;
  const endDate = endsAt - startsAt < DAY ? '' : `${dateText(endsAt)}, `;
  return `${start} – ${endDate}${clockText(endsAt)}`;
}

/** The day that an event is listed under. One that has begun belongs to today. */
export function eventDayText({ startsAt }, now) {
  if (startsAt <= now || isSameDay(startsAt, now)) return 'Today';
  const tomorrow = inKnoxville(now).plus({ days: 1 }).toMillis();
  return isSameDay(startsAt, tomorrow) ? 'Tomorrow' : dayText(startsAt);
}
