import { ballot, newEvent, newSponsor } from '../support/fixtures.js';
import { addListings, createUser, createWorld } from '../support/world.js';
import { expect, test } from './support/test.js';

test('acceptance check 9: sponsorship is labelled, and moves no score, rank or event', async ({
  openPhone,
}) => {
  const world = await createWorld('voting');
  await world.addVotes(ballot(4));
  const before = await world.score();
  const plain = newEvent();
  const paid = newEvent({
    title: 'Paid Party',
    sponsored: true,
    startsAt: plain.startsAt + 60_000,
  });
  await addListings({
    events: [paid, plain],
    sponsors: [newSponsor({ location: { lat: 35.96, lng: -83.92 } })],
  });

  const phone = await openPhone();
  await phone.tap('Sponsored: Cauldron Cafe');
  await expect(phone.text('Hot cider.')).toBeVisible();
  await phone.tap('Back');
  await phone.tab('Rankings');
  await expect(phone.button(/^1 Ashwood.*Score 75/)).toBeVisible();
  await expect(phone.text(/Cauldron|Sponsored/)).toBeHidden();
  await phone.tab('Events');
  await expect(phone.button(/Market Square/)).toHaveText([
    /^Pumpkin Parade(?!.*Featured)/,
    /^Paid Party.*Featured/,
  ]);
  expect(await world.score()).toEqual(before);
});

test('an event goes from suggestion through verification to the family calendar', async ({
  openPhone,
  openTool,
}) => {
  const parent = await openPhone({ user: await createUser() });
  await parent.tab('Events');
  await expect(parent.text('No verified events yet')).toBeVisible();
  await parent.tap('Suggest an event');
  await parent.fill({
    Title: 'Trunk or Traet',
    'Venue or area': 'School lot',
    Description: 'Cider; games, too',
  });
  await parent.tap('Send suggestion');
  await expect(parent.text('Please set the pin on the map.')).toBeVisible();
  await parent.tap('Set the pin');
  await parent.tapMap(200, 300);
  await parent.tap('Use this place', 'Send suggestion');
  await expect(parent.text('Waiting for a moderator')).toBeVisible();

  const moderator = await openTool('1 event to verify');
  await moderator.tap(/^Trunk or Traet/);
  await moderator.fill({ Title: 'Trunk or Treat' });
  await moderator.tap('Verify and publish');
  await expect(parent.text('Published')).toBeVisible();

  await parent.tap('Back');
  await parent.role('checkbox', 'Today').click();
  await parent.tap('Clear filters', /^Trunk or Treat/);
  expect(await parent.fileFrom('Add to calendar')).toContain('DESCRIPTION:Cider\\; games\\, too');
  await parent.tap('Directions');
  await expect(parent.text(/destination=35\.9\d*,-83\.9/)).toBeVisible();
});

test('a cluster opens on a tap, and each event at one venue can be reached', async ({
  openPhone,
}) => {
  const nearby = newEvent({ title: 'Next Door', location: { lat: 35.934, lng: -83.884 } });
  await addListings({ events: [newEvent(), newEvent({ title: 'Same Stage' }), nearby] });
  const phone = await openPhone();
  await phone.tap('3 events');
  await expect(phone.button('Event: Next Door')).toBeVisible();
  await phone.tap('2 events', 'Same Stage');
  await expect(phone.button('Add to calendar')).toBeVisible();
  await expect(phone.text('Same Stage')).toBeVisible();
});

test('a sponsor is added as typed, with a button only for what there is to open', async ({
  openTool,
}) => {
  const phone = await openTool('Sponsors');
  await phone.page.route('https://example.com/**', (route) => route.abort());
  await phone.tap('Add a sponsor');
  await phone.fill({
    Name: 'Cauldron Cafe',
    Blurb: 'Hot cider.',
    'Phone (optional)': '(865) 555-0142',
    'Website (optional)': 'Example.com ',
    'Logo link (optional)': 'example.com/broken.png',
  });
  await expect(phone.button('Call: Cauldron Cafe')).toBeVisible();
  await phone.tap('Save');
  await expect(phone.button('Cauldron Cafe, Showing')).toBeVisible();

  await phone.tap('Back', 'Back', 'Back');
  await phone.tab('Sponsors');
  await expect(phone.text(/^CC$/)).toBeVisible();
  await expect(phone.button(/^Directions/)).toBeHidden();
  await phone.tap('Call: Cauldron Cafe');
  await expect(phone.text('+18655550142')).toBeVisible();
  await phone.tap('OK', 'Website: Cauldron Cafe');
  await expect(phone.text('https://example.com/')).toBeVisible();
});
