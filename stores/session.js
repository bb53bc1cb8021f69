import { noop } from 'es-toolkit';

import { watchUser } from '../services/auth.js';
import { createProfile } from '../services/profile.js';
import { onceLive, openFeed } from './feeds/feedStore.js';
import { forgetPersonalFeeds, profileFeed } from './feeds/personalFeeds.js';
import { createPersistedStore } from './persisted.js';

/** Kept on the phone, because on a weak signal Firebase takes long to say who is signed in. */
export const useSessionStore = createPersistedStore('session', { user: null });

/** Runs `start(uid)` for each user who signs in, and what it returns when they leave. */
export function whileSignedIn(start) {
  const startFor = (user) => (user ? start(user.uid) : noop);
  let stop = startFor(useSessionStore.getState().user);
  const unsubscribe = useSessionStore.subscribe(({ user }, before) => {
    if (user?.uid === before.user?.uid) return;
    stop();
    stop = startFor(user);
  });
  return () => {
    unsubscribe();
    stop();
  };
}

/** The profile is made when it is found missing, which also mends a sign-up that was cut off. */
function keepProfile(uid) {
  const feed = profileFeed(uid);
  const stopChecking = onceLive(feed, ({ createdAt, deletedAt }) => {
    if (!createdAt && !deletedAt) createProfile(uid).catch(noop);
  });
  const close = openFeed(feed);
  return () => {
    stopChecking();
    close();
  };
}

export function startSession() {
  const stopProfile = whileSignedIn(keepProfile);
  const stopWatching = watchUser((user) => {
    const before = useSessionStore.getState().user;
    useSessionStore.setState({ user });
    if (before && before.uid !== user?.uid) forgetPersonalFeeds(before.uid);
  });
  return () => {
    stopWatching();
    stopProfile();
  };
}
