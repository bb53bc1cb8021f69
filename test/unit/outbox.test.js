import fc from 'fast-check';

import { Refusal } from '../../functions/domain/Refusal.js';
import { MINUTE, SECOND } from '../../functions/domain/time.js';
import { createOutbox } from '../../stores/outbox/createOutbox.js';

/** A phone whose disk outlives its app, and a server at the end of a network that can misbehave. */
function createPhone(disk = new Map()) {
  const phone = {
    network: 'working',
    requests: [],
    stored: new Set(),
    acknowledged: [],
    outcomes: new Map(),
  };
  let outbox;

  async function send({ id }) {
    const { network } = phone;
    phone.requests.push({ id, at: Date.now() });
    if (network === 'refusing') throw new Refusal('window-closed', 'Closed.');
    if (network === 'expired') throw new Refusal('signed-out', 'Sign in.');
    if (network === 'working' || network === 'losing answers') phone.stored.add(id);
    if (network === 'working') return phone.acknowledged.push(id);
    if (network === 'hanging') await new Promise((resolve) => setTimeout(resolve, 12 * SECOND));
    throw new Refusal('unreachable', 'No signal.');
  }

  return Object.assign(phone, {
    box: () => JSON.parse(disk.get('outbox:ann') ?? '{"entries":[],"notices":[]}'),
    wait: (span = 0) => jest.advanceTimersByTimeAsync(span),
    cancel: (id) => outbox.remove(id),

    async restart(closedFor = 0) {
      outbox?.close();
      const reopenedAt = Date.now() + closedFor;
      jest.clearAllTimers();
      jest.setSystemTime(reopenedAt);
      outbox = createOutbox({
        uid: 'ann',
        storage: {
          getItem: async (key) => disk.get(key) ?? null,
          setItem: async (key, text) => disk.set(key, text),
        },
        send,
        isOffline: () => phone.network === 'offline',
        onChange() {},
        onLateDelivery() {},
      });
      outbox.flush();
      await phone.wait();
    },

    async submit(id, kind = 'report', neighborhoodId = 'ashwood') {
      outbox
        .submit({ id, kind, payload: { neighborhoodId } })
        .then(({ status }) => phone.outcomes.set(id, status));
      await phone.wait();
    },
  });
}

async function phoneWhoseNetworkIs(network) {
  const phone = Object.assign(createPhone(), { network });
  await phone.restart();
  return phone;
}

const idsOf = (items) => items.map(({ id }) => id);

beforeEach(() => jest.useFakeTimers());

const anyStep = fc.oneof(
  fc.record({ kind: fc.constantFrom('report', 'vote'), place: fc.constantFrom('a', 'b', 'c') }),
  fc.record({
    network: fc.constantFrom(
      'working',
      'offline',
      'dropping',
      'losing answers',
      'hanging',
      'refusing',
      'expired',
    ),
  }),
  fc.record({ wait: fc.constantFrom(SECOND, 5 * SECOND, 20 * SECOND) }),
  fc.record({ closedFor: fc.constantFrom(0, 5 * MINUTE, 20 * MINUTE) }),
  fc.record({ cancel: fc.nat(2) }),
);

test('every entry ends delivered once, replaced or cancelled by its owner, or with a notice', async () => {
  async function run(steps) {
    const phone = await phoneWhoseNetworkIs('dropping');
    const submitted = [];
    const givenUp = new Set();

    for (const [index, step] of steps.entries()) {
      const { entries } = phone.box();
      if (step.kind) {
        submitted.push({ id: `entry${index}`, kind: step.kind, at: Date.now() });
        await phone.submit(`entry${index}`, step.kind, step.place);
        const left = idsOf(phone.box().entries);
        entries
          .filter(
            ({ id, kind, payload }) =>
              kind === step.kind && payload.neighborhoodId === step.place && !left.includes(id),
          )
          .forEach(({ id }) => givenUp.add(id));
      } else if (step.network) phone.network = step.network;
      else if (step.wait) await phone.wait(step.wait);
      else if ('closedFor' in step) await phone.restart(step.closedFor);
      else if (entries[step.cancel]) {
        givenUp.add(entries[step.cancel].id);
        await phone.cancel(entries[step.cancel].id);
      }
    }
    phone.network = 'working';
    await phone.wait(MINUTE);

    const { entries, notices } = phone.box();
    expect(entries).toEqual([]);
    for (const { id, kind, at } of submitted) {
      const endings =
        phone.acknowledged.filter((each) => each === id).length +
        notices.filter((notice) => notice.id === id).length +
        Number(phone.outcomes.get(id) === 'refused');
      expect(endings || Number(givenUp.has(id))).toBe(1);
      const isStale = (request) => request.id === id && request.at - at > 15 * MINUTE;
      expect(kind === 'report' && phone.requests.some(isStale)).toBe(false);
    }
  }
  await fc.assert(fc.asyncProperty(fc.array(anyStep, { minLength: 6, maxLength: 20 }), run), {
    seed: 1031,
    numRuns: 1000,
  });
});

test('a report lasts 15 minutes, also while the app is closed, and a vote lasts', async () => {
  const phone = await phoneWhoseNetworkIs('offline');
  await phone.submit('report');
  await phone.submit('vote', 'vote');
  await phone.restart(14 * MINUTE);
  expect(idsOf(phone.box().entries)).toEqual(['report', 'vote']);

  phone.network = 'working';
  await phone.restart(2 * MINUTE);
  await phone.restart();
  expect([...phone.stored]).toEqual(['vote']);
  expect(idsOf(phone.box().notices)).toEqual(['report']);
});

test.each([
  ['offline', ['second']],
  ['losing answers', ['first', 'second']],
])('when the network is %s, a second report leaves %j waiting', async (network, waiting) => {
  const phone = await phoneWhoseNetworkIs(network);
  await phone.submit('first');
  await phone.wait(MINUTE);
  await phone.submit('second');
  expect(idsOf(phone.box().entries)).toEqual(waiting);
});

test('tries are spaced ever further apart', async () => {
  const phone = await phoneWhoseNetworkIs('dropping');
  await phone.submit('vote', 'vote');
  await phone.wait(2 * MINUTE);
  expect(phone.requests.length).toBeGreaterThan(5);
  expect(phone.requests.length).toBeLessThan(12);
});

test('an outbox in format 1 opens whole', async () => {
  const entry = {
    id: 'kept',
    kind: 'vote',
    payload: { neighborhoodId: 'ashwood' },
    neighborhoodName: 'Ashwood',
    queuedAt: 0,
  };
  const notice = { id: 'told', kind: 'report', neighborhoodName: 'Ashwood', message: 'Too old.' };
  const phone = createPhone(
    new Map([['outbox:ann', JSON.stringify({ version: 1, entries: [entry], notices: [notice] })]]),
  );
  await phone.restart();
  expect([phone.acknowledged, phone.box()]).toEqual([
    ['kept'],
    { version: 1, entries: [], notices: [notice] },
  ]);
});

test('a newer vote waits for the older one that is under way, and no other entry does', async () => {
  const phone = await phoneWhoseNetworkIs('hanging');
  await phone.submit('older', 'vote');
  phone.network = 'working';
  await phone.submit('newer', 'vote');
  await phone.submit('other', 'vote', 'birchwood');
  expect(phone.acknowledged).toEqual(['other']);
  await phone.wait(MINUTE);
  expect(phone.acknowledged).toEqual(['other', 'newer']);
});
