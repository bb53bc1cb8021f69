import { uniqBy } from 'es-toolkit';
import { useMemo } from 'react';

import { compareNames } from '../../functions/domain/ranking.js';
import { offTheMapFeed } from '../../stores/feeds/moderatorFeeds.js';
import { useNeighborhoods } from './useCounty.js';
import useFeed from './useFeed.js';

/**
 * Every neighborhood, by name, as a feed. The phone already holds those on the map, so only the
 * rest are read. Only those have an `active` field, which is false.
 */
export default function useEveryNeighborhood() {
  const onTheMap = useNeighborhoods();
  const offTheMap = useFeed(offTheMapFeed);
  const data = useMemo(() => {
    if (!onTheMap.data || !offTheMap.data) return undefined;
    // One that has just been taken off is in both for a moment.
    return uniqBy([...offTheMap.data, ...onTheMap.data], ({ id }) => id).sort(compareNames);
  }, [onTheMap.data, offTheMap.data]);
  return { data, status: (onTheMap.data ? offTheMap : onTheMap).status };
}
