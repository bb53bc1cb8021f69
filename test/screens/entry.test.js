import '../../index.js';

import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import * as Location from 'expo-location';
import { getApp } from 'firebase/app';

import { SETTINGS } from './support/renderApp.js';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));

const [[Root]] = registerRootComponent.mock.calls;

test('a build without its Firebase settings names those that are missing', async () => {
  Constants.expoConfig.extra = { ...SETTINGS, firebase: { projectId: 'demo-screens' } };
  console.error.mockImplementation(() => {});
  render(<Root />);
  expect(await screen.findByText(/without FIREBASE_API_KEY, FIREBASE_APP_ID\./)).toBeVisible();
  console.error.mockClear();
});

test('the shipped entry connects to Firebase and opens on onboarding', async () => {
  Constants.expoConfig.extra = SETTINGS;
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: false });
  render(<Root />);
  expect(await screen.findByText('Welcome to Porchglow')).toBeVisible();
  expect(getApp().options).toEqual(SETTINGS.firebase);
});
