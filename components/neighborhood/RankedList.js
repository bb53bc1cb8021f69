import { useCallback } from 'react';

import { useRanked } from '../../hooks/data/useCounty.js';
import useRankingFilters from '../../hooks/data/useRankingFilters.js';
import useOpenNeighborhood from '../../hooks/navigation/useOpenNeighborhood.js';
import { useIsOffSeason } from '../../stores/phase.js';
import { kilometersTo, milesText } from '../../utils/map/geography.js';
import { ListPage } from '../frame/Page.js';
import OffSeasonCard from '../planning/OffSeasonCard.js';
import ChipBar, { filteredOut } from '../ui/ChipBar.js';
import { NO_COVERAGE } from './emptyStates.js';
import RankedCard from './RankedCard.js';

/** Every neighborhood, best first, under the chips that filter them. */
export default function RankedList() {
  const openNeighborhood = useOpenNeighborhood();
  const isOffSeason = useIsOffSeason();
  const { data: ranked, status } = useRanked();
  const { chips, rows, origin } = useRankingFilters(ranked);
  const renderRow = useCallback(
    ({ item }) => (
      <RankedCard
        row={item}
        distance={origin && milesText(kilometersTo(item.neighborhood, origin))}
        onChoose={openNeighborhood}
      />
    ),
    [origin, openNeighborhood],
  );

  return (
    <>
      <ChipBar {...chips} />
      <ListPage
        feed={{ data: rows, status }}
        empty={ranked?.length ? filteredOut(chips.onChange) : NO_COVERAGE}
        header={isOffSeason && ranked ? <OffSeasonCard /> : null}
        keyExtractor={(row) => row.neighborhood.id}
        renderItem={renderRow}
      />
    </>
  );
}
