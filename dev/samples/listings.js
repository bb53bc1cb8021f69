import { HOUR, inKnoxville } from '../../functions/domain/time.js';

// Made-up events at public places, and made-up businesses.

const MARKET_SQUARE = { areaLabel: 'Market Square', location: { lat: 35.9653, lng: -83.9195 } };

const EVENTS = [
  {
    title: 'Little Monsters Costume Parade',
    description: 'A slow loop for strollers and wagons, with a ribbon for every costume.',
    ...MARKET_SQUARE,
    hours: 4,
  },
  {
    title: 'Trunk-or-Treat by the Lake',
    description: 'Sixty decorated trunks, cider and a quiet corner for kids who need a break.',
    areaLabel: 'Lakeshore Park',
    location: { lat: 35.9236, lng: -83.9906 },
    sponsored: true,
    start: { days: 1, hours: 16 },
    hours: 3,
  },
  {
    title: 'Pumpkin Glow',
    description: "Bring a carved pumpkin and we'll light them all at dusk.",
    ...MARKET_SQUARE,
    start: { days: 1, hours: 18, minutes: 30 },
    hours: 2,
  },
  {
    title: 'Spooky Story Hour',
    description: 'Picture books that are more silly than scary, then a craft to take home.',
    areaLabel: 'Fountain City Park',
    location: { lat: 36.0385, lng: -83.9322 },
    start: { days: 2, hours: 10, minutes: 30 },
    hours: 1,
  },
  {
    title: 'Lantern Ghost Walk',
    description: 'A mile of old Knoxville ghost stories. Best for teens and up.',
    areaLabel: 'Ijams Nature Center',
    location: { lat: 35.9556, lng: -83.8672 },
    familyFriendly: false,
    start: { days: 2, hours: 21 },
    hours: 2,
  },
];

/** The first is always on now. */
export function sampleEvents(now) {
  const today = inKnoxville(now).startOf('day');
  return EVENTS.map(({ start, hours, ...event }) => {
    const startsAt = start ? today.plus(start) : inKnoxville(now - HOUR).startOf('hour');
    return {
      familyFriendly: true,
      sponsored: false,
      verified: true,
      submittedBy: 'staff',
      startsAt: startsAt.toJSDate(),
      endsAt: startsAt.plus({ hours }).toJSDate(),
      ...event,
    };
  });
}

const NO_CONTACT = { logoUrl: null, phone: null, website: null, location: null, active: true };

export const SAMPLE_SPONSORS = [
  {
    name: 'Black Cat Cocoa',
    blurb: 'Open late on Halloween. Anyone in costume gets a free marshmallow ghost.',
    phone: '+18655550142',
    website: 'https://example.com/cocoa',
    location: { lat: 35.916, lng: -83.93 },
  },
  {
    name: 'Hollow Oak Costumes',
    blurb: 'Last-minute capes, glow sticks and reflective tape.',
    website: 'https://example.com/costumes',
    location: { lat: 35.925, lng: -84.06 },
  },
  {
    name: 'Tiny Fangs Dentistry',
    blurb: 'We buy back leftover candy in the first week of November.',
    phone: '+18655550177',
  },
].map((sponsor) => ({ ...NO_CONTACT, ...sponsor }));
