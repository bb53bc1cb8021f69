import { sendThroughOutbox } from './outbox/outbox.js';
import { createPersistedStore } from './persisted.js';

/**
 * The order that the family has given its saved neighborhoods. It is a route, so it is never sent.
 */
export const useNightOrderStore = createPersistedStore('nightOrder', { ids: [] });

/** The ids that are saved on the server, as changed by what is still in the outbox, in order. */
export function savedIdsOf(saves, outboxEntries, order) {
  const ids = new Set(saves.map(({ neighborhoodId }) => neighborhoodId));
  for (const { payload } of outboxEntries.filter(({ kind }) => kind === 'save')) {
    if (payload.isSaved) ids.add(payload.neighborhoodId);
    else ids.delete(payload.neighborhoodId);
  }
  return [...new Set([...order.filter((id) => ids.has(id)), ...ids])];
}

export function setSaved(neighborhoodId, isSaved) {
  useNightOrderStore.setState(({ ids }) => ({
    ids: [...ids.filter((id) => id !== neighborhoodId), ...(isSaved ? [neighborhoodId] : [])],
  }));
  return sendThroughOutbox('save', { neighborhoodId, isSaved });
}
