import { createHash } from 'node:crypto';

import { packAtlasEntry } from '../domain/atlasEntry.js';
import { db } from '../runtime/firestore.js';
import { retryLostRaces, writeIfUnchanged } from '../runtime/optimistic.js';

// The atlas is every active neighborhood's name and encoded outline, in name order. A phone reads
// it once per version instead of reading each neighborhood.

const PART_BYTES = 450_000;
const byName = new Intl.Collator('en-US', { numeric: true }).compare;

const indexRef = () => db.doc('internal/atlas');

function splitIntoParts(entries) {
  const parts = [[]];
  let bytes = 0;
  for (const entry of entries) {
    const size = Buffer.byteLength(JSON.stringify(entry));
    if (bytes + size > PART_BYTES) {
      parts.push([]);
      bytes = 0;
    }
    parts.at(-1).push(entry);
    bytes += size;
  }
  return parts.map((part) => JSON.stringify(part));
}

/** Phones learn of a new version from the board, so follow this with `rebuildBoard`. */
export function publishAtlas() {
  return retryLostRaces(async () => {
    const stored = await indexRef().get();
    const active = await db.collection('neighborhoods').where('active', '==', true).get();
    const neighborhoods = active.docs
      .map((doc) => ({ ...doc.data(), id: doc.id, polygon: JSON.parse(doc.get('polygon')) }))
      .sort((a, b) => byName(a.name, b.name));
    const parts = splitIntoParts(neighborhoods.map(packAtlasEntry));
    const version = createHash('sha256').update(parts.join()).digest('base64url').slice(0, 12);

    const index = {
      version,
      ids: neighborhoods.map(({ id }) => id),
      partCount: parts.length,
      readAt: active.readTime,
    };
    const batch = writeIfUnchanged(db.batch(), stored, index);
    if (version !== stored.get('version')) {
      parts.forEach((entries, part) => batch.set(db.doc(`atlas/${part}`), { version, entries }));
      for (let part = parts.length; part < stored.get('partCount'); part += 1) {
        batch.delete(db.doc(`atlas/${part}`));
      }
    }
    await batch.commit();
    return index;
  });
}

/** `{ version, ids, readAt }` of the published atlas. */
export async function readAtlasIndex() {
  return (await indexRef().get()).data() ?? publishAtlas();
}
