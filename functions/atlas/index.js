import { onDocumentWritten } from 'firebase-functions/firestore';

import { rebuildBoard } from '../board/board.js';
import { db } from '../runtime/firestore.js';
import { publishAtlas, readAtlasIndex } from './atlas.js';

export const republishOnNeighborhood = onDocumentWritten(
  { document: 'neighborhoods/{id}', retry: true, maxInstances: 1, concurrency: 1 },
  async ({ data: { after } }) => {
    // An import fires this once per outline. One at a time, most find the work already done.
    const published = await readAtlasIndex();
    const isIncluded = after.exists && published.readAt >= after.updateTime;
    const { version } = isIncluded ? published : await publishAtlas();
    const board = await db.doc('boards/current').get();
    if (board.get('atlasVersion') !== version) await rebuildBoard();
  },
);
