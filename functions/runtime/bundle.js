import { createHash } from 'node:crypto';

import { db } from './firestore.js';
import { retryLostRaces, writeIfUnchanged } from './optimistic.js';

// A bundle is a public list packed into as few documents as it fits, `{name}/0` and up, so that a
// phone pays one read for it instead of one per entry. Its index is `internal/{name}`.

const PART_BYTES = 450_000;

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

/**
 * `gather` resolves to `{ entries }`, and whatever else belongs in the index, which is returned.
 */
export function publishBundle(name, gather) {
  return retryLostRaces(async () => {
    const stored = await db.doc(`internal/${name}`).get();
    const { entries, ...notes } = await gather();
    const parts = splitIntoParts(entries);
    const version = createHash('sha256').update(parts.join()).digest('base64url').slice(0, 12);

    const index = { ...notes, version, partCount: parts.length };
    const batch = writeIfUnchanged(db.batch(), stored, index);
    if (version !== stored.get('version')) {
      parts.forEach((part, n) => batch.set(db.doc(`${name}/${n}`), { version, entries: part }));
      for (let n = parts.length; n < stored.get('partCount'); n += 1) {
        batch.delete(db.doc(`${name}/${n}`));
      }
    }
    await batch.commit();
    return index;
  });
}

export async function readBundleIndex(name) {
  return (await db.doc(`internal/${name}`).get()).data();
}

/** Whether a bundle with this `readAt` in its index was gathered after the document was written. */
export function includesWrite(index, snapshot) {
  return Boolean(index) && snapshot.exists && index.readAt >= snapshot.updateTime;
}

/**
 * For a trigger that republishes a bundle. In a bulk write, most runs then find their work done.
 */
export const ONE_AT_A_TIME = { retry: true, maxInstances: 1, concurrency: 1 };
