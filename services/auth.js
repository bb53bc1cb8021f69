import {
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  getAuth,
  onAuthStateChanged,
  reauthenticateWithCredential,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
} from 'firebase/auth';

import { Refusal } from '../functions/domain/Refusal.js';
import { MINUTE } from '../functions/domain/time.js';
import { callServer, sessionEnded, unreachable } from './server.js';

const NO_MATCH = "That email and password don't match. Try again, or reset your password.";
const WEAK_PASSWORD = 'Please choose a stronger password.';

const MESSAGE_BY_CODE = {
  'auth/invalid-credential': NO_MATCH,
  'auth/user-not-found': NO_MATCH,
  'auth/wrong-password': NO_MATCH,
  'auth/email-already-in-use': 'That email already has an account. Try signing in.',
  'auth/invalid-email': "That doesn't look like an email address.",
  'auth/weak-password': WEAK_PASSWORD,
  'auth/password-does-not-meet-requirements': WEAK_PASSWORD,
  'auth/user-disabled': 'This account has been turned off.',
  'auth/too-many-requests': 'Too many tries. Please wait a few minutes.',
};

function refuse({ code }) {
  throw code in MESSAGE_BY_CODE ? new Refusal(code, MESSAGE_BY_CODE[code]) : unreachable();
}

export function watchUser(onUser) {
  return onAuthStateChanged(getAuth(), (user) =>
    onUser(user && { uid: user.uid, email: user.email }),
  );
}

export async function requireSignedInAs(uid) {
  const auth = getAuth();
  await auth.authStateReady();
  if (auth.currentUser?.uid !== uid) throw sessionEnded();
}

export async function signIn({ email, password }) {
  await signInWithEmailAndPassword(getAuth(), email, password).catch(refuse);
}

export async function signUp({ email, password }) {
  await createUserWithEmailAndPassword(getAuth(), email, password).catch(refuse);
}

/** Succeeds for an unknown address too, so that it does not reveal who has an account. */
export async function requestPasswordReset({ email }) {
  await sendPasswordResetEmail(getAuth(), email).catch((error) => {
    if (error.code !== 'auth/user-not-found') refuse(error);
  });
}

export function signOut() {
  return getAuth().signOut();
}

export async function deleteAccount(password) {
  const user = getAuth().currentUser;
  if (!user) throw sessionEnded();
  const credential = EmailAuthProvider.credential(user.email, password);
  await reauthenticateWithCredential(user, credential).catch(refuse);
  await callServer('deleteAccount', {}, MINUTE);
}
