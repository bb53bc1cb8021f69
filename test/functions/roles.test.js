import { getAuth } from 'firebase-admin/auth';

import * as server from '../../functions/index.js';
import { call } from '../support/handlers.js';
import { createUser, read, readAll } from '../support/world.js';
import { refusalOf } from './support/refusals.js';

const { appointFirstModerators, listModerators, setModerator } = server;

const FOR_EVERYONE = [
  'serverTime',
  'submitReport',
  'editReport',
  'deleteReport',
  'flagReport',
  'suggestEvent',
  'deleteAccount',
];

const claimsOf = async ({ uid }) => (await getAuth().getUser(uid)).customClaims ?? {};
const revoke = (by, { email }) => call(setModerator, by, { email, isOn: false });

test('every other callable refuses a stranger, a guardian and a revoked moderator', async () => {
  const [moderator, revoked, guardian] = await Promise.all(
    ['moderator', 'moderator', undefined].map(createUser),
  );
  await revoke(moderator, revoked);

  const guarded = Object.entries(server).filter(
    ([name, each]) => each.__endpoint.callableTrigger && !FOR_EVERYONE.includes(name),
  );
  expect(guarded.length).toBeGreaterThan(10);
  for (const [name, callable] of guarded) {
    const refusals = await Promise.all(
      [undefined, guardian, revoked].map((user) => refusalOf(call(callable, user, {}))),
    );
    expect([name, ...refusals.map(({ reason }) => reason)]).toEqual([
      name,
      'signed-out',
      'not-allowed',
      'not-allowed',
    ]);
  }
});

test('a grant by email, as it is typed, sets the claim and is recorded', async () => {
  const [moderator, guardian] = [await createUser('moderator'), await createUser()];
  await call(setModerator, moderator, { email: ` ${guardian.email.toUpperCase()} `, isOn: true });

  expect(await claimsOf(guardian)).toEqual({ role: 'moderator' });
  expect(await call(listModerators, moderator)).toEqual([moderator.email, guardian.email].sort());
  expect(await readAll('moderationLog')).toMatchObject([
    { action: 'grant moderator', moderatorId: moderator.uid, subjectIds: [guardian.uid] },
  ]);
  const unknown = call(setModerator, moderator, { email: 'nobody@porchglow.test', isOn: true });
  expect((await refusalOf(unknown)).message).toBe('Nobody has signed up with that email yet.');
});

test('the last moderator cannot be removed, even by two who remove each other at once', async () => {
  const [ann, bob] = [await createUser('moderator'), await createUser('moderator')];
  await Promise.allSettled([revoke(ann, bob), revoke(bob, ann)]);
  const left = (await readAll('users')).filter(({ role }) => role === 'moderator');
  expect(left).toHaveLength(1);

  const last = left[0].id === ann.uid ? ann : bob;
  expect((await refusalOf(revoke(last, last))).reason).toBe('last-moderator');
});

test('the parameter appoints once, so a revocation stands', async () => {
  const [first, other] = [await createUser(), await createUser('moderator')];
  process.env.FIRST_MODERATORS = `mistyped, ${first.uid} `;
  await appointFirstModerators.run();
  expect(await claimsOf(first)).toEqual({ role: 'moderator' });

  await revoke(other, first);
  await appointFirstModerators.run();
  expect(await claimsOf(first)).toEqual({});
  expect((await read(`users/${first.uid}`)).role).toBe('guardian');
});
