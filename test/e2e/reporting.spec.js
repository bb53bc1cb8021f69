import { db } from '../../functions/runtime/firestore.js';
import { answers, ballot } from '../support/fixtures.js';
import { createUser, createWorld, minutesAgo, readAll } from '../support/world.js';
import { expect, test } from './support/test.js';

const ASHWOOD = '/neighborhood/ashwood';

test("acceptance check 5: a worst report takes 100 to 67, on another's phone too", async ({
  openPhone,
}) => {
  await (await createWorld('live')).addVotes(ballot(5));
  const [watcher, reporter] = [await openPhone(), await openPhone()];
  await expect(watcher.button('Ashwood, Score 100, Strong')).toBeVisible();

  const label = await reporter.button('Ashwood, Score 100, Strong').boundingBox();
  await reporter.page.mouse.click(label.x + label.width / 2, label.y - 8);
  await reporter.tap('Report now');
  await reporter.signInByForm(await createUser());
  await reporter.fillReport(1);
  await reporter.tap('Send report');
  await expect(reporter.role('img', 'Score 67, Good')).toBeVisible();

  await expect(watcher.button('Ashwood, Score 67, Good')).toBeVisible();
  await watcher.tab('Rankings');
  await watcher.tap(/^1 Ashwood.*Score 67/);
  await expect(watcher.text('Candy 1 · Participation 1 · Decor 1')).toBeVisible();
});

test('acceptance check 6: two people saying low set the badge, and 31 minutes clear it', async ({
  openPhone,
}) => {
  await (await createWorld('live')).addReports(answers(), answers(), answers());
  const phone = await openPhone({ path: ASHWOOD, user: await createUser() });
  await phone.report(3, 'Running low');
  await expect(phone.text('Low on candy')).toBeVisible();
  await expect(phone.text('Running low')).toBeHidden();

  const other = await openPhone({ path: ASHWOOD, user: await createUser() });
  await other.report(3, 'Running low');
  await expect(phone.text('Running low · 2 of 5 reports')).toBeVisible();

  const reports = await readAll('reports');
  await Promise.all(
    reports.map(({ id }) => db.doc(`reports/${id}`).update({ createdAt: minutesAgo(31) })),
  );
  await expect(phone.text(/Last report 3\d min ago/)).toBeVisible();
  await expect(phone.text('Running low')).toBeHidden();
});

test('acceptance check 7: a second report within 10 minutes is refused', async ({ openPhone }) => {
  await createWorld('live');
  const phone = await openPhone({ path: ASHWOOD, user: await createUser() });
  await phone.report(4);
  await expect(phone.role('img', 'Score 75, Strong')).toBeVisible();
  await phone.report(2);

  await expect(phone.page.getByRole('alert')).toContainText(
    'You just reported here—try again in 10 min.',
  );
  expect(await readAll('reports')).toHaveLength(1);
});

test('acceptance check 8: a note with an address is blocked', async ({ openPhone }) => {
  await createWorld('live');
  const phone = await openPhone({ path: ASHWOOD, user: await createUser() });
  await phone.tap('Report now');
  await phone.page.setViewportSize({ width: 320, height: 568 });
  await phone.fillReport(5);
  await phone.fill({ 'Note (optional)': '123 Elm Street has full bars' });
  await phone.tap('Send report');
  await expect(phone.text("Please don't include house addresses.")).toBeInViewport({ ratio: 1 });
  expect(await readAll('reports')).toEqual([]);

  await phone.fill({ 'Note (optional)': '<b>Full bars</b> & more' });
  await phone.tap('Send report');
  await expect(phone.role('img', 'Score 100, Strong')).toBeVisible();
  await expect(phone.text('<b>Full bars</b> & more')).toBeVisible();
});
