import { create } from 'zustand';

import { SECOND } from '../functions/domain/time.js';
import { fetchServerTime } from '../services/server.js';
import { createPersistedStore } from './persisted.js';

const TICK = 10 * SECOND;

export const useClockOffsetStore = createPersistedStore('clock', { offset: 0 });

/** The app's one clock: the phone's, corrected by the server's. */
export function clockNow() {
  return Date.now() + useClockOffsetStore.getState().offset;
}

/** The same clock in steps, for what is drawn from it. */
export const useClockStore = create(() => ({ now: clockNow() }));

export function tickClock() {
  useClockStore.setState({ now: clockNow() });
}

export async function syncClock() {
  const sentAt = Date.now();
  const serverNow = await fetchServerTime().catch(() => null);
  if (serverNow === null) return;
  // The server read its clock at some point in the round trip. Correct only by what that proves.
  const [least, most] = [serverNow - Date.now(), serverNow - sentAt];
  useClockOffsetStore.setState({ offset: Math.min(Math.max(0, least), most) });
  tickClock();
}

export function startClock() {
  tickClock();
  const timer = setInterval(tickClock, TICK);
  return () => clearInterval(timer);
}
