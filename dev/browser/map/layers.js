import { createContext, use, useEffect } from 'react';

export const LeafletContext = createContext(null);

export function useLayer(layer) {
  const leaflet = use(LeafletContext);
  useEffect(() => {
    layer.addTo(leaflet);
    return () => layer.remove();
  }, [layer, leaflet]);
}
