import { packAtlasEntry } from '../domain/atlasEntry.js';
import { compareNames } from '../domain/ranking.js';
import { publishBundle } from '../runtime/bundle.js';
import { db } from '../runtime/firestore.js';

/**
 * The atlas is the bundle of every active neighborhood's name and encoded outline, in name order.
 * Phones learn of a new version from the board, so follow this with `rebuildBoard`.
 */
export function publishAtlas() {
  return publishBundle('atlas', async () => {
    const active = await db.collection('neighborhoods').where('active', '==', true).get();
    const sorted = active.docs.map((doc) => ({ ...doc.data(), id: doc.id })).sort(compareNames);
    return {
      entries: sorted.map((each) => packAtlasEntry({ ...each, polygon: JSON.parse(each.polygon) })),
      ids: sorted.map(({ id }) => id),
      readAt: active.readTime,
    };
  });
}
