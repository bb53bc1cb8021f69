import {
  doc,
  getDocFromServer,
  getFirestore,
  runTransaction,
  serverTimestamp,
} from 'firebase/firestore';

import { accountRefusal } from '../functions/domain/account.js';
import { Refusal } from '../functions/domain/Refusal.js';
import { voteId } from '../functions/domain/vote.js';
import { watchCollection } from './listeners.js';
import { fetchServerTime, refreshSession, REQUEST_TIMEOUT, unreachable } from './server.js';

export function watchMyVotes(uid, season, observer) {
  return watchCollection('votes', { userId: uid, season }, observer);
}

/** The rules say only "no". This works out why. */
async function explainDenial({ userId, neighborhoodId, season }) {
  await refreshSession();
  const read = async (path) => (await getDocFromServer(doc(getFirestore(), path))).data() ?? {};
  const [profile, neighborhood, times, now] = await Promise.all([
    read(`users/${userId}`),
    read(`neighborhoods/${neighborhoodId}`),
    read(`seasons/${season}`),
    fetchServerTime(),
  ]);
  if (!neighborhood.active) {
    return new Refusal('not-found', "That neighborhood isn't on the map anymore.");
  }
  if (now >= times.liveStartsAt?.toMillis()) {
    return new Refusal('window-closed', 'Voting has closed for this year.');
  }
  if (!times.votingOpensAt || now < times.votingOpensAt.toMillis()) {
    return new Refusal('window-closed', "Voting isn't open yet.");
  }
  // With no cause left, it was the token, which is fresh now.
  return accountRefusal(profile) ?? unreachable();
}

/**
 * A transaction, unlike `setDoc`, leaves nothing queued in the SDK, and its read keeps a late
 * arrival from overwriting a newer vote.
 */
export async function castVote(vote) {
  const ref = doc(getFirestore(), 'votes', voteId(vote));
  const deadline = Date.now() + REQUEST_TIMEOUT;
  async function write(transaction) {
    await transaction.get(ref);
    if (Date.now() > deadline) throw unreachable();
    transaction.set(ref, { ...vote, updatedAt: serverTimestamp() });
  }

  try {
    await runTransaction(getFirestore(), write, { maxAttempts: 1 });
  } catch ({ code }) {
    const isDenied = code === 'permission-denied' || code === 'unauthenticated';
    throw isDenied ? await explainDenial(vote) : unreachable();
  }
}
