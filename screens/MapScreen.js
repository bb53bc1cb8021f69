import EmptyState from '../components/feedback/EmptyState.js';
import Page from '../components/frame/Page.js';
import SearchButton from '../components/frame/SearchButton.js';
import TabFrame from '../components/frame/TabFrame.js';
import HomeMap from '../components/map/HomeMap.js';
import { PinnedText } from '../components/ui/Type.js';
import { useAdapters } from '../contexts/AdaptersContext.js';
import useFeedStatus from '../hooks/data/useFeedStatus.js';
import { boardFeed } from '../stores/feeds/publicFeeds.js';
import { useMapViewStore } from '../stores/mapView.js';
import { usePhaseStore } from '../stores/phase.js';
import { showTab } from '../stores/tabs.js';
import { dotted } from '../utils/text/phrases.js';

export default function MapScreen() {
  const { map } = useAdapters();
  const { phase, text } = usePhaseStore();
  const attempt = useMapViewStore((mapView) => mapView.attempt);
  const isFresh = useFeedStatus(boardFeed) === 'live';

  return (
    <TabFrame
      eyebrow={dotted(text.status, phase === 'live' && isFresh && 'up to date')}
      title="Porchglow"
      actions={<SearchButton />}
      hasBanners={!map}
    >
      {map ? (
        <PinnedText>
          <HomeMap key={attempt} />
        </PinnedText>
      ) : (
        <Page>
          <EmptyState
            drawing="map"
            title="The map isn't available"
            message="Every neighborhood and its score is in Rankings."
            action={{ title: 'See Rankings', onPress: () => showTab('Rankings') }}
          />
        </Page>
      )}
    </TabFrame>
  );
}
