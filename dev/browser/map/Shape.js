import L from 'leaflet';
import { useEffect, useMemo } from 'react';

import { useLayer } from './layers.js';

const edges = new Map();

/** `dashed` or `solid` for each shape that is drawn. A test cannot ask a canvas. */
export const shapeEdges = () => [...edges.values()];

export default function Shape({ outline, fill, stroke, isDashed }) {
  const layer = useMemo(() => L.geoJSON(outline, { interactive: false }), [outline]);
  useLayer(layer);
  useEffect(() => {
    const edge = isDashed ? { weight: 1, dashArray: '4 4' } : { weight: 1.5, dashArray: null };
    layer.setStyle({ ...edge, color: stroke, fillColor: fill, fillOpacity: 1 });
    edges.set(layer, isDashed ? 'dashed' : 'solid');
    return () => edges.delete(layer);
  }, [layer, fill, stroke, isDashed]);
  return null;
}
