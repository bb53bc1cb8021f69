import { seasonInPhase } from '../../dev/samples/seasons.js';
import { DAY } from '../../functions/domain/time.js';
import {
  deleteNeighborhood,
  moderatorOverview,
  saveNeighborhoods,
  saveSeason,
  setNeighborhoodActive,
} from '../../functions/index.js';
import { ballot, square } from '../support/fixtures.js';
import { call } from '../support/handlers.js';
import { createUser, createWorld, read, readAll } from '../support/world.js';
import { refusalOf } from './support/refusals.js';

let moderator;
let world;
const save = (neighborhoods, options) =>
  call(saveNeighborhoods, moderator, { neighborhoods, ...options });
const DOGWOOD = { name: 'Dogwood', polygon: square(0.1) };

beforeEach(async () => {
  [moderator, world] = await Promise.all([createUser('moderator'), createWorld('voting')]);
});

test('importing again, even at the same moment, makes no duplicates', async () => {
  await Promise.all([save([DOGWOOD]), save([DOGWOOD]), save([DOGWOOD])]);
  expect(await call(moderatorOverview, moderator)).toMatchObject({
    neighborhoods: 4,
    moderators: 1,
  });
});

test('an update keeps the id, the votes and whether it is on the map', async () => {
  await world.addVotes(ballot(5));
  await call(setNeighborhoodActive, moderator, { id: 'ashwood', isOn: false });
  const { createdAt } = await read('neighborhoods/ashwood');
  await save([{ name: ' ASHWOOD ', polygon: square(0, 0.01) }]);

  expect(await read('neighborhoods/ashwood')).toMatchObject({
    name: 'ASHWOOD',
    centroid: { lat: expect.closeTo(35.97) },
    active: false,
    createdAt,
  });
  expect((await world.score()).voteCount).toBe(1);
});

test('a batch with one bad neighborhood stores none, and says which and why', async () => {
  const cases = [
    [{ name: 'dogwood!', polygon: square(0.05) }, "There's already a neighborhood named dogwood!."],
    [
      { id: 'ashwood', name: 'Birchwood', polygon: square() },
      'already a neighborhood named Birchwood',
    ],
    [{ name: 'Ashwood', polygon: square(0, 0.1) }, 'already a neighborhood named Ashwood'],
    [{ name: 'One House', polygon: square(0, 0, 0.0002) }, /^One House: .*house/],
    [
      { name: 'Nashville', polygon: square(-2.8) },
      'Nashville: This outline is outside Knox County.',
    ],
    [{ name: 'Dot', polygon: { type: 'Point', coordinates: [-84, 36] } }, /^Dot: /],
    [{ name: '  ', polygon: square() }, 'Please give it a name.'],
  ];
  for (const [neighborhood, message] of cases) {
    expect((await refusalOf(save([DOGWOOD, neighborhood]))).message).toMatch(message);
  }
  expect(await readAll('neighborhoods')).toHaveLength(3);
});

test('an outline outside the county is stored once it is confirmed', async () => {
  await save([{ name: 'Maryville', polygon: square(0, -0.2) }], { allowsOutsideCounty: true });
  expect(await readAll('neighborhoods')).toHaveLength(4);
});

test('only a neighborhood with no votes or reports can be deleted', async () => {
  await world.addVotes(ballot());
  expect((await refusalOf(call(deleteNeighborhood, moderator, { id: 'ashwood' }))).reason).toBe(
    'in-use',
  );
  await call(deleteNeighborhood, moderator, { id: 'birchwood' });
  expect((await readAll('neighborhoods')).map(({ id }) => id)).toEqual(['ashwood', 'cedar-hill']);
});

test("a season's times are saved only in order", async () => {
  const season = seasonInPhase('live');
  const messageFor = async (change) =>
    (await refusalOf(call(saveSeason, moderator, { ...season, ...change }))).message;
  expect(await messageFor({ votingOpensAt: season.liveStartsAt })).toMatch('after voting opens');
  expect(await messageFor({ liveEndsAt: season.liveStartsAt })).toMatch('end after they start');
  expect(await messageFor({ liveEndsAt: season.liveEndsAt + DAY })).toMatch('24 hours at most');

  await call(saveSeason, moderator, season);
  expect(await read(`seasons/${season.year}`)).toEqual(season);
});
