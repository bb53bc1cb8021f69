import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { getFirestore, setLogLevel } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';

/** Starts Firebase's default app, which services/ use. Safe to repeat. Its cache is memory only. */
export function connectFirebase(options, persistence) {
  // Firestore logs a lost connection as an error. Here it is routine, and has its own banner.
  setLogLevel('silent');
  const app = initializeApp(options);
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app),
  };
}
