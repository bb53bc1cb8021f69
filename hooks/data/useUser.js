import { profileFeed } from '../../stores/feeds/personalFeeds.js';
import { useSessionStore } from '../../stores/session.js';
import useFeed from './useFeed.js';

const NO_PROFILE = {};

export function useUser() {
  return useSessionStore((session) => session.user);
}

export function useUid() {
  return useSessionStore((session) => session.user?.uid);
}

export function useProfile() {
  return useFeed(profileFeed(useUid())).data ?? NO_PROFILE;
}

export function useIsModerator() {
  const { role, suspendedAt } = useProfile();
  return role === 'moderator' && !suspendedAt;
}
