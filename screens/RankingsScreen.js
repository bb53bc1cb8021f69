import { ListPage } from '../components/frame/Page.js';
import SearchButton from '../components/frame/SearchButton.js';
import TabFrame from '../components/frame/TabFrame.js';
import MapFailureBanner from '../components/map/MapFailureBanner.js';
import { NO_COVERAGE } from '../components/neighborhood/emptyStates.js';
import RankedCard from '../components/neighborhood/RankedCard.js';
import OffSeasonCard from '../components/planning/OffSeasonCard.js';
import ChipBar, { filteredOut } from '../components/ui/ChipBar.js';
import { UNDER_HEADER } from '../constants/theme.js';
import { useRanked } from '../hooks/data/useCounty.js';
import useRankingFilters from '../hooks/data/useRankingFilters.js';
import useOpenNeighborhood from '../hooks/navigation/useOpenNeighborhood.js';
import { useIsOffSeason, usePhaseStore } from '../stores/phase.js';
import { kilometersTo, milesText } from '../utils/map/geography.js';
import { dotted } from '../utils/text/phrases.js';

export default function RankingsScreen() {
  const openNeighborhood = useOpenNeighborhood();
  const { text } = usePhaseStore();
  const isOffSeason = useIsOffSeason();
  const { data: ranked, status } = useRanked();
  const { chips, rows, origin } = useRankingFilters(ranked);

  return (
    <TabFrame
      eyebrow={dotted('Knox County', text.occasion)}
      title="Rankings"
      actions={<SearchButton />}
    >
      <MapFailureBanner style={UNDER_HEADER} />
      <ChipBar {...chips} />
      <ListPage
        feed={{ data: rows, status }}
        empty={ranked?.length ? filteredOut(chips.onChange) : NO_COVERAGE}
        header={isOffSeason && ranked ? <OffSeasonCard /> : null}
        keyExtractor={(row) => row.neighborhood.id}
        renderItem={({ item }) => (
          <RankedCard
            row={item}
            distance={origin && milesText(kilometersTo(item.neighborhood, origin))}
            onChoose={openNeighborhood}
          />
        )}
      />
    </TabFrame>
  );
}
