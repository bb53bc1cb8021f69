import L from 'leaflet';
import { useMemo } from 'react';

import { COUNTY_OUTLINE } from '../../../functions/domain/knoxCounty.js';
import { HIGHWAYS, RIVERS } from '../../samples/landmarks.js';
import { useLayer } from './layers.js';

/** There is no tile server, so a sketch of the county stands in for streets. */
export default function Backdrop({ palette }) {
  const layer = useMemo(() => {
    const line = (color, weight) => ({ color, weight, fill: false, interactive: false });
    return L.layerGroup([
      L.polyline(RIVERS, line(palette.water, 9)),
      L.polyline(HIGHWAYS, line(palette.isDark ? palette.line : palette.card, 3)),
      L.geoJSON(COUNTY_OUTLINE, line(palette.muted, 1)),
    ]);
  }, [palette]);
  useLayer(layer);
  return null;
}
