import { useAdapters } from '../contexts/AdaptersContext.js';
import { clockNow } from '../stores/clock.js';
import { useFeedStore } from '../stores/feeds/feedStore.js';
import { shareTextOf } from '../utils/text/shareText.js';
import useAction from './useAction.js';

/** Returns the function that shares ranked rows as text. */
export default function useShareRows() {
  const { shareText } = useAdapters();
  const [share] = useAction((rows) => {
    const { status, asOf } = useFeedStore.getState().board;
    return shareText(shareTextOf(rows, status === 'live' ? clockNow() : asOf));
  });
  return share;
}
