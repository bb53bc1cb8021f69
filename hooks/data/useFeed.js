import { useEffect, useEffectEvent } from 'react';

import { openFeed, useFeedStore } from '../../stores/feeds/feedStore.js';
import useFeedStatus from './useFeedStatus.js';
import useUnhurried from './useUnhurried.js';

/** A feed's `{ data, status }`, kept fresh while the caller is mounted. `feed` may be null. */
export default function useFeed(feed) {
  const key = feed?.key;
  const open = useEffectEvent(() => openFeed(feed));
  useEffect(() => (key ? open() : undefined), [key]);

  const data = useUnhurried(useFeedStore, (feeds) => feeds[key]?.data);
  return { data, status: useFeedStatus(feed) };
}
