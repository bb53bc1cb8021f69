import { getAuth } from 'firebase-admin/auth';

import { writeSeason } from '../../dev/samples/writeSamples.js';
import { HOUR, MINUTE } from '../../functions/domain/time.js';
import { answers, newEvent } from '../support/fixtures.js';
import { addListings, createUser, createWorld, readAll } from '../support/world.js';
import { setAirplaneMode, toServer } from './support/network.js';
import { expect, test } from './support/test.js';

const ASHWOOD = '/neighborhood/ashwood';
const SUBMIT = '**/submitReport';
const WAITING = 'Your report for Ashwood is waiting to be sent';

async function openDetail(openPhone, options) {
  const phone = await openPhone({ path: ASHWOOD, user: await createUser(), ...options });
  await expect.poll(phone.stored).toMatch('snapshot:detail');
  return phone;
}

async function queueReport(phone) {
  await setAirplaneMode(phone, true);
  await phone.report(5);
  await expect(phone.text(WAITING)).toBeVisible();
}

test.describe('on a bad network', { tag: '@offline' }, () => {
  test('acceptance check 10: a queued report outlasts a restart and is sent on reconnect', async ({
    openPhone,
  }) => {
    await createWorld('live');
    const phone = await openDetail(openPhone);
    await queueReport(phone);
    await phone.open();
    await phone.tab('Rankings');
    await phone.tap(/Ashwood.*confidence/i);
    await expect(phone.text(WAITING)).toBeVisible();

    await setAirplaneMode(phone, false);
    await expect(phone.role('img', 'Score 100, Strong')).toBeVisible();
    await expect(phone.text(WAITING)).toBeHidden();
    expect(await readAll('reports')).toHaveLength(1);
  });

  test('acceptance check 10: after 15 minutes it is dropped, with a notice that stays', async ({
    openPhone,
  }) => {
    await createWorld('live');
    const phone = await openDetail(openPhone);
    const notice = phone.text('Your report for Ashwood was dropped');
    await queueReport(phone);

    await phone.page.clock.setSystemTime(Date.now() + 16 * MINUTE);
    await phone.open();
    await expect(notice).toBeVisible();

    await setAirplaneMode(phone, false);
    await phone.open();
    await phone.tap('Got it');
    await expect(notice).toBeHidden();
    expect(await readAll('reports')).toEqual([]);
  });

  test('the newest queued vote outlasts a restart and arrives, and a cancelled one does not', async ({
    openPhone,
  }) => {
    await createWorld('voting');
    const phone = await openDetail(openPhone);
    await setAirplaneMode(phone, true);
    for (const [id, rating] of [
      ['birchwood', 3],
      ['ashwood', 2],
      ['ashwood', 5],
    ]) {
      await phone.open(`/neighborhood/${id}`);
      await phone.tap(/^(Vote|Edit my vote)$/);
      await phone.fillVote(rating);
      await phone.tap(/^(Send|Update) vote/);
      await expect(phone.text('Vote queued')).toBeVisible();
    }
    await phone.open();
    await phone.tap('Account', 'Cancel vote for Birchwood', 'Throw it away');
    await setAirplaneMode(phone, false);

    await expect(phone.text('Your vote for Ashwood is in.')).toBeVisible();
    expect(await readAll('votes')).toMatchObject([{ neighborhoodId: 'ashwood', decorations: 5 }]);
  });

  test('the snapshot stands under its time when the server is silent, and its badge ages', async ({
    openPhone,
  }) => {
    await (await createWorld('live')).addReports(answers(5, { supply: 'low', note: 'Nearly out' }));
    await addListings({ events: [newEvent()] });
    const phone = await openDetail(openPhone);
    await phone.page.route(toServer, () => {});

    await phone.open(ASHWOOD);
    await expect(phone.text('Nearly out')).toBeVisible();
    await expect(phone.text('Offline · as of')).toBeVisible();
    await expect(phone.text('Was low · 1 of 1 reports')).toBeVisible();

    await phone.page.clock.setSystemTime(Date.now() + 32 * MINUTE);
    await phone.open();
    await expect(phone.button('Ashwood, Score 100, Strong')).toBeVisible();
    await expect(phone.button('Event: Pumpkin Parade')).toBeVisible();
  });

  test('with an unreadable snapshot the app says there is no connection, and keeps the outbox', async ({
    openPhone,
  }) => {
    await createWorld('live');
    const phone = await openDetail(openPhone);
    await queueReport(phone);
    await phone.page.addInitScript(() => {
      const saved = Object.keys(localStorage).filter((key) => key.startsWith('snapshot:'));
      saved.forEach((key) => localStorage.setItem(key, '{"version":1,"da'));
    });
    await phone.open();
    await expect(phone.text('No connection')).toBeVisible();
    await expect(phone.text('Coverage coming soon')).toBeHidden();

    await setAirplaneMode(phone, false);
    await expect(phone.button('Ashwood, Score 100, Strong')).toBeVisible();
  });

  test('a report whose answer is lost is stored once, with no complaint', async ({ openPhone }) => {
    await createWorld('live');
    const phone = await openDetail(openPhone);
    await phone.page.route(SUBMIT, (route) => route.fetch().then(() => route.abort()), {
      times: 1,
    });
    await phone.report(4);

    await expect(phone.text('Your report for Ashwood is in.')).toBeVisible();
    await expect(phone.text('You just reported here')).toBeHidden();
    expect(await readAll('reports')).toHaveLength(1);
  });

  test('a request that hangs is shown as queued, and a late refusal gives its reason', async ({
    openPhone,
  }) => {
    const { season } = await createWorld('live');
    const phone = await openDetail(openPhone);
    let hanging;
    await phone.page.route(SUBMIT, (route) => (hanging ? route.continue() : (hanging = route)));
    await phone.report(4);
    await expect(phone.text(WAITING)).toBeVisible();

    await writeSeason({ ...season, liveEndsAt: Date.now() });
    await hanging.abort();
    await expect(phone.text('Live reports have closed for this year. Thanks')).toBeVisible();
  });

  test("nothing of one user's is shown or sent as another", async ({ openPhone }) => {
    await createWorld('live');
    const [ann, bob] = [await createUser(), await createUser()];
    const phone = await openDetail(openPhone, { user: ann });
    await queueReport(phone);
    await phone.tap('Back', 'Account', 'Sign out', 'Sign out anyway', 'Sign in or sign up');
    await setAirplaneMode(phone, false);
    await phone.signInByForm(bob);
    await expect(phone.button('My reports')).toBeVisible();
    await expect(phone.text(WAITING)).toBeHidden();
    await phone.tap('My reports');
    await expect(phone.text('No reports yet')).toBeVisible();
    expect(await readAll('reports')).toEqual([]);

    await phone.signInAs(ann);
    await expect.poll(() => readAll('reports')).toMatchObject([{ userId: ann.uid }]);
  });

  test('a phone whose clock is an hour fast or slow can still report', async ({ openPhone }) => {
    const { season } = await createWorld('live');
    const now = Date.now();
    await writeSeason({
      ...season,
      liveStartsAt: now - 20 * MINUTE,
      liveEndsAt: now + 20 * MINUTE,
    });
    for (const error of [HOUR, -HOUR]) {
      const prepare = ({ page }) => page.clock.setSystemTime(Date.now() + error);
      const phone = await openDetail(openPhone, { prepare });
      await phone.report(3, 'Running low');
      await expect(phone.text(/Running low · \d of/)).toBeVisible();
      await expect(phone.text('Last report just now')).toBeVisible();
    }
    await expect.poll(() => readAll('reports')).toHaveLength(2);
  });

  test('an expired session opens sign-in over the form, which keeps every field', async ({
    openPhone,
  }) => {
    await createWorld('live');
    const user = await createUser();
    const phone = await openDetail(openPhone, { user });
    await phone.tap('Report now');
    await phone.fillReport(4);
    await phone.fill({ 'Note (optional)': 'Worth keeping' });

    // The emulator takes any token, so production's refusal of an expired one is put in its place.
    const json = { error: { status: 'UNAUTHENTICATED', message: 'Unauthenticated' } };
    await phone.page.route(SUBMIT, (route) => route.fulfill({ status: 401, json }), { times: 1 });
    await getAuth().updateUser(user.uid, { disabled: true });
    await phone.tap('Send report');
    await expect(phone.text('Your session has ended')).toBeVisible();

    await getAuth().updateUser(user.uid, { disabled: false });
    await phone.signInByForm(user);
    await phone.tap('Send report');
    await expect
      .poll(() => readAll('reports'))
      .toMatchObject([{ candyQuality: 4, note: 'Worth keeping' }]);
  });

  test('tiles that fail lead to Rankings once, and a retry brings the map back', async ({
    openPhone,
  }) => {
    await createWorld('live');
    const phone = await openPhone({
      faults: ['tiles'],
      prepare: ({ page }) => page.clock.install(),
    });
    const failure = phone.text("The map didn't load");
    async function waitOutTiles() {
      await expect(phone.role('region', 'Map')).toBeVisible();
      await phone.page.clock.fastForward(13_000);
      await expect(failure).toBeVisible();
    }

    await waitOutTiles();
    await expect(phone.heading('Rankings')).toBeVisible();
    await phone.tap('Retry the map');
    await waitOutTiles();
    await expect(phone.heading('Porchglow')).toBeVisible();

    await phone.page.evaluate(() => localStorage.setItem('faults', ''));
    await phone.tap('Retry the map');
    await expect.poll(phone.shapeEdges).toHaveLength(3);
    await phone.page.clock.fastForward(13_000);
    await expect(failure).toBeHidden();
  });
});
