import { once } from 'es-toolkit';
import { browserLocalPersistence } from 'firebase/auth';

import { signIn } from '../../services/auth.js';
import { useMapViewStore } from '../../stores/mapView.js';
import { connectEmulators } from '../connectEmulators.js';
import { createMemoryPushGateway } from '../memoryPushGateway.js';
import { coverScreensAsAPhoneDoes } from './coveredScreens.js';
import DateTimeInput from './DateTimeInput.js';
import { hasFault, stack } from './environment.js';
import * as files from './files.js';
import * as handoffs from './handoffs.js';
import * as leafletMap from './map/index.js';
import { shapeEdges } from './map/Shape.js';

export { default as Surround } from './PhoneColumn.js';

coverScreensAsAPhoneDoes();

export const adapters = {
  connect: once(() => connectEmulators(stack, location.hostname, browserLocalPersistence)),
  map: hasFault('noMapsKey') ? null : leafletMap,
  pushGateway: hasFault('noPush')
    ? undefined
    : createMemoryPushGateway(() => hasFault('pushRefused')),
  DateTimeInput,
  ...files,
  ...handoffs,
  secureStorage: {
    getItem: async (key) => localStorage.getItem(`secure:${key}`),
    setItem: async (key, value) => localStorage.setItem(`secure:${key}`, value),
  },
};

// For browser tests and the console.
globalThis.porchglow = {
  adapters,
  signIn,
  shapeEdges,
  mapCenter: () => useMapViewStore.getState().center,
};
