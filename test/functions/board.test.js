import { range } from 'es-toolkit';

import { seasonInPhase } from '../../dev/samples/seasons.js';
import { writeNeighborhoods, writeSeason } from '../../dev/samples/writeSamples.js';
import { publishAtlas } from '../../functions/atlas/atlas.js';
import { unpackAtlasEntry } from '../../functions/domain/atlasEntry.js';
import { unpackRow } from '../../functions/domain/boardRow.js';
import { defaultSeason } from '../../functions/domain/season.js';
import { inKnoxville, MINUTE } from '../../functions/domain/time.js';
import {
  republishOnNeighborhood,
  republishOnSeason,
  rescoreOnVote,
  tickScores,
} from '../../functions/index.js';
import { db } from '../../functions/runtime/firestore.js';
import { answers, ASHWOOD, ballot } from '../support/fixtures.js';
import { eventOf } from '../support/handlers.js';
import { createWorld, read, readAll } from '../support/world.js';
import { later } from './support/later.js';

async function firstRow() {
  const { rows, season } = await read('boards/current');
  return unpackRow(rows.split(';')[0], season);
}

async function atlasEntries() {
  return (await readAll('atlas')).flatMap(({ entries }) =>
    JSON.parse(entries).map(unpackAtlasEntry),
  );
}

test('the first tick on an empty database creates the season and the board', async () => {
  await tickScores.run();
  const season = defaultSeason(inKnoxville(Date.now()).year);
  expect(await read(`seasons/${season.year}`)).toEqual(season);
  expect(await read('boards/current')).toMatchObject({ season, rows: '' });
});

test('the board follows a write at once, and a second write by the next tick', async () => {
  const { season } = await createWorld('voting');
  async function vote(userId, rating) {
    const fields = ballot(rating, { userId, season: season.year });
    await rescoreOnVote.run(await eventOf(`votes/${userId}`, (ref) => ref.set(fields)));
  }

  await vote('ann', 5);
  expect(await firstRow()).toMatchObject({ score: 100, voteCount: 1 });
  await vote('bob', 1);
  expect(await firstRow()).toMatchObject({ score: 100, voteCount: 1 });
  await tickScores.run();
  expect(await firstRow()).toMatchObject({ score: 50, voteCount: 2 });
});

test('a tick with nothing new costs the phones nothing', async () => {
  await (await createWorld('live')).addVotes(ballot(4));
  const before = await read('boards/current');
  await tickScores.run();
  expect(await read('boards/current')).toEqual(before);
});

test('the tick ages scores and badges, and falls back to votes when the night ends', async () => {
  const world = await createWorld('live');
  await world.addVotes(ballot(5));
  await world.addReports(answers(1, { supply: 'low' }));
  expect(await firstRow()).toMatchObject({ score: 67, lowBasis: { low: 1, of: 1 } });

  await later(45 * MINUTE, tickScores.run);
  expect(await firstRow()).toMatchObject({ runningLow: false });
  expect(await world.score()).toMatchObject({ score: expect.closeTo(84.5, 0), runningLow: false });

  await later(world.season.liveEndsAt - Date.now() + 300 * MINUTE, tickScores.run);
  expect((await world.score()).score).toBe(100);
});

test('a changed season reaches the board', async () => {
  await createWorld('voting');
  const season = seasonInPhase('live');
  await writeSeason(season);
  await republishOnSeason.run();
  expect((await read('boards/current')).season).toEqual(season);
});

test('the atlas and the board follow a neighborhood that leaves the map', async () => {
  await (await createWorld('voting')).addVotes(ballot(5, { neighborhoodId: 'birchwood' }));
  expect((await atlasEntries())[0]).toMatchObject(ASHWOOD);

  await republishOnNeighborhood.run(
    await eventOf('neighborhoods/ashwood', (ref) => ref.update({ active: false })),
  );
  expect((await atlasEntries()).map(({ name }) => name)).toEqual(['Birchwood', 'Cedar Hill']);
  expect((await read('boards/current')).atlasVersion).toBe((await read('atlas/0')).version);
  expect((await firstRow()).score).toBe(100);
});

test('a large atlas is split into parts, which go again when it shrinks', async () => {
  const ring = range(500).map((n) => [-84 + (n % 2) * 0.3, 35.8 + n * 0.0005]);
  const polygon = {
    type: 'Polygon',
    coordinates: [[...ring, [-84.4, 36.1], [-84.4, 35.8], ring[0]]],
  };
  const [first] = await writeNeighborhoods([{ name: 'Comb', polygon }]);
  const comb = (await db.doc(`neighborhoods/${first}`).get()).data();
  await Promise.all(range(200).map((n) => db.doc(`neighborhoods/${n}`).set(comb)));
  await publishAtlas();
  expect(await readAll('atlas')).toHaveLength(2);
  expect(await atlasEntries()).toHaveLength(201);

  await db.recursiveDelete(db.collection('neighborhoods'));
  await publishAtlas();
  expect(await readAll('atlas')).toEqual([expect.objectContaining({ entries: '[]' })]);
});
