import { getAuth } from 'firebase-admin/auth';
import { WriteBatch } from 'firebase-admin/firestore';
import { logger } from 'firebase-functions/logger';

import { HOUR } from '../../functions/domain/time.js';
import * as server from '../../functions/index.js';
import { db } from '../../functions/runtime/firestore.js';
import { answers, ballot, newEvent, newReport } from '../support/fixtures.js';
import { call, eventOf } from '../support/handlers.js';
import { createUser, createWorld, read, readAll } from '../support/world.js';
import { later } from './support/later.js';
import { refusalOf } from './support/refusals.js';

const NOTE = 'Our own words';

let leaver;
let world;

async function wholeDatabase(...except) {
  const names = (await db.listCollections()).map(({ id }) => id);
  return JSON.stringify(await Promise.all(names.filter((id) => !except.includes(id)).map(readAll)));
}

/**
 * Leaves a trace of `leaver` in every place where the product can. They end as the last moderator.
 */
beforeEach(async () => {
  const founder = await createUser('moderator');
  [leaver, world] = await Promise.all([createUser('moderator'), createWorld('live')]);
  const userId = leaver.uid;
  const [report, published] = [newReport(1, { note: NOTE }), newEvent()];

  await world.addVotes(ballot(1, { userId }), ballot(5));
  const [theirs] = await world.addReports(answers(5));
  await server.rescoreOnReport.run(
    await eventOf(`reports/${report.id}`, () => call(server.submitReport, leaver, report)),
  );
  await call(server.flagReport, leaver, { id: theirs, reason: 'false' });
  await call(server.flagReport, founder, { id: report.id, reason: 'false' });
  await call(server.suggestEvent, leaver, newEvent({ description: NOTE }));
  await call(server.suggestEvent, leaver, published);
  await call(server.saveEvent, leaver, { ...published, sponsored: false });
  await call(server.setModerator, founder, { email: leaver.email, isOn: true });
  await call(server.setModerator, leaver, { email: founder.email, isOn: false });
  await db.doc(`savedNeighborhoods/${userId}_ashwood`).set({ userId });
  await db.doc(`users/${userId}`).update({ pushToken: 'token' });
});

async function expectNoTrace(...except) {
  expect(await wholeDatabase(...except)).not.toMatch(new RegExp(`${leaver.uid}|${NOTE}`));
  expect(await world.score()).toMatchObject({ score: 100, voteCount: 1, liveReportCount: 1 });
  expect([await readAll('events'), await readAll('flags')]).toMatchObject([
    [{ verified: true }],
    [],
  ]);
  await expect(getAuth().getUser(leaver.uid)).rejects.toMatchObject({
    code: 'auth/user-not-found',
  });
}

test('everything goes at once, and the marker once no token can be left', async () => {
  await db.doc(`users/${leaver.uid}`).update({ suspendedAt: new Date() });
  await call(server.deleteAccount, leaver);
  await expectNoTrace('users');

  await later(HOUR, server.finishDeletions.run);
  expect(await read(`users/${leaver.uid}`)).toEqual({ deletedAt: expect.any(Number) });
  expect((await refusalOf(call(server.submitReport, leaver, newReport()))).reason).toBe(
    'account-deleted',
  );

  await later(3 * HOUR, server.finishDeletions.run);
  await expectNoTrace();
});

test.each([1, 5, 11])(
  'the job finishes a deletion that was cut off after %i writes',
  async (writes) => {
    const { commit } = WriteBatch.prototype;
    const spy = jest
      .spyOn(WriteBatch.prototype, 'commit')
      .mockImplementation(function commitOrFail() {
        return spy.mock.calls.length > writes
          ? Promise.reject(new Error('Cut off'))
          : commit.call(this);
      });
    const logError = jest.spyOn(logger, 'error').mockImplementationOnce(() => {});
    await call(server.deleteAccount, leaver);
    expect(logError).toHaveBeenCalled();
    await Promise.allSettled(spy.mock.results.map(({ value }) => value));
    spy.mockRestore();
    expect(await wholeDatabase('users')).toContain(leaver.uid);

    await later(3 * HOUR, server.finishDeletions.run);
    await expectNoTrace();
  },
);

test('an old sign-in is not enough to delete an account', async () => {
  const auth = { uid: leaver.uid, token: { auth_time: (Date.now() - HOUR) / 1000 } };
  expect((await refusalOf(server.deleteAccount.run({ auth }))).reason).toBe('stale-sign-in');
});
