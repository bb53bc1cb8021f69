import { deleteReport, editReport, submitReport } from '../../functions/index.js';
import { answers, newReport } from '../support/fixtures.js';
import { call } from '../support/handlers.js';
import { createUser, createWorld, read, readAll } from '../support/world.js';
import { refusalOf } from './support/refusals.js';

let user;
let world;

function edit(id, others) {
  const { neighborhoodId, ...edited } = answers(5, { id, ...others });
  return call(editReport, user, edited);
}

beforeEach(async () => {
  [user, world] = await Promise.all([createUser(), createWorld('live')]);
});

test('an edit at minute 29 is checked like a new report, and keeps its time', async () => {
  const [id] = await world.addReports(answers(1, { userId: user.uid, age: 29 }));
  const { createdAt } = await read(`reports/${id}`);

  expect((await refusalOf(edit(id, { note: 'go to 917 Marlowe' }))).message).toMatch('addresses');
  expect((await refusalOf(edit(id, { note: 'shit candy' }))).message).toMatch('family-friendly');
  await edit(id, { note: 'Better now' });
  expect(await read(`reports/${id}`)).toMatchObject({
    candyQuality: 5,
    note: 'Better now',
    createdAt,
    editedAt: expect.any(Number),
  });
});

test("at minute 31, and on someone else's report, edit and delete are refused", async () => {
  const [late, theirs] = await world.addReports(
    answers(1, { userId: user.uid, age: 31 }),
    answers(1),
  );
  for (const [id, reason] of [
    [late, 'too-late'],
    [theirs, 'not-found'],
  ]) {
    expect((await refusalOf(edit(id))).reason).toBe(reason);
    expect((await refusalOf(call(deleteReport, user, { id }))).reason).toBe(reason);
  }
  expect(await readAll('reports')).toMatchObject([{ candyQuality: 1 }, { candyQuality: 1 }]);
});

test('deleting a report does not lift the 10-minute limit', async () => {
  const { id } = await call(submitReport, user, newReport());
  await call(deleteReport, user, { id });
  expect((await refusalOf(call(submitReport, user, newReport()))).reason).toBe('too-soon');
  expect(await readAll('reports')).toEqual([]);
});
