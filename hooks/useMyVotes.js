import { myVotesFeed } from '../stores/feeds/personalFeeds.js';
import { useOutboxStore } from '../stores/outbox/outbox.js';
import { usePhaseStore } from '../stores/phase.js';
import useFeed from './useFeed.js';
import { useUid } from './useUser.js';

export function useMyVotes() {
  const year = usePhaseStore(({ season }) => season.year);
  return useFeed(myVotesFeed(useUid(), year));
}

/** My vote for a neighborhood, sent or waiting. Null if there is none, undefined if not known. */
export function useMyVote(neighborhoodId) {
  const isForIt = (vote) => vote.neighborhoodId === neighborhoodId;
  const { data: votes } = useMyVotes();
  const waiting = useOutboxStore(({ entries }) =>
    entries.find(({ kind, payload }) => kind === 'vote' && isForIt(payload)),
  );
  return waiting?.payload ?? (votes && (votes.find(isForIt) ?? null));
}
