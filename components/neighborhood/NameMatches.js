import { sortBy } from 'es-toolkit';
import { memo, useMemo } from 'react';

import { useRanked } from '../../hooks/data/useCounty.js';
import { kilometersBetween } from '../../utils/map/geography.js';
import { searchByName } from '../../utils/nameSearch.js';
import { ListPage } from '../frame/Page.js';
import { NO_COVERAGE, NO_MATCH } from './emptyStates.js';
import RankedCard from './RankedCard.js';

function nearestFirst(ranked, origin) {
  const measured = ranked.map((row) => ({
    row,
    away: kilometersBetween(origin, row.neighborhood.centroid),
  }));
  return sortBy(measured, ['away']).map(({ row }) => row);
}

/** Lists by rank, or by nearness if there is an `origin`. */
function NameMatches({ query, origin, onChoose }) {
  const { data: ranked, status } = useRanked();
  const rows = useMemo(
    () => (ranked && origin ? nearestFirst(ranked, origin) : ranked),
    [ranked, origin],
  );
  const data = useMemo(
    () => rows && searchByName(rows, query, (row) => row.neighborhood),
    [rows, query],
  );
  return (
    <ListPage
      feed={{ data, status }}
      empty={ranked?.length ? NO_MATCH : NO_COVERAGE}
      keyExtractor={(row) => row.neighborhood.id}
      renderItem={({ item }) => <RankedCard row={item} onChoose={onChoose} />}
    />
  );
}

export default memo(NameMatches);
