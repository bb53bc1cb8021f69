import {
  deleteDoc,
  deleteField,
  doc,
  getDoc,
  serverTimestamp,
  setDoc,
  updateDoc,
} from 'firebase/firestore';

import { as, given, signedOut, verdict } from './support/rules.js';

const PROFILE = { isAdultConfirmed: true, createdAt: serverTimestamp() };
const ann = (db = as('ann')) => doc(db, 'users/ann');

test('the owner creates, reads and changes their profile, and nobody else does', async () => {
  expect(await verdict(setDoc(ann(as('bob')), PROFILE))).toBe('refused');
  expect(await verdict(setDoc(ann(), PROFILE))).toBe('allowed');
  expect(await verdict(getDoc(ann()))).toBe('allowed');
  expect(
    await verdict(updateDoc(ann(), { displayName: 'Ann', alertsOn: true, pushToken: 'abc' })),
  ).toBe('allowed');
  for (const db of [as('bob'), signedOut()]) {
    expect(await verdict(getDoc(ann(db)))).toBe('refused');
    expect(await verdict(updateDoc(ann(db), { displayName: 'Bob' }))).toBe('refused');
  }
});

test.each([
  { role: 'moderator' },
  { deletedAt: new Date() },
  { suspendedAt: null },
  { isAdultConfirmed: false },
  { createdAt: new Date(0) },
  { displayName: 'a'.repeat(61) },
  { childName: 'Tim' },
  { alertsOn: 'yes' },
  { pushToken: 7 },
  { termsAcceptedAt: new Date(0) },
])('a profile cannot be given %j', async (fields) => {
  expect(await verdict(setDoc(ann(), { ...PROFILE, ...fields }))).toBe('refused');
  await setDoc(ann(), PROFILE);
  expect(await verdict(updateDoc(ann(), fields))).toBe('refused');
});

test('a profile that the server began with a role can be completed', async () => {
  await given({ 'users/ann': { role: 'moderator' } });
  expect(await verdict(setDoc(ann(), PROFILE, { merge: true }))).toBe('allowed');
});

test.each(['suspendedAt', 'deletedAt'])('the owner cannot get rid of %s', async (field) => {
  await given({ 'users/ann': { ...PROFILE, [field]: new Date() } });
  expect(await verdict(updateDoc(ann(), { [field]: deleteField() }))).toBe('refused');
  expect(await verdict(setDoc(ann(), PROFILE))).toBe('refused');
  expect(await verdict(deleteDoc(ann()))).toBe('refused');
});

test('a suspended user can give up their push token, and do nothing else', async () => {
  await given({ 'users/ann': { ...PROFILE, pushToken: 'abc', suspendedAt: new Date() } });
  expect(await verdict(updateDoc(ann(), { pushToken: 'new' }))).toBe('refused');
  expect(await verdict(updateDoc(ann(), { pushToken: deleteField() }))).toBe('allowed');
  expect(await verdict(updateDoc(ann(), { displayName: 'Ann' }))).toBe('refused');
});
