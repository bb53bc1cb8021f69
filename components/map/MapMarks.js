import { useMemo } from 'react';

import useOpenNeighborhood from '../../hooks/useOpenNeighborhood.js';
import { useCountyStore } from '../../stores/county.js';
import { placeLabels } from '../../utils/mapLabels.js';
import NeighborhoodLabel from './NeighborhoodLabel.js';

/** Everything that stands on the home map, placed so that nothing piles up. */
export default function MapMarks({ view }) {
  const openNeighborhood = useOpenNeighborhood();
  const ranked = useCountyStore((county) => county.ranked);
  const labels = useMemo(() => placeLabels(ranked, view), [ranked, view]);

  return labels.map(({ row: { neighborhood, standing }, form }) => (
    <NeighborhoodLabel
      key={neighborhood.id}
      neighborhood={neighborhood}
      score={standing.score}
      runningLow={standing.runningLow}
      onChoose={openNeighborhood}
      {...form}
    />
  ));
}
