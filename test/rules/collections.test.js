import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  where,
} from 'firebase/firestore';

import { as, given, signedOut, verdict } from './support/rules.js';

const PUBLIC = ['atlas', 'boards', 'listings', 'recaps', 'neighborhoods', 'scores', 'seasons'];
const READ_BY_OWNER = ['reports', 'ledgers', 'suggestions'];
const WRITTEN_BY_OWNER = ['votes', 'savedNeighborhoods'];
const PRIVATE = ['alerts', 'flags', 'moderationLog', 'internal', 'tallies'];

const moderator = () => as('mod', { role: 'moderator' });
const givenOneIn = (name) =>
  given({ [`${name}/one`]: { userId: 'ann' }, 'users/mod': { role: 'moderator' } });

test.each(PUBLIC)('anyone reads %s', async (name) => {
  await givenOneIn(name);
  expect(await verdict(getDoc(doc(signedOut(), name, 'one')))).toBe('allowed');
  expect(await verdict(getDocs(collection(signedOut(), name)))).toBe('allowed');
});

test.each([...READ_BY_OWNER, ...WRITTEN_BY_OWNER])('only the owner reads %s', async (name) => {
  await givenOneIn(name);
  const anns = (db) => getDocs(query(collection(db, name), where('userId', '==', 'ann')));
  expect(await verdict(anns(as('ann')))).toBe('allowed');
  expect(await verdict(getDocs(collection(as('ann'), name)))).toBe('refused');
  for (const db of [as('bob'), moderator(), signedOut()]) {
    expect(await verdict(anns(db))).toBe('refused');
    expect(await verdict(getDoc(doc(db, name, 'one')))).toBe('refused');
  }
});

test.each([...PRIVATE, 'users'])('nobody reads through %s', async (name) => {
  await givenOneIn(name);
  for (const db of [as('ann'), moderator(), signedOut()]) {
    expect(await verdict(getDoc(doc(db, name, 'one')))).toBe('refused');
    expect(await verdict(getDocs(collection(db, name)))).toBe('refused');
  }
});

test.each([...PUBLIC, ...READ_BY_OWNER, ...PRIVATE, 'events', 'sponsors'])(
  'only the server writes %s',
  async (name) => {
    await givenOneIn(name);
    for (const db of [as('ann'), moderator(), signedOut()]) {
      expect(await verdict(setDoc(doc(db, name, 'two'), { userId: 'ann' }))).toBe('refused');
      expect(await verdict(setDoc(doc(db, name, 'one'), { userId: 'ann' }))).toBe('refused');
      expect(await verdict(deleteDoc(doc(db, name, 'one')))).toBe('refused');
    }
  },
);
