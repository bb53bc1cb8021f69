import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { create } from 'zustand';

import { pauseListeners, resumeListeners } from '../services/listeners.js';

export const useConnectionStore = create(() => ({ isOffline: false, isInBackground: false }));

/**
 * Calls back when there is new hope of reaching the server: on a reconnect or a return to the app.
 */
export function onChanceToConnect(callback) {
  return useConnectionStore.subscribe((now, before) => {
    const hasReturned = before.isInBackground && !now.isInBackground;
    if (hasReturned || (before.isOffline && !now.isOffline)) callback();
  });
}

/** Firestore can wait a minute between tries. Restarting its stream skips the wait. */
export async function reconnect() {
  await pauseListeners();
  if (!useConnectionStore.getState().isInBackground) await resumeListeners();
}

function record(name, value) {
  if (useConnectionStore.getState()[name] === value) return;
  useConnectionStore.setState({ [name]: value });
  reconnect();
}

export function startConnection() {
  // Firestore's own stream tells whether the server answers, so NetInfo need not ping anyone.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  // The flag is null while unknown.
  const stopNetInfo = NetInfo.addEventListener(({ isConnected }) =>
    record('isOffline', isConnected === false),
  );
  const appState = AppState.addEventListener('change', (state) => {
    record('isInBackground', state === 'background');
    if (state === 'active') NetInfo.refresh();
  });
  return () => {
    stopNetInfo();
    appState.remove();
  };
}
