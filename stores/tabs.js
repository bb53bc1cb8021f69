import { create } from 'zustand';

/** Not in the navigator's state, whose every change makes React visit all that is on the map. */
export const useTabStore = create(() => ({ first: null, front: null }));

export const useIsTabInFront = (name) => useTabStore(({ front }) => front === name);

export function startOnTab(name) {
  useTabStore.setState({ first: name, front: name });
}

export function showTab(name) {
  useTabStore.setState({ front: name });
}

export function showFirstTab() {
  showTab(useTabStore.getState().first);
}
