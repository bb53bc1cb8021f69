import { answers } from '../support/fixtures.js';
import { createUser, createWorld, read } from '../support/world.js';
import { expect, test } from './support/test.js';

const toggleOf = (phone) => phone.role('switch', 'Running-low alerts');
const push = (phone, neighborhoodId) =>
  phone.page.evaluate((news) => globalThis.porchglow.adapters.pushGateway.fire(news), {
    neighborhoodId,
  });

test(
  'a report raises a banner, from which another place is in the maps app in two taps',
  { tag: '@planning' },
  async ({ openPhone }) => {
    await (await createWorld('live')).addReports(answers(5, { neighborhoodId: 'birchwood' }));
    const path = '/neighborhood/ashwood';
    const parent = await openPhone({ path, user: await createUser(), faults: ['noPush'] });
    await parent.tap('Save to Our night', 'Back', 'Our night');
    await expect(parent.text('only while Porchglow is open')).toBeVisible();
    await toggleOf(parent).click();
    await expect(toggleOf(parent)).toBeChecked();

    await (await openPhone({ path, user: await createUser() })).report(4, 'Running low');
    await expect(parent.page.getByRole('alert')).toContainText(/Birchwood2\.6 mi/);
    await parent.tap('Ashwood is running low on candy');
    await expect(parent.heading('Ashwood')).toBeVisible();
    await parent.tap('Open Birchwood in maps');
    await expect(parent.text('maps/@35.981,-83.881,15z')).toBeVisible();
  },
);

test('a push raises one banner, and signing out removes the token', async ({ openPhone }) => {
  await createWorld('live');
  const user = await createUser();
  const tokenNow = async () => (await read(`users/${user.uid}`)).pushToken;
  const phone = await openPhone({ user });
  await phone.tap('Account');
  await toggleOf(phone).click();
  await expect(toggleOf(phone)).toBeChecked();

  await push(phone, 'ashwood');
  await push(phone, 'ashwood');
  await phone.tap('Dismiss');
  await push(phone, 'ashwood');
  await push(phone, 'birchwood');
  await expect(phone.button('Birchwood is running low on candy')).toBeVisible();

  await phone.tap('Dismiss', 'Sign out');
  await expect(phone.text('Not signed in')).toBeVisible();
  expect(await tokenNow()).toBeUndefined();
  await phone.signInAs(user);
  await expect.poll(tokenNow).toMatch(/^local-/);
});

test('a refused registration leaves the toggle off, with an explanation', async ({ openPhone }) => {
  const phone = await openPhone({ user: await createUser(), faults: ['pushRefused'] });
  await phone.tap('Account');
  await toggleOf(phone).click();
  await expect(phone.text("isn't letting Porchglow send notifications")).toBeVisible();
  await phone.tap('OK');
  await expect(toggleOf(phone)).not.toBeChecked();
});
