import { range } from 'es-toolkit';
import { logger } from 'firebase-functions/logger';

import { writeAll } from '../../dev/samples/writeSamples.js';
import { createAlertTrigger } from '../../functions/alerts/alertTrigger.js';
import { MINUTE } from '../../functions/domain/time.js';
import { tickScores } from '../../functions/index.js';
import { db } from '../../functions/runtime/firestore.js';
import { answers } from '../support/fixtures.js';
import { eventOf } from '../support/handlers.js';
import { addSavers, createWorld, minutesAgo } from '../support/world.js';
import { later } from './support/later.js';

const LOW = answers(3, { supply: 'low' });
const send = jest.fn();
const trigger = createAlertTrigger({ send });
const tokensSent = () => send.mock.calls.map(([token]) => token).sort();

let world;
const scoreEvent = (change) => eventOf(`scores/${world.season.year}_ashwood`, change);
const afterReports = (...reports) => scoreEvent(() => world.addReports(...reports));

beforeEach(async () => {
  send.mockReset();
  world = await createWorld('live');
});

test('only those who saved it with alerts on hear that it is running low', async () => {
  await addSavers(['ann', 'muted', 'tokenless']);
  await addSavers(['elsewhere'], 'birchwood');
  await db.doc('savedNeighborhoods/muted_ashwood').update({ notifyLow: false });
  await writeAll('users', [{ id: 'tokenless', alertsOn: false }]);

  await trigger.run(await afterReports(answers()));
  await trigger.run(await afterReports(LOW, LOW));
  expect(send.mock.calls).toMatchObject([
    ['token-ann', { title: 'Ashwood is running low on candy', neighborhoodId: 'ashwood' }],
  ]);
});

test('everyone hears once, however often the trigger runs and whatever one bad token does', async () => {
  const uids = range(1100).map((n) => `user${n}`);
  await addSavers(uids);
  const warn = jest.spyOn(logger, 'warn').mockImplementation(() => {});
  send.mockImplementationOnce(() => {
    throw new Error('Unknown token');
  });

  const event = await afterReports(LOW);
  await Promise.all(range(3).map(() => trigger.run(event)));
  await trigger.run(event);
  expect(tokensSent()).toEqual(uids.map((uid) => `token-${uid}`).sort());
  expect(warn).toHaveBeenCalledWith(expect.any(String), { neighborhoodId: 'ashwood', failed: 1 });
});

test('a badge that comes on again alerts only after 30 minutes', async () => {
  await addSavers(['ann']);
  const lone = { ...LOW, userId: 'bob' };
  async function flicker() {
    await world.addReports(answers());
    await trigger.run(await afterReports(lone));
  }
  await trigger.run(await afterReports(lone));
  await flicker();
  expect(send).toHaveBeenCalledTimes(1);

  await db.doc('alerts/ashwood').update({ sentAt: minutesAgo(31).getTime() });
  await flicker();
  expect(send).toHaveBeenCalledTimes(2);
});

test('a badge that comes on by the clock alerts too', async () => {
  await addSavers(['ann']);
  await world.addReports(LOW, answers(3, { age: 28 }));
  await trigger.run(await scoreEvent(() => later(3 * MINUTE, tickScores.run)));
  expect(tokensSent()).toEqual(['token-ann']);
});
