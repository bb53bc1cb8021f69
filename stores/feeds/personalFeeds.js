import { watchMySuggestions } from '../../services/listings.js';
import { watchProfile } from '../../services/profile.js';
import { watchMyLedgers, watchMyReports } from '../../services/reports.js';
import { watchMySaves } from '../../services/saves.js';
import { watchMyVotes } from '../../services/votes.js';
import { forgetFeeds, useFeedStore } from './feedStore.js';

const prefixOf = (uid) => `user:${uid}:`;

/** Makes `(uid, ...args) => feed`, which gives null while nobody is signed in. */
function personalFeed(name, watch) {
  return (uid, ...args) =>
    uid
      ? {
          key: prefixOf(uid) + [name, ...args].join(':'),
          isSaved: true,
          watch: (observer) => watch(uid, ...args, observer),
        }
      : null;
}

export const profileFeed = personalFeed('profile', watchProfile);
export const myVotesFeed = personalFeed('votes', watchMyVotes);
export const mySuggestionsFeed = personalFeed('suggestions', watchMySuggestions);
export const myReportsFeed = personalFeed('reports', watchMyReports);
export const mySavesFeed = personalFeed('saves', watchMySaves);
export const myLedgersFeed = personalFeed('ledgers', watchMyLedgers);

export function forgetPersonalFeeds(uid) {
  const keys = Object.keys(useFeedStore.getState());
  forgetFeeds(keys.filter((key) => key.startsWith(prefixOf(uid))));
}
