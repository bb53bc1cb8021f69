import 'react-native-gesture-handler/jestSetup';

import { configure } from '@testing-library/react-native';
import { UIManager } from 'react-native';

import { server as mockServer } from './fakeServer.js';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({
  getMapBoundaries: async () => ({
    northEast: { latitude: 36.05, longitude: -83.83 },
    southWest: { latitude: 35.87, longitude: -84.01 },
  }),
}));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-constants', () => ({
  expoConfig: { version: '1.2.3', extra: { hasMapsKey: {} } },
}));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-location');

jest.mock('../../../services/listeners.js', () => ({
  watchDocument: (path, shape, observer) =>
    mockServer.listen(path, (value) => shape(value ?? null), observer),
  watchCollection: (name, _where, observer) =>
    mockServer.listen(name, (value) => value ?? [], observer),
  pauseListeners: jest.fn(),
  resumeListeners: jest.fn(),
}));
jest.mock('../../../services/bundles.js', () => ({
  ...jest.requireActual('../../../services/bundles.js'),
  fetchBundle: mockServer.fetchBundle,
}));
jest.mock('../../../services/server.js', () => ({
  ...jest.requireActual('../../../services/server.js'),
  callServer: mockServer.call,
  pollServer: (name, _input, observer) => mockServer.listen(name, (value) => value, observer),
  fetchServerTime: async () => Date.now(),
}));
jest.mock('../../../services/auth.js', () => ({
  ...jest.createMockFromModule('../../../services/auth.js'),
  watchUser(onUser) {
    onUser(mockServer.user);
    return () => {};
  },
}));

configure({ asyncUtilTimeout: 20_000 });
UIManager.hasViewManagerConfig = () => true;

let consoleError;
beforeEach(() => {
  // The whole app runs here, and its own timers update it between a test's steps.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  mockServer.reset();
  consoleError = jest.spyOn(console, 'error');
});
afterEach(() => {
  const { calls } = consoleError.mock;
  consoleError.mockRestore();
  expect(calls).toEqual([]);
});
