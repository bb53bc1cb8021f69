import { onDocumentWritten } from 'firebase-functions/firestore';

import { rebuildBoard } from '../board/board.js';
import { neighborhoodBatchSchema } from '../domain/neighborhood.js';
import { byIdSchema, switchSchema } from '../domain/schemas.js';
import { moderatorAction } from '../moderation/moderatorAction.js';
import { includesWrite, ONE_AT_A_TIME, readBundleIndex } from '../runtime/bundle.js';
import { db, readOrRefuse } from '../runtime/firestore.js';
import { publishAtlas } from './atlas.js';
import { removeNeighborhood, storeNeighborhoods } from './neighborhoods.js';

export const republishOnNeighborhood = onDocumentWritten(
  { document: 'neighborhoods/{id}', ...ONE_AT_A_TIME },
  async ({ data }) => {
    const published = await readBundleIndex('atlas');
    const { version } = includesWrite(published, data.after) ? published : await publishAtlas();
    const board = await db.doc('boards/current').get();
    if (board.get('atlasVersion') !== version) await rebuildBoard();
  },
);

export const saveNeighborhoods = moderatorAction(neighborhoodBatchSchema, async (batch) => ({
  action: 'save neighborhoods',
  subjectIds: await storeNeighborhoods(batch),
}));

export const setNeighborhoodActive = moderatorAction(switchSchema, async ({ id, isOn }) => {
  await (await readOrRefuse('neighborhood', id)).ref.update({ active: isOn });
  return { action: `${isOn ? 'reactivate' : 'deactivate'} neighborhood`, subjectIds: [id] };
});

export const deleteNeighborhood = moderatorAction(byIdSchema, async ({ id }) => {
  await removeNeighborhood(id);
  return { action: 'delete neighborhood', subjectIds: [id] };
});
