import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

const ADULT_KEY = 'adultConfirmed';
// The iOS keychain outlives an uninstall. AsyncStorage does not, so it tells a fresh install.
const INSTALL_KEY = 'onboarded';

export const useOnboardingStore = create(() => ({ isDone: false }));

export async function restoreOnboarding(secureStorage) {
  const answers = await Promise.allSettled([
    secureStorage.getItem(ADULT_KEY),
    AsyncStorage.getItem(INSTALL_KEY),
  ]);
  useOnboardingStore.setState({ isDone: answers.every(({ value }) => value === 'yes') });
}

/** If the answer cannot be saved, the worst that follows is being asked again. */
export async function finishOnboarding(secureStorage) {
  await Promise.allSettled([
    secureStorage.setItem(ADULT_KEY, 'yes'),
    AsyncStorage.setItem(INSTALL_KEY, 'yes'),
  ]);
  useOnboardingStore.setState({ isDone: true });
}
