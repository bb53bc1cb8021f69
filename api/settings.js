import Constants from 'expo-constants';

/** What app.config.js took from the environment when the app was built. */
export function readSettings() {
  return Constants.expoConfig.extra;
}
