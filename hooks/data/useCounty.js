import { useCountyStore } from '../../stores/county.js';
import { boardFeed } from '../../stores/feeds/publicFeeds.js';
import { provenAbsent } from '../../utils/feedItem.js';
import useFeedStatus from './useFeedStatus.js';
import useUnhurried from './useUnhurried.js';

/** The county as a feed, whose data is `select(county)` once it has loaded. */
function useCounty(select) {
  const status = useFeedStatus(boardFeed);
  const data = useUnhurried(useCountyStore, (county) =>
    county.isLoaded ? select(county) : undefined,
  );
  return { data, status };
}

export function useNeighborhoods() {
  return useCounty((county) => county.neighborhoods);
}

export function useRanked() {
  return useCounty((county) => county.ranked);
}

/** The data is `{ neighborhood, standing, rank }`, or null if there is no such neighborhood. */
export function useRankedRow(id) {
  return provenAbsent(useCounty((county) => county.byId.get(id)));
}

export function useNeighborhoodName(id) {
  return useCountyStore(({ byId }) => byId.get(id)?.neighborhood.name ?? 'No longer on the map');
}

/** Whether what is on screen has stopped being kept fresh. */
export function useIsCutOff() {
  return ['offline', 'failed'].includes(useFeedStatus(boardFeed));
}

/** A badge that can no longer be confirmed must not pass for a current one. */
export function useRunningLowText() {
  return useIsCutOff() ? 'Was low' : 'Running low';
}
