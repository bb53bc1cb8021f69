import { withTimeout } from 'es-toolkit';
import * as Location from 'expo-location';
import { create } from 'zustand';

import { Refusal } from '../functions/domain/Refusal.js';
import { MINUTE, SECOND } from '../functions/domain/time.js';

/** The position lives here, in memory. It is never saved and never sent. */
export const useLocationStore = create(() => ({ isAllowed: false, canAsk: true, position: null }));

async function recordPermission(answer) {
  const { granted, canAskAgain } = await answer.catch(() => ({ granted: false }));
  useLocationStore.setState({ isAllowed: granted, canAsk: !granted && Boolean(canAskAgain) });
}

export function checkLocationPermission() {
  return recordPermission(Location.getForegroundPermissionsAsync());
}

export function askLocationPermission() {
  return recordPermission(Location.requestForegroundPermissionsAsync());
}

async function readPosition() {
  const { coords } =
    (await Location.getLastKnownPositionAsync({ maxAge: MINUTE })) ??
    (await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced }));
  return { lat: coords.latitude, lng: coords.longitude };
}

export async function locate() {
  try {
    const position = await withTimeout(readPosition, 8 * SECOND);
    useLocationStore.setState({ position });
    return position;
  } catch {
    throw new Refusal('no-position', "We couldn't find where you are. Is location turned on?");
  }
}
