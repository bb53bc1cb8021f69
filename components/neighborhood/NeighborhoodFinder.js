import { useMemo, useState } from 'react';

import { useRanked } from '../../hooks/useCounty.js';
import { searchByName } from '../../utils/nameSearch.js';
import SearchBox from '../forms/SearchBox.js';
import { ListPage } from '../frame/Page.js';
import { NO_COVERAGE, NO_MATCH } from './emptyStates.js';
import RankedCard from './RankedCard.js';

export default function NeighborhoodFinder({ onChoose }) {
  const [query, setQuery] = useState('');
  const { data: ranked, status } = useRanked();
  const data = useMemo(
    () => ranked && searchByName(ranked, query, (row) => row.neighborhood),
    [ranked, query],
  );
  return (
    <>
      <SearchBox value={query} onChangeText={setQuery} autoFocus />
      <ListPage
        feed={{ data, status }}
        empty={ranked?.length ? NO_MATCH : NO_COVERAGE}
        keyExtractor={(row) => row.neighborhood.id}
        renderItem={({ item }) => <RankedCard row={item} onChoose={onChoose} />}
      />
    </>
  );
}
