import { EMPTY_LEDGER, limitRefusal, windowRefusal } from '../../functions/domain/reportLimits.js';
import { useClockStore } from '../../stores/clock.js';
import { myLedgersFeed } from '../../stores/feeds/personalFeeds.js';
import { waitingIn } from '../../stores/outbox/box.js';
import { useOutboxStore } from '../../stores/outbox/outbox.js';
import { usePhaseStore } from '../../stores/phase.js';
import useFeed from '../data/useFeed.js';
import { useUid } from '../data/useUser.js';

/** What to know before filling in a report here, such as that the server would refuse it. */
export default function useReportWarning(neighborhoodId) {
  const season = usePhaseStore((state) => state.season);
  const ledger = useFeed(myLedgersFeed(useUid(), season.year)).data?.[0] ?? EMPTY_LEDGER;
  const isWaiting = useOutboxStore(({ entries }) =>
    Boolean(waitingIn(entries, 'report', neighborhoodId)),
  );
  const refusal = useClockStore(
    ({ now }) => (windowRefusal(season, now) ?? limitRefusal(ledger, neighborhoodId, now))?.message,
  );
  return (
    refusal ??
    (isWaiting && 'Your last report here is still waiting. Only one of the two will count.')
  );
}
