import { range } from 'es-toolkit';

import {
  flagReport,
  listModerators,
  listReports,
  listSuspensions,
  setAuthorSuspended,
  setReportHidden,
  submitReport,
} from '../../functions/index.js';
import { storeReport } from '../../functions/reports/storeReport.js';
import { answers, ballot, BIRCHWOOD, newReport } from '../support/fixtures.js';
import { call } from '../support/handlers.js';
import { createUser, createWorld, read, readAll } from '../support/world.js';
import { refusalOf } from './support/refusals.js';

let moderator;
let user;
let world;
const feed = (input) => call(listReports, moderator, input);

beforeEach(async () => {
  [moderator, user, world] = await Promise.all([
    createUser('moderator'),
    createUser(),
    createWorld('live'),
  ]);
});

test('a hidden report leaves detail and the board at once, and can come back', async () => {
  const [id] = await world.addReports(answers(1, { supply: 'low', note: 'Boo' }));
  await call(setReportHidden, moderator, { id, isOn: true });
  expect(await world.score()).toMatchObject({
    score: null,
    runningLow: false,
    latestReports: '[]',
  });
  expect((await read('boards/current')).rows).toBe(';;');
  expect(await readAll('moderationLog')).toMatchObject([
    { action: 'hide report', moderatorId: moderator.uid, subjectIds: [id] },
  ]);

  await call(setReportHidden, moderator, { id, isOn: false });
  expect(await world.score()).toMatchObject({ score: 0, runningLow: true });
});

test('the feed pages through every report, flagged ones first, and shows no authors', async () => {
  const ids = await world.addReports(
    ...range(45).map((age) => answers(3, { age, userId: user.uid })),
  );
  const first = await feed();
  const second = await feed({ until: first.next });
  expect([...first.reports, ...second.reports].map(({ id }) => id)).toEqual(ids);

  await Promise.all(range(2).map(() => call(flagReport, user, { id: ids[44], reason: 'rude' })));
  const flagged = await feed();
  expect(flagged.reports[0]).toMatchObject({ id: ids[44], flags: { rude: 1 } });
  expect(JSON.stringify(flagged)).not.toContain(user.uid);

  await call(setReportHidden, moderator, { id: ids[44], isOn: false });
  expect(await feed()).toEqual(first);
});

test('a suspended account cannot write and counts nowhere, until it is restored', async () => {
  await world.addVotes(ballot(1, { userId: user.uid }), ballot(5));
  const { id } = await call(submitReport, user, newReport(1));
  const another = () => newReport(3, { neighborhoodId: BIRCHWOOD.id });

  await call(setAuthorSuspended, moderator, { id, isOn: true });
  expect(await world.score()).toMatchObject({ score: 100, voteCount: 1, liveReportCount: 0 });
  expect((await refusalOf(call(submitReport, user, another()))).reason).toBe('suspended');
  // A report that was admitted just before the suspension is stopped too.
  await expect(storeReport(another(), user)).rejects.toMatchObject({ reason: 'suspended' });
  expect((await feed()).reports).toEqual([]);
  expect(await call(listSuspensions, moderator)).toMatchObject([{ id }]);

  await call(setAuthorSuspended, moderator, { id, isOn: false });
  expect(await world.score()).toMatchObject({ voteCount: 2, liveReportCount: 1 });
  await call(submitReport, user, another());
  expect(await call(listSuspensions, moderator)).toEqual([]);
});

test('suspending a moderator stops them without showing who it was', async () => {
  const author = await createUser('moderator');
  const { id } = await call(submitReport, author, newReport());
  const suspend = (caller) => call(setAuthorSuspended, caller, { id, isOn: true });
  expect((await refusalOf(suspend(author))).reason).toBe('own-report');

  await suspend(moderator);
  expect(await call(listModerators, moderator)).toContain(author.email);
  expect((await refusalOf(call(listReports, author))).reason).toBe('suspended');
});
