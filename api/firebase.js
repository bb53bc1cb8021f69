import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { getFirestore, setLogLevel } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';

const SETTING_NAMES = {
  apiKey: 'FIREBASE_API_KEY',
  projectId: 'FIREBASE_PROJECT_ID',
  appId: 'FIREBASE_APP_ID',
};

export class MissingSettings extends Error {}

/** Starts Firebase's default app, which services/ use. Safe to repeat. Its cache is memory only. */
export function connectFirebase(options, persistence) {
  const missing = Object.keys(SETTING_NAMES).filter((key) => !options[key]);
  if (missing.length > 0) {
    const names = missing.map((key) => SETTING_NAMES[key]).join(', ');
    throw new MissingSettings(`This build was made without ${names}.`);
  }
  // Firestore logs a lost connection as an error. Here it is routine, and has its own banner.
  setLogLevel('silent');
  const app = initializeApp(options);
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app),
  };
}
