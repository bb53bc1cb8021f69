import { memo } from 'react';

import { BANDS, translucent } from '../../constants/theme.js';
import { useAdapters } from '../../contexts/AdaptersContext.js';
import { bandOf } from '../../functions/domain/ranking.js';
import useUnhurried from '../../hooks/data/useUnhurried.js';
import usePalette from '../../hooks/display/usePalette.js';
import { useCountyStore } from '../../stores/county.js';
import { boundsMeet } from '../../utils/map/geography.js';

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

/** All, or those `within` bounds. In name order, so that a new ranking moves no native view. */
function NeighborhoodShapes({ isTinted = true, within }) {
  const { neighborhoods, byId } = useUnhurried(useCountyStore, (county) => county);
  const drawn = neighborhoods.filter(({ bounds }) => !within || boundsMeet(bounds, within));
  return drawn.map(({ id, polygon }) => (
    <BandShape
      key={id}
      outline={polygon}
      band={isTinted ? bandOf(byId.get(id).standing.score) : 'none'}
    />
  ));
}

export default memo(NeighborhoodShapes);
