import { partition } from 'es-toolkit';

import { MINUTE } from '../../functions/domain/time.js';

// A box is one user's `{ entries, notices }`, and these are the pure changes to it. An entry is
// `{ id, kind, payload, neighborhoodName, queuedAt, mayHaveArrived }`, of kind report, vote or
// save.

const REPORT_LIFETIME = 15 * MINUTE;

export const EMPTY_BOX = { entries: [], notices: [] };

/** Entries of one kind for one neighborhood, which have to arrive in order. */
export const laneOf = ({ kind, payload }) => `${kind}:${payload.neighborhoodId}`;

export function waitingIn(entries, kind, neighborhoodId) {
  return entries.find(
    (entry) => entry.kind === kind && entry.payload.neighborhoodId === neighborhoodId,
  );
}

/** Votes and saves overwrite on the server too. A report that may be there already stays. */
function isReplacedBy(newer, entry) {
  return laneOf(entry) === laneOf(newer) && (entry.kind !== 'report' || !entry.mayHaveArrived);
}

export function withEntry(box, newer) {
  return { ...box, entries: [...box.entries.filter((each) => !isReplacedBy(newer, each)), newer] };
}

export function withoutItem(box, id) {
  const others = (items) => items.filter((item) => item.id !== id);
  return { entries: others(box.entries), notices: others(box.notices) };
}

export function withDeparture(box, id) {
  const mark = (entry) => (entry.id === id ? { ...entry, mayHaveArrived: true } : entry);
  return { ...box, entries: box.entries.map(mark) };
}

/** Turns the entries that match into notices, which stay until they are seen. */
export function withNotices(box, matches, explain) {
  const [ended, entries] = partition(box.entries, matches);
  const notices = ended.map((entry) => ({
    id: entry.id,
    kind: entry.kind,
    neighborhoodName: entry.neighborhoodName,
    message: explain(entry),
  }));
  return { entries, notices: [...box.notices, ...notices] };
}

export function withoutExpired(box, now) {
  return withNotices(
    box,
    // Either way round, since the phone's clock can be set back.
    ({ kind, queuedAt }) => kind === 'report' && Math.abs(now - queuedAt) > REPORT_LIFETIME,
    ({ mayHaveArrived }) =>
      mayHaveArrived
        ? "We tried for 15 minutes and never heard that it arrived, so we've stopped trying."
        : 'There was no signal for 15 minutes, and by then it was too old to send.',
  );
}
