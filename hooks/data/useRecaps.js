import { orderBy } from 'es-toolkit';
import memoizeOne from 'memoize-one';

import { useCountyStore } from '../../stores/county.js';
import { useFeedStore } from '../../stores/feeds/feedStore.js';

const ENOUGH_REPORTS = 3;

const bestFirst = memoizeOne((bundle, neighborhoods) => {
  const names = new Map(neighborhoods.map(({ id, name }) => [id, name]));
  const named = (bundle?.entries ?? [])
    .filter(({ id }) => names.has(id))
    .map((recap) => ({ ...recap, name: names.get(recap.id) }));
  return orderBy(named, [({ count }) => count >= ENOUGH_REPORTS, 'score', 'count'], ['desc']);
});

/** How last Halloween went in each neighborhood that is on the map, best first. */
export default function useRecaps() {
  return bestFirst(
    useFeedStore((feeds) => feeds.recaps?.data),
    useCountyStore((county) => county.neighborhoods),
  );
}
