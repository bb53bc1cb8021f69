import { MINUTE } from '../domain/time.js';
import { db, fieldsOf } from '../runtime/firestore.js';

// A neighborhood's votes and reports are cut into slices, and a write has only its own slice read
// again. Reading the source, instead of trusting the event, makes triggers safe to repeat and
// reorder.

/** Votes are sliced by the first character of the voter's uid, which is random. */
export function initialOf(vote) {
  return vote.userId[0];
}

export function voteSlice(vote) {
  const from = initialOf(vote);
  return { source: 'votes', from, to: String.fromCharCode(from.charCodeAt(0) + 1) };
}

export function reportSlice(report) {
  const from = Math.floor(report.createdAt / MINUTE) * MINUTE;
  return { source: 'reports', from, to: from + MINUTE };
}

export function reportsSince(from) {
  return { source: 'reports', from };
}

export const EVERY_SLICE = [{ source: 'votes', from: '' }, reportsSince(0)];

export function sliceHolds({ from, to }, position) {
  return position >= from && (to === undefined || position < to);
}

/** The slice's documents that count toward the score. */
export async function readSlice({ season, neighborhoodId }, { source, from, to }) {
  const [field, bound] =
    source === 'votes' ? ['userId', String] : ['createdAt', (millis) => new Date(millis)];
  const query = db
    .collection(source)
    .where('neighborhoodId', '==', neighborhoodId)
    .where('season', '==', season)
    .where(field, '>=', bound(from));
  const { docs } = await (to === undefined ? query : query.where(field, '<', bound(to))).get();
  return docs
    .map((snapshot) => ({ ...fieldsOf(snapshot), id: snapshot.id }))
    .filter(({ hidden, suspended }) => !hidden && !suspended);
}
