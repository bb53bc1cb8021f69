import { DAY, HOUR } from '../../functions/domain/time.js';
import { deleteAccount, setReportHidden, tickScores } from '../../functions/index.js';
import { answers } from '../support/fixtures.js';
import { call } from '../support/handlers.js';
import { createUser, createWorld, read } from '../support/world.js';
import { later } from './support/later.js';

async function publishedRecaps() {
  const [{ entries, version }, board] = await Promise.all(['recaps/0', 'boards/current'].map(read));
  expect(board.recapsVersion).toBe(version);
  return JSON.parse(entries);
}

test('a recap appears when the night ends, and is still there in the next year', async () => {
  const world = await createWorld('live');
  const { year, liveEndsAt } = world.season;
  await world.addReports(answers(5), answers(3));
  expect(await publishedRecaps()).toEqual([]);

  for (const moment of [liveEndsAt + HOUR, Date.UTC(year + 1) + 60 * DAY]) {
    await later(moment - Date.now(), tickScores.run);
    expect(await publishedRecaps()).toMatchObject([{ id: 'ashwood', year, score: 75, count: 2 }]);
  }
});

test("last year's recap follows hidden reports and deleted accounts", async () => {
  const [world, user, moderator] = await Promise.all([
    createWorld('voting'),
    createUser(),
    createUser('moderator'),
  ]);
  const lastYear = { season: world.season.year - 1, age: 600_000 };
  const [id] = await world.addReports(
    answers(1, lastYear),
    answers(5, { ...lastYear, userId: user.uid }),
  );

  await call(setReportHidden, moderator, { id, isOn: true });
  expect(await publishedRecaps()).toMatchObject([{ score: 100, count: 1 }]);
  await call(deleteAccount, user);
  expect(await publishedRecaps()).toEqual([]);
});
