import { myVotesFeed } from '../../stores/feeds/personalFeeds.js';
import { waitingIn } from '../../stores/outbox/box.js';
import { useOutboxStore } from '../../stores/outbox/outbox.js';
import { usePhaseStore } from '../../stores/phase.js';
import useFeed from './useFeed.js';
import { useUid } from './useUser.js';

export function useMyVotes() {
  const year = usePhaseStore(({ season }) => season.year);
  return useFeed(myVotesFeed(useUid(), year));
}

/** My vote for a neighborhood, sent or waiting. Null if there is none, undefined if not known. */
export function useMyVote(neighborhoodId) {
  const { data: votes } = useMyVotes();
  const waiting = useOutboxStore(({ entries }) => waitingIn(entries, 'vote', neighborhoodId));
  const sent = votes && (votes.find((vote) => vote.neighborhoodId === neighborhoodId) ?? null);
  return waiting?.payload ?? sent;
}
