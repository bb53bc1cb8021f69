import { readFileSync } from 'node:fs';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, setDoc, setLogLevel } from 'firebase/firestore';

let environment;

setLogLevel('silent');

beforeAll(async () => {
  environment = await initializeTestEnvironment({
    projectId: `demo-rules-${process.env.JEST_WORKER_ID}`,
    firestore: { rules: readFileSync('firestore.rules', 'utf8') },
  });
});
beforeEach(() => environment.clearFirestore());
afterAll(() => environment.cleanup());

export const as = (uid, claims) => environment.authenticatedContext(uid, claims).firestore();

export const signedOut = () => environment.unauthenticatedContext().firestore();

/** Writes `{ path: fields }` as the server would. */
export function given(documents) {
  return environment.withSecurityRulesDisabled((context) => {
    const db = context.firestore();
    return Promise.all(
      Object.entries(documents).map(([path, data]) => setDoc(doc(db, path), data)),
    );
  });
}

export function verdict(request) {
  return request.then(
    () => 'allowed',
    (error) => (error.code === 'permission-denied' ? 'refused' : Promise.reject(error)),
  );
}
