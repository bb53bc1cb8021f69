import { writeSeason } from '../../dev/samples/writeSamples.js';
import { createUser, createWorld, readAll } from '../support/world.js';
import { expect, test } from './support/test.js';

const ASHWOOD = '/neighborhood/ashwood';

test('acceptance check 1: a fresh install, location denied, opens on an empty Knoxville', async ({
  openPhone,
}) => {
  const phone = await openPhone({ isNew: true, permissions: [] });
  await phone.tap('I am 18 or older and planning for my family', 'Use my location');

  await expect(phone.text("We're still putting neighborhoods on the map")).toBeVisible();
  await expect(phone.button('Near me')).toBeHidden();
  expect(await phone.shapeEdges()).toEqual([]);
  await expect
    .poll(() => phone.page.evaluate(() => globalThis.porchglow.mapCenter()))
    .toEqual({ lat: expect.closeTo(35.96), lng: expect.closeTo(-83.92) });
});

test('acceptance check 3: a perfect vote scores 100 with low confidence, and can be edited', async ({
  openPhone,
}) => {
  await createWorld('voting');
  const phone = await openPhone({ path: ASHWOOD, user: await createUser() });
  await phone.tap('Vote');
  await phone.fillVote(5);
  await phone.tap('Send vote');
  await expect(phone.role('img', 'Score 100, Strong')).toBeVisible();
  await expect(phone.text('Low confidence')).toBeVisible();

  await phone.tap('Back', 'Account', 'My votes', 'Edit vote for Ashwood');
  await expect(phone.page.getByRole('radio', { name: /^5/, checked: true })).toHaveCount(3);
  await phone.answer({ Decorations: 2 });
  await phone.tap('Update vote');
  await expect(phone.role('img', 'Score 75, Strong')).toBeVisible();
  expect(await readAll('votes')).toHaveLength(1);
});

test('acceptance check 4: "Report now" is off during voting, and comes on by the clock', async ({
  openPhone,
}) => {
  const { season } = await createWorld('voting');
  const phone = await openPhone({ path: ASHWOOD });
  await expect(phone.button('Vote')).toBeEnabled();
  await expect(phone.button('Report now')).toBeDisabled();
  await expect(phone.text(/^Live reports open \w+ \d+ at /)).toBeVisible();

  await writeSeason({ ...season, liveStartsAt: Date.now() + 2500 });
  await expect(phone.button('Report now')).toBeEnabled();
  await expect(phone.text('No reports yet tonight—be the first')).toBeVisible();
});

test('a vote that the rules refuse is explained, and the form keeps it', async ({ openPhone }) => {
  const { season } = await createWorld('voting');
  const phone = await openPhone({ path: ASHWOOD, user: await createUser() });
  await phone.tap('Vote');
  await phone.fillVote(4);
  await writeSeason({ ...season, liveStartsAt: Date.now() - 1000 });
  await phone.tap('Send vote');

  await expect(phone.text('Voting has closed for this year.')).toBeVisible();
  await expect(phone.page.getByRole('radio', { checked: true })).toHaveCount(3);
});

test('Vote leads a newcomer through sign-up and on to the form', async ({ openPhone }) => {
  await createWorld('voting');
  const phone = await openPhone({ path: ASHWOOD });
  await phone.tap('Vote');
  await phone.signInByForm({ email: ` New.${Date.now()}@Porchglow.test `, password: 'short' });
  await expect(phone.text("That email and password don't match")).toBeVisible();

  await phone.tap('Forgot your password?', 'Reset password');
  await expect(phone.text('If that email has an account')).toBeVisible();

  await phone.tap('New here? Create an account', 'Create account');
  await expect(phone.text('Please use at least 8 characters.')).toBeVisible();
  await expect(phone.text('Please accept the terms')).toBeVisible();
  await phone.fill({ Password: 'long enough' });
  await phone.role('checkbox', 'I accept the terms').click();
  await phone.tap('Create account');
  await expect(phone.button(/Ashwood, change neighborhood/)).toBeVisible();
  await expect.poll(() => readAll('users')).toMatchObject([{ isAdultConfirmed: true }]);
});

test("a double tap does not press the next screen's button", async ({ openPhone }) => {
  const phone = await openPhone({ isNew: true });
  await phone.page.clock.setFixedTime(Date.now());
  await phone.button(/18 or older/).dblclick();
  await phone.page.clock.setFixedTime(Date.now() + 1000);
  await phone.tap('Not now');
  await expect(phone.role('region', 'Map')).toBeVisible();
});
