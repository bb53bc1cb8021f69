import { randomUUID } from 'node:crypto';

import { chunk } from 'es-toolkit';
import { getAuth } from 'firebase-admin/auth';

import { neighborhoodDocument } from '../../functions/atlas/neighborhoodDocument.js';
import { voteId } from '../../functions/domain/vote.js';
import { db } from '../../functions/runtime/firestore.js';
import { seasonDocument, seasonRef } from '../../functions/seasons/seasons.js';

// Writes straight to the emulators, for `npm run dev`, the tests and the benchmark alike.

/** Resolves to the ids. A document's `id` is used if it has one. */
export async function writeAll(collection, documents) {
  const entries = documents.map(({ id = randomUUID(), ...fields }) => [id, fields]);
  for (const some of chunk(entries, 400)) {
    const batch = db.batch();
    some.forEach(([id, fields]) => batch.set(db.collection(collection).doc(id), fields));
    await batch.commit();
  }
  return entries.map(([id]) => id);
}

export function writeNeighborhoods(neighborhoods) {
  const documents = neighborhoods.map((each) => ({ id: each.id, ...neighborhoodDocument(each) }));
  return writeAll('neighborhoods', documents);
}

export function writeVotes(votes) {
  return writeAll(
    'votes',
    votes.map((vote) => ({ ...vote, id: voteId(vote) })),
  );
}

export function writeSeason(season) {
  return seasonRef(season.year).set(seasonDocument(season));
}

export async function createLogin({ role, ...account }) {
  const { uid } = await getAuth().createUser(account);
  if (role) await getAuth().setCustomUserClaims(uid, { role });
  const profile = { isAdultConfirmed: true, createdAt: new Date(), ...(role && { role }) };
  await db.doc(`users/${uid}`).set(profile);
  return { ...account, uid, role };
}
