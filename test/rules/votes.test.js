import { omit } from 'es-toolkit';
import { deleteDoc, doc, getDoc, serverTimestamp, setDoc } from 'firebase/firestore';

import { seasonInPhase } from '../../dev/samples/seasons.js';
import { VOTE_TAGS } from '../../functions/domain/vote.js';
import { ballot } from '../support/fixtures.js';
import { as, given, signedOut, verdict } from './support/rules.js';

const PATH = 'votes/ann_ashwood_2030';
const VOTE = ballot(4, { userId: 'ann', season: 2030, updatedAt: serverTimestamp() });
const cast = (vote, { db = as('ann'), path = PATH } = {}) => verdict(setDoc(doc(db, path), vote));

function givenPhase(phase) {
  const { votingOpensAt, liveStartsAt } = seasonInPhase(phase);
  return given({
    'seasons/2030': {
      votingOpensAt: new Date(votingOpensAt),
      liveStartsAt: new Date(liveStartsAt),
    },
    'neighborhoods/ashwood': { active: true },
    'neighborhoods/retired': { active: false },
  });
}

beforeEach(() => givenPhase('voting'));

test('a vote can be cast and changed while voting is open', async () => {
  expect(await cast(VOTE)).toBe('allowed');
  expect(await cast({ ...VOTE, decorations: 1, participation: 5, tags: VOTE_TAGS })).toBe(
    'allowed',
  );
});

test.each(['before', 'live', 'over'])('a vote is refused in the phase %s', async (phase) => {
  await givenPhase(phase);
  expect(await cast(VOTE)).toBe('refused');
});

test.each([
  ['a rating of 0', { ...VOTE, participation: 0 }],
  ['a rating of 6', { ...VOTE, decorations: 6 }],
  ['a fraction', { ...VOTE, familyFriendly: 4.5 }],
  ['a rating as text', { ...VOTE, participation: '5' }],
  ['a missing rating', omit(VOTE, ['decorations'])],
  ['an unknown tag', { ...VOTE, tags: ['count'] }],
  ['a repeated tag', { ...VOTE, tags: ['wellLit', 'wellLit'] }],
  ['tags as text', { ...VOTE, tags: 'wellLit' }],
  ['an unknown field', { ...VOTE, lat: 35.9 }],
  ["the phone's own time", { ...VOTE, updatedAt: new Date(0) }],
])('a vote with %s is refused', async (_name, vote) => {
  expect(await cast(vote)).toBe('refused');
});

test.each(['retired', 'nowhere'])('a vote for the neighborhood %s is refused', async (id) => {
  const path = `votes/ann_${id}_2030`;
  expect(await cast({ ...VOTE, neighborhoodId: id }, { path })).toBe('refused');
});

test('a second vote under another id is refused', async () => {
  expect(await cast(VOTE, { path: `${PATH}_again` })).toBe('refused');
});

test('only its owner can write a vote, and only the server deletes one', async () => {
  await cast(VOTE);
  expect(await cast(VOTE, { db: as('bob') })).toBe('refused');
  expect(await cast({ ...VOTE, userId: 'bob' }, { db: as('bob') })).toBe('refused');
  expect(await cast(VOTE, { db: signedOut() })).toBe('refused');
  expect(await verdict(deleteDoc(doc(as('ann'), PATH)))).toBe('refused');
});

test('only the voter can learn that they have not voted', async () => {
  expect(await verdict(getDoc(doc(as('ann'), PATH)))).toBe('allowed');
  expect(await verdict(getDoc(doc(as('bob'), PATH)))).toBe('refused');
});

test.each(['suspendedAt', 'deletedAt'])('a user with %s cannot vote', async (field) => {
  await given({ 'users/ann': { [field]: new Date() } });
  expect(await cast(VOTE)).toBe('refused');
});
