import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
// eslint-disable-next-line import/named -- only the package's React Native entry exports it
import { getReactNativePersistence } from 'firebase/auth';
import { Platform } from 'react-native';

import { connectFirebase } from '../firebase.js';
import { readSettings, requireSettings } from '../settings.js';
import DateTimeInput from './DateTimeInput.js';
import * as files from './files.js';
import * as googleMap from './googleMap.js';
import * as handoffs from './handoffs.js';

export const AUTH_PERSISTENCE = getReactNativePersistence(AsyncStorage);

/** What `App` stands on, as a phone provides it. docs/architecture.md describes each. */
export function createPhoneAdapters() {
  return {
    connect: () => connectFirebase(requireSettings().firebase, AUTH_PERSISTENCE),
    // Google's map crashes the app when it is mounted without a key.
    map: readSettings().hasMapsKey[Platform.OS] ? googleMap : null,
    DateTimeInput,
    ...files,
    ...handoffs,
    secureStorage: { getItem: SecureStore.getItemAsync, setItem: SecureStore.setItemAsync },
  };
}
