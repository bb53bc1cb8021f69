import { memo } from 'react';

import { BANDS, translucent } from '../../constants/theme.js';
import { useAdapters } from '../../contexts/AdaptersContext.js';
import { bandOf } from '../../functions/domain/ranking.js';
import usePalette from '../../hooks/display/usePalette.js';
import { useCountyStore } from '../../stores/county.js';

const BandShape = memo(function BandShape({ outline, band }) {
  const { map } = useAdapters();
  const { muted } = usePalette();
  const { color } = BANDS[band];
  return (
    <map.Shape
      outline={outline}
      fill={color ? translucent(color, 0.58) : 'transparent'}
      stroke={color ?? translucent(muted, 0.7)}
      isDashed={!color}
    />
  );
});

/** Drawn in name order, so that a new ranking moves no native view. */
function NeighborhoodShapes({ isTinted = true }) {
  const { neighborhoods, byId } = useCountyStore();
  return neighborhoods.map(({ id, polygon }) => (
    <BandShape
      key={id}
      outline={polygon}
      band={isTinted ? bandOf(byId.get(id).standing.score) : 'none'}
    />
  ));
}

export default memo(NeighborhoodShapes);
