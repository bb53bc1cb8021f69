import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import * as Location from 'expo-location';
import MapView from 'react-native-maps';

import { createPhoneAdapters } from '../../../api/phone/adapters.js';
import App from '../../../App.js';
import { seasonInPhase } from '../../../dev/samples/seasons.js';
import { useConnectionStore } from '../../../stores/connection.js';
import { useCountyStore } from '../../../stores/county.js';
import { useFeedbackStore } from '../../../stores/feedback.js';
import { useFeedStore } from '../../../stores/feeds/feedStore.js';
import { useMapViewStore } from '../../../stores/mapView.js';
import { ASHWOOD, BIRCHWOOD, CEDAR_HILL } from '../../support/fixtures.js';
import { rowOf } from '../../support/rows.js';
import { server } from './fakeServer.js';

export const SETTINGS = {
  firebase: { apiKey: 'key', projectId: 'demo-screens', appId: 'app' },
  hasMapsKey: { ios: true, android: true },
  contactEmail: 'hello@porchglow.test',
};

const evidence = { confidence: 'medium', itemCount: 4, lastReportAt: Date.now() };
export const ROWS = [
  rowOf('Ashwood', ASHWOOD.polygon, { ...evidence, score: 55, lowBasis: { low: 2, of: 3 } }),
  rowOf('Birchwood', BIRCHWOOD.polygon, { ...evidence, score: 91, familyFriendly: true }),
  rowOf('Cedar', CEDAR_HILL.polygon),
];

/** Does `work`, and lets what it has put off to the next tick happen too. */
export const settle = (work) =>
  act(async () => {
    work?.();
    await new Promise((resolve) => setTimeout(resolve));
  });

/** Lets a screen build what it has put off until after a frame. */
export const nextFrame = () =>
  act(() => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve))));

export async function tap(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await settle(() => fireEvent.press(control));
  await nextFrame();
}

/** Renders the app on the phone's own adapters, past onboarding unless `isNew`. */
export async function renderApp({
  phase = 'live',
  rows = ROWS,
  profile,
  isNew,
  hasLocation = false,
  ...overrides
} = {}) {
  const stores = [
    useFeedStore,
    useCountyStore,
    useMapViewStore,
    useFeedbackStore,
    useConnectionStore,
  ];
  stores.forEach((store) => store.setState(store.getInitialState(), true));
  await AsyncStorage.clear();
  if (!isNew) await AsyncStorage.setItem('onboarded', 'yes');

  Constants.expoConfig.extra = SETTINGS;
  Location.getForegroundPermissionsAsync.mockResolvedValue({
    granted: hasLocation,
    canAskAgain: true,
  });
  if (rows) server.publish(seasonInPhase(phase), rows);
  if (profile) {
    server.user = { uid: 'ann', email: 'ann@porchglow.test' };
    server.set('users/ann', { createdAt: 1, ...profile });
  }

  const secureStorage = { getItem: async () => 'yes', setItem: jest.fn() };
  const adapters = { ...createPhoneAdapters(), connect: jest.fn(), secureStorage, ...overrides };
  render(<App adapters={adapters} />);
  await screen.findAllByRole('heading');
  await settle();
  // One frame for the other tabs, and one for their lists.
  await nextFrame();
  await nextFrame();
  return adapters;
}

/** Does what the native side does once Google's map is up. */
export async function loadMap() {
  const map = screen.UNSAFE_getAllByType(MapView).at(-1);
  const native = map.find((node) => typeof node.type === 'string');
  await settle(() => {
    fireEvent(map.parent, 'layout', { nativeEvent: { layout: { width: 390, height: 760 } } });
    fireEvent(native, 'mapReady');
    fireEvent(native, 'mapLoaded');
  });
  return map;
}
