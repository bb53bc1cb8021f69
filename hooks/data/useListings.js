import { useMemo } from 'react';

import { useClockStore } from '../../stores/clock.js';
import { listingsFeed } from '../../stores/feeds/publicFeeds.js';
import useFeed from './useFeed.js';
import useUnhurried from './useUnhurried.js';

/** Verified events that have not ended, by start time. */
export function useEvents() {
  const { data, status } = useFeed(listingsFeed);
  // Moves only when an event ends, so the list keeps its identity from tick to tick.
  const latestEnd = useUnhurried(useClockStore, ({ now }) =>
    data?.events.reduce(
      (latest, { endsAt }) => (endsAt <= now ? Math.max(latest, endsAt) : latest),
      0,
    ),
  );
  const events = useMemo(
    () => data?.events.filter(({ endsAt }) => endsAt > latestEnd),
    [data, latestEnd],
  );
  return { data: events, status };
}

export function useSponsors() {
  const { data, status } = useFeed(listingsFeed);
  return { data: data?.sponsors, status };
}
