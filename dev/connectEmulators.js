import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';

import { connectFirebase } from '../api/firebase.js';

export function connectEmulators({ projectId, ports }, host, persistence) {
  const options = { projectId, apiKey: 'emulator', appId: 'emulator' };
  const { auth, firestore, functions } = connectFirebase(options, persistence);
  connectAuthEmulator(auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firestore, host, ports.firestore);
  connectFunctionsEmulator(functions, host, ports.functions);
}
