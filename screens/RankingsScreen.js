import SearchButton from '../components/frame/SearchButton.js';
import TabFrame from '../components/frame/TabFrame.js';
import MapFailureBanner from '../components/map/MapFailureBanner.js';
import RankedList from '../components/neighborhood/RankedList.js';
import { UNDER_HEADER } from '../constants/theme.js';
import { usePhaseStore } from '../stores/phase.js';
import { dotted } from '../utils/text/phrases.js';

export default function RankingsScreen() {
  const { text } = usePhaseStore();
  return (
    <TabFrame
      eyebrow={dotted('Knox County', text.occasion)}
      title="Rankings"
      actions={<SearchButton />}
    >
      <MapFailureBanner style={UNDER_HEADER} />
      <RankedList />
    </TabFrame>
  );
}
