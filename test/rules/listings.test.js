import { collection, doc, getDoc, getDocs, updateDoc } from 'firebase/firestore';

import { as, given, signedOut, verdict } from './support/rules.js';

const CLAIM = { role: 'moderator' };
const reads = (db, path) => verdict(getDoc(doc(db, path)));

beforeEach(() =>
  given({
    'events/published': { verified: true, submittedBy: 'community' },
    'events/waiting': { verified: false, sponsored: false, submittedBy: 'ann' },
    'sponsors/showing': { active: true },
    'sponsors/resting': { active: false },
    'users/mod': CLAIM,
    'users/suspended': { ...CLAIM, suspendedAt: new Date() },
    'users/revoked': { role: 'guardian' },
  }),
);

test('anyone reads a verified event and an active sponsor', async () => {
  expect(await reads(signedOut(), 'events/published')).toBe('allowed');
  expect(await reads(signedOut(), 'sponsors/showing')).toBe('allowed');
});

test.each(['events/waiting', 'sponsors/resting'])(
  '%s is for moderators, not strangers',
  async (path) => {
    expect(await verdict(getDocs(collection(as('mod', CLAIM), path.split('/')[0])))).toBe(
      'allowed',
    );
    for (const db of [
      signedOut(),
      as('bob'),
      as('revoked', CLAIM),
      as('suspended', CLAIM),
      as('mod'),
    ]) {
      expect(await reads(db, path)).toBe('refused');
    }
  },
);

test('a submitter reads their own event, and can neither verify nor feature it', async () => {
  const event = doc(as('ann'), 'events/waiting');
  expect(await verdict(getDoc(event))).toBe('allowed');
  expect(await verdict(updateDoc(event, { verified: true }))).toBe('refused');
  expect(await verdict(updateDoc(event, { sponsored: true }))).toBe('refused');
});
