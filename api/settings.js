import Constants from 'expo-constants';

export class MissingSettings extends Error {}

/** What app.config.js took from the environment when the app was built. */
export function readSettings() {
  const { extra, version } = Constants.expoConfig;
  return { ...extra, version };
}

export function requireSettings() {
  const settings = readSettings();
  const required = {
    FIREBASE_API_KEY: settings.firebase.apiKey,
    FIREBASE_PROJECT_ID: settings.firebase.projectId,
    FIREBASE_APP_ID: settings.firebase.appId,
    CONTACT_EMAIL: settings.contactEmail,
  };
  const missing = Object.keys(required).filter((name) => !required[name]);
  if (missing.length > 0)
    throw new MissingSettings(`This build was made without ${missing.join(', ')}.`);
  return settings;
}
