import { useDeferredValue, useState } from 'react';

import SearchBox from '../forms/SearchBox.js';
import AfterFirstFrame from '../frame/AfterFirstFrame.js';
import NameMatches from './NameMatches.js';

/** A search box that never waits for its matches. */
export default function NeighborhoodFinder({ origin, onChoose }) {
  const [query, setQuery] = useState('');
  const settledQuery = useDeferredValue(query);
  return (
    <>
      <SearchBox value={query} onChangeText={setQuery} autoFocus />
      <AfterFirstFrame>
        <NameMatches query={settledQuery} origin={origin} onChoose={onChoose} />
      </AfterFirstFrame>
    </>
  );
}
