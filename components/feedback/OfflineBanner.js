import { useIsCutOff } from '../../hooks/data/useCounty.js';
import { clockNow } from '../../stores/clock.js';
import { useFeedStore } from '../../stores/feeds/feedStore.js';
import { momentText } from '../../utils/text/timeText.js';
import Banner from './Banner.js';
import { RETRY } from './FeedState.js';

export default function OfflineBanner({ style }) {
  const isCutOff = useIsCutOff();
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
