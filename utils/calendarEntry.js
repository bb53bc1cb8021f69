import { deburr, kebabCase } from 'es-toolkit';
import { ICalCalendar } from 'ical-generator';

import { appLink, directionsLink } from './links.js';

export function calendarEntryOf({ id, title, description, startsAt, endsAt, areaLabel, location }) {
  const links = [
    `Directions: ${directionsLink(location)}`,
    `In Porchglow: ${appLink('Event', id)}`,
  ];
  return {
    id,
    title,
    startsAt,
    endsAt,
    place: areaLabel,
    notes: [description, '', ...links].join('\n'),
  };
}

export function calendarFileOf({ id, title, startsAt, endsAt, place, notes }) {
  const calendar = new ICalCalendar({ prodId: { company: 'Porchglow', product: 'Porchglow' } });
  calendar.createEvent({
    id: `${id}@porchglow`,
    summary: title,
    description: notes,
    location: place,
    start: new Date(startsAt),
    end: new Date(endsAt),
  });
  const name = kebabCase(deburr(title).replace(/[^a-z\d ]/gi, '')) || 'event';
  return { name: `${name}.ics`, mimeType: 'text/calendar', text: `${calendar}\r\n` };
}
