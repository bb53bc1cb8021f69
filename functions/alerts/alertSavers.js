import { FieldPath } from 'firebase-admin/firestore';
import { logger } from 'firebase-functions/logger';

import { ALERT_GAP, runningLowTitle } from '../domain/alert.js';
import { db } from '../runtime/firestore.js';
import { retryLostRaces, writeIfUnchanged } from '../runtime/optimistic.js';

const PAGE_SIZE = 500;

/** A save's id holds a uid, which must not outlive its account. A few letters mark the place. */
function shortestStartAfter(lastId, nextId) {
  return nextId.slice(0, [...nextId].findIndex((letter, index) => letter !== lastId[index]) + 1);
}

async function tokensOf(saves) {
  const owners = saves.map((save) => db.doc(`users/${save.get('userId')}`));
  const users = await db.getAll(...owners, { fieldMask: ['pushToken'] });
  return users.flatMap((user) => user.get('pushToken') ?? []);
}

/**
 * Claims the next page of savers for the alert raised at `raisedAt`, and resolves to their tokens,
 * or to null if there is no more to do. A page is claimed before it is sent, so never sent twice.
 */
function claimPage(neighborhoodId, raisedAt) {
  return retryLostRaces(async () => {
    const stored = await db.doc(`alerts/${neighborhoodId}`).get();
    const isUnderWay = stored.get('raisedAt') === raisedAt;
    const isTooSoon = !isUnderWay && raisedAt - stored.get('sentAt') < ALERT_GAP;
    const isDone = isUnderWay && !stored.get('resumeAt');
    if (isTooSoon || isDone || Date.now() - raisedAt > ALERT_GAP) return null;

    const savers = db
      .collection('savedNeighborhoods')
      .where('neighborhoodId', '==', neighborhoodId)
      .where('notifyLow', '==', true)
      .orderBy(FieldPath.documentId())
      .limit(PAGE_SIZE + 1);
    const { docs } = await (isUnderWay ? savers.startAt(stored.get('resumeAt')) : savers).get();
    if (docs.length === 0) return null;

    const tokens = await tokensOf(docs.slice(0, PAGE_SIZE));
    const [last, next] = docs.slice(PAGE_SIZE - 1);
    const claim = {
      raisedAt,
      sentAt: Date.now(),
      resumeAt: next ? shortestStartAfter(last.id, next.id) : null,
    };
    await writeIfUnchanged(db.batch(), stored, claim).commit();
    return tokens;
  });
}

export async function alertSaversOf(neighborhoodId, raisedAt, pushSender) {
  const neighborhood = await db.doc(`neighborhoods/${neighborhoodId}`).get();
  if (!neighborhood.get('active')) return;
  const title = runningLowTitle(neighborhood.get('name'));
  const notification = { title, body: 'Tap for somewhere else nearby.', neighborhoodId };

  let tokens;
  while ((tokens = await claimPage(neighborhoodId, raisedAt))) {
    const sends = await Promise.allSettled(
      tokens.map(async (token) => pushSender.send(token, notification)),
    );
    const failed = sends.filter(({ status }) => status === 'rejected').length;
    if (failed > 0) logger.warn('Some alerts were not delivered', { neighborhoodId, failed });
  }
}
