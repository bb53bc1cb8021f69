import { createPersistedStore } from './persisted.js';

/** The aliases of blocked reporters. An alias belongs to one neighborhood, and so does a block. */
export const useBlockStore = createPersistedStore('blocks', { reporters: [] });

export function blockReporter(alias) {
  useBlockStore.setState(({ reporters }) => ({ reporters: [...reporters, alias] }));
}

export function unblockEveryone() {
  useBlockStore.setState({ reporters: [] });
}
