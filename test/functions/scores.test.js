import { range } from 'es-toolkit';
import { WriteBatch } from 'firebase-admin/firestore';

import { rescoreOnReport, rescoreOnVote, submitReport, tickScores } from '../../functions/index.js';
import { db } from '../../functions/runtime/firestore.js';
import { refreshScore } from '../../functions/scores/refreshScore.js';
import { answers, ballot, BIRCHWOOD, newReport } from '../support/fixtures.js';
import { call, eventOf } from '../support/handlers.js';
import { plainStanding } from '../support/plainFormula.js';
import { createUser, createWorld, minutesAgo, readAll } from '../support/world.js';

let world;
const latestOf = async (id) => JSON.parse((await world.score(id)).latestReports);

beforeEach(async () => {
  world = await createWorld('live');
});

async function expectThePlainScore() {
  const [votes, reports] = await Promise.all([readAll('votes'), readAll('reports')]);
  const stored = await world.score();
  const plain = plainStanding(votes, reports, stored.updatedAt, true);
  expect(stored).toMatchObject({
    ...plain,
    score: expect.closeTo(plain.score, 1),
    voteCount: votes.length,
    liveReportCount: reports.filter(({ hidden }) => !hidden).length,
  });
}

test('handlers run twice, at once and out of order end on the right score', async () => {
  await world.addVotes(ballot(2));
  const runs = [];
  async function change(handler, path, write) {
    const event = await eventOf(path, write);
    runs.push(() => handler.run(event));
  }
  const owner = (n) => ({ userId: `${n}user`, season: world.season.year });

  for (const n of range(6)) {
    const report = answers((n % 5) + 1, {
      ...owner(n),
      createdAt: minutesAgo(n / 3),
      hidden: false,
    });
    await change(rescoreOnReport, `reports/${n}`, (ref) => ref.set(report));
  }
  await change(rescoreOnVote, 'votes/a', (ref) => ref.set(ballot(1, owner(1))));
  await change(rescoreOnVote, 'votes/a', (ref) => ref.set(ballot(5, owner(1))));
  await change(rescoreOnVote, 'votes/b', (ref) => ref.set(ballot(1, owner(2))));
  await change(rescoreOnVote, 'votes/b', (ref) => ref.delete());
  await change(rescoreOnReport, 'reports/0', (ref) => ref.update({ hidden: true }));
  await change(rescoreOnReport, 'reports/1', (ref) => ref.delete());
  await change(rescoreOnReport, 'reports/4', (ref) => ref.update({ createdAt: minutesAgo(90) }));

  await Promise.all(runs.toReversed().map((run) => run()));
  await expectThePlainScore();
  await Promise.all(runs.slice(0, 7).map((run) => run()));
  await expectThePlainScore();
});

test('detail holds the 20 latest reports, and an older one moves up when one goes', async () => {
  const ids = await world.addReports(
    ...range(23).map((n) => answers(3, { age: n * 2, note: `#${n}` })),
  );
  expect((await latestOf()).map(({ id }) => id)).toEqual(ids.slice(0, 20));

  await rescoreOnReport.run(await eventOf(`reports/${ids[3]}`, (ref) => ref.delete()));
  const latest = await latestOf();
  expect(latest.map(({ id }) => id)).toEqual(ids.toSpliced(3, 1).slice(0, 20));
  expect(latest.at(-1).note).toBe('#20');
});

test('a score is rebuilt from votes and reports alone', async () => {
  await world.addVotes(ballot(5), ballot(3));
  await world.addReports(answers(1, { supply: 'low' }), answers(4, { age: 50 }));
  await Promise.all(['scores', 'tallies'].map((name) => db.recursiveDelete(db.collection(name))));
  await refreshScore({ season: world.season.year, neighborhoodId: 'ashwood' });
  await expectThePlainScore();
});

test('a score goes back to null when its last evidence goes', async () => {
  const [id] = await world.addReports(answers(5));
  await rescoreOnReport.run(await eventOf(`reports/${id}`, (ref) => ref.delete()));
  expect(await world.score()).toMatchObject({
    score: null,
    confidence: 'none',
    lastReportAt: null,
  });
});

test('no public document holds a uid, and a reporter has another alias in each place', async () => {
  const user = await createUser();
  await world.addVotes(ballot(5, { userId: user.uid }));
  for (const report of [newReport(), newReport(3, { neighborhoodId: BIRCHWOOD.id })]) {
    await rescoreOnReport.run(
      await eventOf(`reports/${report.id}`, () => call(submitReport, user, report)),
    );
  }

  const everything = await Promise.all(
    ['atlas', 'boards', 'neighborhoods', 'recaps', 'scores', 'seasons'].map(readAll),
  );
  expect(JSON.stringify(everything)).not.toContain(user.uid);
  const [[here], [there]] = [await latestOf(), await latestOf(BIRCHWOOD.id)];
  expect(here.reporter).not.toBe(there.reporter);
});

test('in a flood, new reports are shown in batches, but a badge or a removal never waits', async () => {
  const [first] = await world.addReports(...range(50).map(() => answers(3)));
  const shownCount = async () => (await world.score()).liveReportCount;
  async function add(id, supply = 'plenty') {
    const report = answers(3, {
      userId: id,
      season: world.season.year,
      createdAt: new Date(),
      supply,
    });
    await rescoreOnReport.run(await eventOf(`reports/${id}`, (ref) => ref.set(report)));
  }

  await add('a');
  expect(await shownCount()).toBe(50);
  await tickScores.run();
  expect(await shownCount()).toBe(51);

  await add('b', 'low');
  await add('c', 'low');
  expect(await shownCount()).toBe(53);
  await rescoreOnReport.run(await eventOf(`reports/${first}`, (ref) => ref.delete()));
  await expectThePlainScore();
});

test('an instance that read first and writes last cannot bring back an old score', async () => {
  const [id] = await world.addReports(answers(5));
  const subject = { season: world.season.year, neighborhoodId: 'ashwood' };
  const { commit } = WriteBatch.prototype;
  jest.spyOn(WriteBatch.prototype, 'commit').mockImplementationOnce(async function overtaken() {
    await db.doc(`reports/${id}`).update({ hidden: true });
    await refreshScore(subject);
    return commit.call(this);
  });

  await refreshScore(subject);
  expect((await world.score()).score).toBeNull();
});
