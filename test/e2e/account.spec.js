import { answers, ballot } from '../support/fixtures.js';
import { testStack } from '../support/testStack.js';
import { createUser, createWorld, readAll } from '../support/world.js';
import { expect, test } from './support/test.js';

test('acceptance check 11: deleting an account signs out, removes its reports and rescores', async ({
  openPhone,
}) => {
  const [world, user] = [await createWorld('live'), await createUser()];
  await world.addVotes(ballot(5));
  const phone = await openPhone({ user, path: '/neighborhood/ashwood' });
  await phone.tap('Save to Our night');
  await phone.report(1);
  await expect(phone.role('img', 'Score 67, Good')).toBeVisible();

  await phone.tap('Back', 'Account', 'Delete account');
  await phone.fill({ Password: 'a wrong one' });
  await phone.tap('Delete my account');
  await expect(phone.text("don't match")).toBeVisible();
  await phone.fill({ Password: user.password });
  await phone.tap('Delete my account');

  await expect(phone.button('Ashwood, Score 100, Strong')).toBeVisible();
  await phone.tap('Account');
  await expect(phone.text('Not signed in')).toBeVisible();
  expect(await readAll('reports')).toEqual([]);
  await expect.poll(phone.stored).not.toContain(user.uid);
});

test('a report can be edited and deleted while its 30 minutes last', async ({ openPhone }) => {
  const [world, user] = [await createWorld('live'), await createUser()];
  const mine = { userId: user.uid };
  await world.addReports(
    answers(1, { ...mine, age: 10 }),
    answers(3, { ...mine, age: 31, neighborhoodId: 'birchwood' }),
  );
  const phone = await openPhone({ user });
  await phone.tap('Account', 'My reports');
  await expect(phone.text(/^(19|20) min left to edit or delete/)).toBeVisible();

  await phone.tap('Edit');
  await phone.answer({ 'Candy quality': 4 });
  await phone.tap('Save changes');
  await expect(phone.text('Candy 4 · Participation 1 · Decor 1 · edited')).toBeVisible();
  await expect.poll(() => world.score()).toMatchObject({ score: 25 });

  await phone.tap('Delete');
  await phone.tapInDialog('Delete');
  await expect(phone.text('Ashwood')).toBeHidden();
  await expect.poll(() => world.score()).toMatchObject({ score: null });
});

test('a flag leads to a suspension, and a block hides a reporter', async ({
  openPhone,
  openTool,
}) => {
  const [world, troll] = [await createWorld('live'), await createUser()];
  await world.addReports(answers(1, { userId: troll.uid, note: 'Awful people' }));
  const parent = await openPhone({ user: await createUser(), path: '/neighborhood/ashwood' });
  await parent.tap(/^Flag or block/, 'Flag this report', 'Rude or hateful');
  await expect(parent.text('A moderator will take a look')).toBeVisible();

  const moderator = await openTool('1 flag to review');
  await expect(moderator.text('Flagged by 1: Rude or hateful')).toBeVisible();
  await moderator.tap('Suspend author', 'Suspend');
  await expect(parent.text('No reports yet tonight')).toBeVisible();
  await expect(moderator.text('The account is suspended.')).toBeVisible();
  await moderator.tap('Back', 'Suspensions', 'Restore account');

  await parent.tap(/^Flag or block/, 'Block this reporter');
  await expect(parent.text('Awful people')).toBeHidden();
  await parent.tap('Back', 'Account', 'Unblock', 'Back', /^Ashwood/);
  await expect(parent.text('Awful people')).toBeVisible();
});

test('the app and the public pages show the same policies', async ({ openPhone, request }) => {
  const { ports, projectId } = testStack;
  const page = (slug) =>
    request.get(`http://127.0.0.1:${ports.functions}/${projectId}/us-central1/legal/${slug}`);
  const phone = await openPhone();
  await phone.tap('Account');

  for (const [title, slug] of [
    ['Privacy', 'privacy'],
    ['Terms', 'terms'],
    ['Deleting your data', 'delete-data'],
  ]) {
    await phone.tap(title);
    const [opening] = (await phone.text('Write to hello@porchglow.test').innerText()).split(',');
    expect(await (await page(slug)).text()).toContain(opening);
    await phone.tap('Back');
  }
  expect((await page('constructor')).status()).toBe(404);
});
