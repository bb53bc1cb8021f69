import { range } from 'es-toolkit';

import { submitReport } from '../../functions/index.js';
import { db } from '../../functions/runtime/firestore.js';
import { BIRCHWOOD, newReport } from '../support/fixtures.js';
import { call } from '../support/handlers.js';
import { createUser, createWorld, minutesAgo, read, readAll } from '../support/world.js';
import { refusalOf } from './support/refusals.js';

let user;
const submit = (report) => call(submitReport, user, report);

beforeEach(async () => {
  user = await createUser();
});

test.each([
  ['before', /aren't open yet/],
  ['voting', /aren't open yet/],
  ['over', /have closed/],
])('a report is refused in the phase %s', async (phase, wording) => {
  await createWorld(phase);
  expect(await refusalOf(submit(newReport()))).toEqual({
    reason: 'window-closed',
    message: expect.stringMatching(wording),
  });
});

describe('on the night', () => {
  let season;
  const ledger = () => db.doc(`ledgers/${user.uid}_${season.year}`);

  beforeEach(async () => {
    ({ season } = await createWorld('live'));
  });

  test('a report is stored with the time it arrived and a tidy note', async () => {
    const { id, ...sent } = newReport(4, { note: '  Great fog\r\nmachine ' });
    const { createdAt } = await submit({ id, ...sent });
    expect(await read(`reports/${id}`)).toEqual({
      ...sent,
      note: 'Great fog\nmachine',
      userId: user.uid,
      season: season.year,
      createdAt,
      hidden: false,
    });
  });

  test('a retry stores one report and gets the same answer', async () => {
    const report = newReport();
    const [first, ...others] = await Promise.all(range(3).map(() => submit(report)));
    expect([...others, await submit(report)]).toEqual([first, first, first]);
    expect(await readAll('reports')).toHaveLength(1);
    expect((await ledger().get()).get('count')).toBe(1);
  });

  test("nobody can take over another's report by its id", async () => {
    const report = newReport();
    await submit(report);
    const refusal = await refusalOf(call(submitReport, await createUser(), report));
    expect(refusal.reason).toBe('invalid');
    expect((await read(`reports/${report.id}`)).userId).toBe(user.uid);
  });

  test('of 20 simultaneous reports from one user, one is stored', async () => {
    const results = await Promise.allSettled(range(20).map(() => submit(newReport())));
    expect(results.flatMap(({ reason }) => reason?.details.message ?? [])).toEqual(
      Array(19).fill('You just reported here—try again in 10 min.'),
    );
    expect(await readAll('reports')).toHaveLength(1);
  });

  test('the wait counts down, is per neighborhood, and ends', async () => {
    await submit(newReport());
    await submit(newReport(3, { neighborhoodId: BIRCHWOOD.id }));
    await ledger().update({ 'lastReportAt.ashwood': minutesAgo(7.1).getTime() });
    expect((await refusalOf(submit(newReport()))).message).toMatch(/in 3 min\.$/);
    await ledger().update({ 'lastReportAt.ashwood': minutesAgo(10).getTime() });
    await submit(newReport());
    expect(await readAll('reports')).toHaveLength(3);
  });

  test('report 30 is taken and report 31 has its own message', async () => {
    await ledger().set({ count: 29, lastReportAt: {} });
    await submit(newReport());
    expect(await refusalOf(submit(newReport(3, { neighborhoodId: BIRCHWOOD.id })))).toEqual({
      reason: 'night-limit',
      message: expect.stringContaining('30 reports'),
    });
  });

  test('200 emoji fit in a note', async () => {
    const { id } = await submit(newReport(3, { note: '🎃'.repeat(200) }));
    expect((await read(`reports/${id}`)).note).toBe('🎃'.repeat(200));
  });

  test('bad input gets a sentence, and nothing is stored', async () => {
    await db.doc(`neighborhoods/${BIRCHWOOD.id}`).update({ active: false });
    const cases = [
      [{ candyQuality: 6 }, 'Please rate the candy from 1 to 5.'],
      [{ participation: '5' }, 'Please rate participation from 1 to 5.'],
      [{ decorations: 2.5 }, 'Please rate the decorations from 1 to 5.'],
      [{ crowd: 'wild' }, 'Please say how crowded it is.'],
      [{ note: 7 }, 'The note has to be text.'],
      [{ note: 'a'.repeat(201) }, 'Please keep the note to 200 characters.'],
      [{ note: '123 Elm Street has full bars' }, "Please don't include house addresses."],
      [{ lat: 35.9 }, `Porchglow doesn't collect "lat", so nothing was saved.`],
      [{ neighborhoodId: 'a/b' }, 'Please pick a neighborhood.'],
      [{ neighborhoodId: 'nowhere' }, "That neighborhood isn't on the map. Please pick another."],
      [
        { neighborhoodId: BIRCHWOOD.id },
        "That neighborhood isn't on the map. Please pick another.",
      ],
      [{ id: user.uid }, "We couldn't tell which report this is. Please try again."],
    ];
    for (const [change, message] of cases) {
      expect((await refusalOf(submit(newReport(3, change)))).message).toBe(message);
    }
    for (const nonsense of [null, 'report', [], 5]) {
      expect((await refusalOf(submit(nonsense))).reason).toBe('invalid');
    }
    expect([...(await readAll('reports')), ...(await readAll('ledgers'))]).toEqual([]);
  });

  test('a signed-out caller is refused', async () => {
    expect((await refusalOf(call(submitReport, undefined, newReport()))).reason).toBe('signed-out');
  });
});
