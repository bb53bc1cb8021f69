import { onCall } from 'firebase-functions/https';

/** Lets a phone correct its clock, so that it agrees with the server on the phase. */
export const serverTime = onCall(() => ({ now: Date.now() }));
