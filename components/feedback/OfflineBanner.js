import useFeedStatus from '../../hooks/useFeedStatus.js';
import { clockNow } from '../../stores/clock.js';
import { useFeedStore } from '../../stores/feeds/feedStore.js';
import { boardFeed } from '../../stores/feeds/publicFeeds.js';
import { momentText } from '../../utils/timeText.js';
import Banner from './Banner.js';
import { RETRY } from './FeedState.js';

export default function OfflineBanner({ style }) {
  const isCutOff = ['offline', 'failed'].includes(useFeedStatus(boardFeed));
  const asOf = useFeedStore(({ board }) => isCutOff && board?.asOf);
  if (!asOf) return null;
  return (
    <Banner
      icon="cloud-offline"
      title={`Offline · as of ${momentText(asOf, clockNow())}`}
      action={RETRY}
      style={style}
    />
  );
}
