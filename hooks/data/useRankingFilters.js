import { useMemo, useState } from 'react';

import { TAG_LABELS } from '../../constants/questions.js';
import { bandOf } from '../../functions/domain/ranking.js';
import { VOTE_TAGS } from '../../functions/domain/vote.js';
import { locate, useLocationStore } from '../../stores/location.js';
import { kilometersTo } from '../../utils/map/geography.js';
import useAction from '../useAction.js';

const NEAR_KILOMETERS = 5;

const FILTERS = [
  { key: 'family', label: 'Family-friendly', keeps: (row) => row.standing.familyFriendly },
  {
    key: 'strong',
    label: 'Strong activity',
    keeps: (row) => bandOf(row.standing.score) === 'strong',
  },
  {
    key: 'near',
    label: 'Near me',
    keeps: (row, origin) => kilometersTo(row.neighborhood, origin) <= NEAR_KILOMETERS,
  },
  ...VOTE_TAGS.map((tag) => ({
    key: tag,
    label: TAG_LABELS[tag],
    keeps: (row) => row.standing.tags.includes(tag),
  })),
];

/** The props of the chips, the `rows` that pass them, and the `origin` while Near me is on. */
export default function useRankingFilters(ranked) {
  const { isAllowed, position } = useLocationStore();
  const [chosen, setChosen] = useState([]);
  const filters = useMemo(
    () => FILTERS.filter(({ key }) => key !== 'near' || isAllowed),
    [isAllowed],
  );
  const isNearOn = isAllowed && chosen.includes('near');

  const [findMe] = useAction(() =>
    locate().catch((error) => {
      setChosen((keys) => keys.filter((key) => key !== 'near'));
      throw error;
    }),
  );

  function onChange(keys) {
    setChosen(keys);
    if (keys.includes('near') && !isNearOn) findMe();
  }

  const rows = useMemo(() => {
    if (isNearOn && !position) return undefined;
    const active = filters.filter(({ key }) => chosen.includes(key));
    return ranked?.filter((row) => active.every(({ keeps }) => keeps(row, position)));
  }, [ranked, filters, chosen, isNearOn, position]);

  return { chips: { filters, chosen, onChange }, rows, origin: isNearOn ? position : null };
}
