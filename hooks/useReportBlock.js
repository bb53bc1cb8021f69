import { EMPTY_LEDGER, limitRefusal, windowRefusal } from '../functions/domain/reportLimits.js';
import { useClockStore } from '../stores/clock.js';
import { myLedgersFeed } from '../stores/feeds/personalFeeds.js';
import { usePhaseStore } from '../stores/phase.js';
import useFeed from './useFeed.js';
import { useUid } from './useUser.js';

/** Why the server would refuse a report here right now, if the phone can tell. */
export default function useReportBlock(neighborhoodId) {
  const season = usePhaseStore((state) => state.season);
  const ledger = useFeed(myLedgersFeed(useUid(), season.year)).data?.[0] ?? EMPTY_LEDGER;
  return useClockStore(
    ({ now }) => (windowRefusal(season, now) ?? limitRefusal(ledger, neighborhoodId, now))?.message,
  );
}
