import { defaultSeason } from '../../functions/domain/season.js';
import { HOUR } from '../../functions/domain/time.js';
import { answers, ballot, newEvent } from '../support/fixtures.js';
import { addListings, createUser, createWorld, readAll } from '../support/world.js';
import { setAirplaneMode } from './support/network.js';
import { expect, test } from './support/test.js';

async function restartOffline(phone, savedKey) {
  await expect.poll(phone.stored).toMatch(savedKey);
  await setAirplaneMode(phone, true);
  await phone.open();
}

test.describe('a parent who is planning', { tag: '@planning' }, () => {
  test('searches, saves three, orders them and shares the plan', async ({ openPhone }) => {
    const tagged = ballot(5, { neighborhoodId: 'birchwood', tags: ['sidewalks'] });
    await (
      await createWorld('voting')
    ).addVotes(tagged, tagged, ballot(3, { tags: ['sidewalks'] }));
    const phone = await openPhone({ user: await createUser() });
    await expect(phone.button(/Best in view by votes Birchwood.*2 votes/)).toBeVisible();
    await phone.tap('Search');
    const searches = { ASH: /Ashwood/, brichwood: /Birchwood/, 'ceder h': /Cedar Hill/ };
    for (const [typed, match] of Object.entries(searches)) {
      await phone.fill({ 'Neighborhood name': typed });
      await expect(phone.button(/confidence/i)).toHaveText([match]);
      await phone.tap(match, 'Save to Our night', 'Back');
    }
    await expect.poll(() => readAll('savedNeighborhoods')).toHaveLength(3);

    await restartOffline(phone, /(notifyLow.*){3}/);
    await phone.tab('Rankings');
    await phone.role('checkbox', 'Sidewalks').click();
    await phone.tap(/confidence/i);
    await expect(phone.heading('Birchwood')).toBeVisible();
    await phone.tap('Back', 'Account', /^Our night/, 'Move Birchwood earlier', 'Share the plan');
    await expect(phone.page.getByRole('dialog')).toContainText(
      /1\. Birchwood: Score 100, Strong.*maps\/@35\.981.*porchglow:\/\/neighborhood\/birchwood.*2\. Ashwood.*3\. Cedar Hill: No data.*As of /s,
    );
  });

  test("before the next season is led to last Halloween's best", async ({ openPhone }) => {
    const world = await createWorld('before');
    const { year, liveStartsAt } = defaultSeason(world.season.year - 1);
    const thatNight = { season: year, createdAt: new Date(liveStartsAt + 4 * HOUR) };
    await world.addReports(
      answers(5, { ...thatNight, neighborhoodId: 'birchwood', supply: 'low' }),
      answers(2, thatNight),
    );

    const phone = await openPhone();
    await restartOffline(phone, 'firstLowAt');
    await phone.tap(
      new RegExp(`Best of Halloween ${year} Birchwood.*Voting opens`),
      /^Birchwood Rated 100/,
    );
    await expect(phone.role('img', 'No data')).toBeVisible();
    await expect(phone.text(`Halloween ${year}`)).toBeVisible();
    await expect(phone.text('First ran low at 7 pm')).toBeVisible();
  });

  test('reports in seven taps with no scrolling, and is told of the wait before the next', async ({
    openPhone,
  }) => {
    await createWorld('live');
    // The height of a 390 × 844 phone, less what its status bar and home bar add to the frame.
    const phone = await openPhone({
      user: await createUser(),
      viewport: { width: 390, height: 844 - 47 - 18 },
    });
    await expect(phone.text('Nothing to recommend here')).toBeVisible();
    const events = await phone.page.evaluateHandle(() => {
      const seen = [];
      ['pointerup', 'scroll'].forEach((type) =>
        addEventListener(type, () => seen.push(type), true),
      );
      return seen;
    });

    await phone.tap('Report');
    await expect(phone.button(/Ashwood, change neighborhood/)).toBeVisible();
    await expect(phone.field('Note (optional)')).toBeInViewport({ ratio: 1 });
    await phone.fillReport(4);
    await phone.tap('Send report');
    await expect(phone.role('img', 'Score 75, Strong')).toBeVisible();
    expect(await events.jsonValue()).toEqual(Array(7).fill('pointerup'));

    await phone.tap('Report now');
    await expect(phone.text('You just reported here')).toBeVisible();
    await phone.tap(/Ashwood, change neighborhood/, /Birchwood/);
    await expect(phone.button(/Birchwood, change neighborhood/)).toBeVisible();
    await expect(phone.text('You just reported here')).toBeHidden();
  });

  test('follows a link through a first onboarding, and is told kindly of a dead one', async ({
    openPhone,
  }) => {
    const event = newEvent();
    await addListings({ events: [event] });
    const phone = await openPhone({ isNew: true, path: `/event/${event.id}` });
    await phone.tap(/18 or older/, 'Not now');
    await expect(phone.text('Bring a wagon.')).toBeVisible();

    await phone.open('/neighborhood/no%2Fsuch');
    await expect(phone.text("We can't find that neighborhood")).toBeVisible();
    await phone.tap('Look around');
    await expect(phone.role('region', 'Map')).toBeVisible();
  });
});
