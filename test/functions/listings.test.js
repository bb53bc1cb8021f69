import { range } from 'es-toolkit';

import { DAY } from '../../functions/domain/time.js';
import {
  deleteSponsor,
  removeEvent,
  republishOnEvent,
  republishOnSponsor,
  saveEvent,
  saveSponsor,
  suggestEvent,
} from '../../functions/index.js';
import { newEvent, newSponsor } from '../support/fixtures.js';
import { call, eventOf } from '../support/handlers.js';
import { createUser, read, readAll } from '../support/world.js';
import { later } from './support/later.js';
import { refusalOf } from './support/refusals.js';

let user;
let moderator;
const listed = async () => JSON.parse((await read('listings/0')).entries);
const statusOf = async ({ id }) => (await read(`suggestions/${id}`)).status;

beforeEach(async () => {
  [user, moderator] = await Promise.all([createUser(), createUser('moderator')]);
});

test('a suggestion is public only once verified, and then names nobody', async () => {
  const event = newEvent();
  const change = async (...request) =>
    republishOnEvent.run(await eventOf(`events/${event.id}`, () => call(...request)));

  await change(suggestEvent, user, event);
  expect([await statusOf(event), await listed()]).toEqual(['waiting', []]);

  await change(saveEvent, moderator, { ...event, title: 'Corrected', sponsored: true });
  expect(await statusOf(event)).toBe('published');
  expect(await listed()).toEqual([
    { ...event, kind: 'event', title: 'Corrected', sponsored: true },
  ]);
  expect((await read(`events/${event.id}`)).submittedBy).toBe('community');

  await change(suggestEvent, user, { ...event, title: 'Sneaky' });
  expect((await listed())[0].title).toBe('Corrected');

  await change(removeEvent, moderator, { id: event.id });
  expect([await statusOf(event), await listed()]).toEqual(['removed', []]);
});

test('a declined suggestion says so to its submitter', async () => {
  const event = await call(suggestEvent, user, newEvent());
  await call(removeEvent, moderator, event);
  expect([await statusOf(event), await readAll('events')]).toEqual(['declined', []]);
});

test.each([
  [{ verified: true }, `Porchglow doesn't collect "verified"`],
  [{ sponsored: true }, `Porchglow doesn't collect "sponsored"`],
  [{ endsAt: Date.now() + DAY }, 'The end has to be after the start.'],
  [{ startsAt: Date.now() - 2 * DAY, endsAt: Date.now() - DAY }, 'already passed'],
  [{ location: null }, 'Please set the pin on the map.'],
  [{ title: 'a'.repeat(81) }, 'Please keep the title to 80 characters.'],
])('a suggestion with a bad field is refused: %#', async (change, message) => {
  expect((await refusalOf(call(suggestEvent, user, newEvent(change)))).message).toMatch(message);
});

test('five suggestions a day are taken, however fast they come', async () => {
  const suggest = () => call(suggestEvent, user, newEvent());
  await Promise.allSettled(range(8).map(suggest));
  expect((await refusalOf(suggest())).reason).toBe('day-limit');
  await later(DAY, suggest);
  expect(await readAll('events')).toHaveLength(6);
});

test('a sponsor is stored tidy, and listed only while active', async () => {
  const sponsor = newSponsor({ phone: '865.555.0142', website: 'Example.com ', logoUrl: '' });
  const change = async (callable, input) =>
    republishOnSponsor.run(
      await eventOf(`sponsors/${sponsor.id}`, () => call(callable, moderator, input)),
    );

  await change(saveSponsor, sponsor);
  expect(await listed()).toMatchObject([
    { phone: '+18655550142', website: 'https://example.com/', logoUrl: null },
  ]);
  await change(saveSponsor, { ...sponsor, active: false });
  expect(await listed()).toEqual([]);
  await change(deleteSponsor, { id: sponsor.id });
  expect(await readAll('sponsors')).toEqual([]);
});
