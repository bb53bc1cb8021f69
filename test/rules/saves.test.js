import { deleteDoc, doc, setDoc } from 'firebase/firestore';

import { as, given, signedOut, verdict } from './support/rules.js';

const SAVE = { userId: 'ann', neighborhoodId: 'ashwood', notifyLow: true };
const ref = (db = as('ann'), id = 'ann_ashwood') => doc(db, 'savedNeighborhoods', id);

beforeEach(() => given({ 'neighborhoods/ashwood': { active: true } }));

test('the owner saves and unsaves, and a repeated unsave is harmless', async () => {
  expect(await verdict(setDoc(ref(), SAVE))).toBe('allowed');
  expect(await verdict(deleteDoc(ref()))).toBe('allowed');
  expect(await verdict(deleteDoc(ref()))).toBe('allowed');
});

test('nobody else writes a save, or learns whether it exists', async () => {
  expect(await verdict(deleteDoc(ref(as('bob'))))).toBe('refused');
  await setDoc(ref(), SAVE);
  for (const db of [as('bob'), signedOut()]) {
    expect(await verdict(setDoc(ref(db), SAVE))).toBe('refused');
    expect(await verdict(setDoc(ref(db), { ...SAVE, userId: 'bob' }))).toBe('refused');
    expect(await verdict(deleteDoc(ref(db)))).toBe('refused');
  }
});

test('a save with a wrong field, id or neighborhood is refused', async () => {
  const elsewhere = ref(as('ann'), 'ann_nowhere');
  expect(await verdict(setDoc(ref(), { ...SAVE, order: 1 }))).toBe('refused');
  expect(await verdict(setDoc(ref(), { ...SAVE, notifyLow: 'yes' }))).toBe('refused');
  expect(await verdict(setDoc(elsewhere, SAVE))).toBe('refused');
  expect(await verdict(setDoc(elsewhere, { ...SAVE, neighborhoodId: 'nowhere' }))).toBe('refused');
});

test.each(['suspendedAt', 'deletedAt'])('a user with %s cannot save', async (field) => {
  await given({ 'users/ann': { [field]: new Date() } });
  expect(await verdict(setDoc(ref(), SAVE))).toBe('refused');
});
