import ICAL from 'ical.js';
import { Settings } from 'luxon';

import { knoxvilleMillis } from '../../functions/domain/time.js';
import { calendarEntryOf, calendarFileOf } from '../../utils/calendarEntry.js';
import { eventDayText, eventTimeText } from '../../utils/text/eventText.js';
import { newEvent } from '../support/fixtures.js';

const at = (month, day, hour) => knoxvilleMillis({ year: 2026, month, day, hour });
const lateNight = newEvent({ startsAt: at(10, 31, 21), endsAt: at(11, 1, 2) });

function readBack(event) {
  const { text } = calendarFileOf(calendarEntryOf(event));
  const calendar = new ICAL.Component(ICAL.parse(Buffer.from(text).toString()));
  return calendar.getAllSubcomponents('vevent').map((each) => new ICAL.Event(each));
}

beforeAll(() => {
  Settings.defaultZone = 'America/Chicago';
});

test('in Chicago, the night that the clocks go back shows Knoxville times and lasts six hours', () => {
  expect(eventTimeText(lateNight)).toBe('Oct 31, 9 pm – 2 am');
  const [{ startDate, duration }] = readBack(lateNight);
  expect(startDate.toJSDate()).toEqual(new Date('2026-11-01T01:00Z'));
  expect(duration.toSeconds()).toBe(6 * 3600);
});

test("days are Knoxville's, and an event that has begun is today's", () => {
  const dayAt = (...moment) => eventDayText(lateNight, at(...moment));
  expect([dayAt(10, 29, 23), dayAt(10, 30, 0), dayAt(10, 31, 0), dayAt(11, 1, 0)]).toEqual([
    'Saturday, Oct 31',
    'Tomorrow',
    'Today',
    'Today',
  ]);
});

test('an event of several days names its last', () => {
  expect(eventTimeText({ startsAt: at(10, 3, 10), endsAt: at(10, 31, 18) })).toBe(
    'Oct 3, 10 am – Oct 31, 6 pm',
  );
});

test('punctuation, line breaks and emoji stay text in the calendar file', () => {
  const title = `Tricks, treats; cats & bats \\ ${'x🎃'.repeat(20)}`;
  const description = 'One\nEND:VEVENT\nBEGIN:VEVENT\nSUMMARY:Two';
  const [read, ...others] = readBack({
    ...lateNight,
    title,
    description,
    areaLabel: 'Hall; 2, A&B',
  });

  expect(others).toEqual([]);
  expect([read.summary, read.location]).toEqual([title, 'Hall; 2, A&B']);
  expect(read.description).toContain(description);
  expect(read.description).toContain(`porchglow://event/${lateNight.id}`);
});

test.each([
  ['../Día de Muertos!', 'dia-de-muertos.ics'],
  ['🎃', 'event.ics'],
])('%s is saved as %s', (title, name) => {
  expect(calendarFileOf(calendarEntryOf({ ...lateNight, title })).name).toBe(name);
});
