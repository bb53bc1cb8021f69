import { getAuth } from 'firebase/auth';
import { getFunctions, httpsCallable } from 'firebase/functions';

import { Refusal } from '../functions/domain/Refusal.js';
import { SECOND } from '../functions/domain/time.js';

export const REQUEST_TIMEOUT = 12 * SECOND;
const POLL_GAP = 10 * SECOND;

const ENDED_SESSION = [
  'auth/user-token-expired',
  'auth/user-disabled',
  'auth/invalid-refresh-token',
];

export const unreachable = () =>
  new Refusal('unreachable', "We couldn't reach Porchglow. Check your signal and try again.");

export const sessionEnded = () =>
  new Refusal('signed-out', 'Your session has ended. Please sign in again.');

/** Gets a new token, and signs out if the session has ended for good. */
export async function refreshSession() {
  const auth = getAuth();
  if (!auth.currentUser) throw sessionEnded();
  try {
    await auth.currentUser.getIdToken(true);
  } catch (error) {
    if (!ENDED_SESSION.includes(error.code)) throw unreachable();
    await auth.signOut();
    throw sessionEnded();
  }
}

/** Calls a Cloud Function. Whatever goes wrong is thrown as a `Refusal`. */
export async function callServer(name, input, timeout = REQUEST_TIMEOUT) {
  async function call() {
    try {
      return (await httpsCallable(getFunctions(), name, { timeout })(input)).data;
    } catch ({ code, details }) {
      if (details?.reason) throw new Refusal(details.reason, details.message);
      throw code === 'functions/unauthenticated' ? sessionEnded() : unreachable();
    }
  }

  try {
    return await call();
  } catch (refusal) {
    // The SDK sends a call signed out if a token refresh fails, and an old token lacks a new role.
    if (!['signed-out', 'not-allowed'].includes(refusal.reason)) throw refusal;
    await refreshSession();
    return call();
  }
}

/** Watches a callable's answer, for data that the rules let no phone listen to. */
export function pollServer(name, input, { onData, onError }) {
  let timer;
  let isStopped = false;
  function ask() {
    callServer(name, input).then(
      (answer) => {
        if (isStopped) return;
        timer = setTimeout(ask, POLL_GAP);
        onData(answer);
      },
      (refusal) => isStopped || onError(refusal),
    );
  }
  ask();
  return () => {
    isStopped = true;
    clearTimeout(timer);
  };
}

export async function fetchServerTime() {
  return (await callServer('serverTime')).now;
}
