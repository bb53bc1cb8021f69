import { useMemo } from 'react';

import { mySavesFeed } from '../../stores/feeds/personalFeeds.js';
import { useOutboxStore } from '../../stores/outbox/outbox.js';
import { savedIdsOf, useNightOrderStore } from '../../stores/saves.js';
import useFeed from './useFeed.js';
import { useUid } from './useUser.js';

/** The ids of my saved neighborhoods, in the family's order, as a feed. */
export default function useSavedIds() {
  const { data: saves, status } = useFeed(mySavesFeed(useUid()));
  const entries = useOutboxStore((box) => box.entries);
  const order = useNightOrderStore(({ ids }) => ids);
  const ids = useMemo(() => savedIdsOf(saves ?? [], entries, order), [saves, entries, order]);
  return { data: saves || ids.length > 0 ? ids : undefined, status };
}
