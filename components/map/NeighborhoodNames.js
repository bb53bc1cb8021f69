import { useMemo } from 'react';

import { NO_STANDING } from '../../functions/domain/standing.js';
import { useCountyStore } from '../../stores/county.js';
import { placeMarks } from '../../utils/map/placeMarks.js';
import NeighborhoodLabel from './NeighborhoodLabel.js';

/** Names with no scores. A tap on one counts as a tap on the map beneath it. */
export default function NeighborhoodNames({ view, onPress }) {
  const neighborhoods = useCountyStore((county) => county.neighborhoods);
  const labels = useMemo(() => {
    const rows = neighborhoods.map((neighborhood) => ({ neighborhood, standing: NO_STANDING }));
    return placeMarks(rows, [], view).labels;
  }, [neighborhoods, view]);

  return labels.map(({ row: { neighborhood }, form, point }) => (
    <NeighborhoodLabel
      key={neighborhood.id}
      neighborhood={neighborhood}
      score={null}
      onChoose={() => onPress(point)}
      {...form}
      {...point}
    />
  ));
}
