/** A FeatureCollection that `readNeighborhoods` reads back unchanged. */
export function writeNeighborhoods(neighborhoods) {
  const features = neighborhoods.map(({ id, name, polygon, active }) => ({
    type: 'Feature',
    properties: { id, name, active },
    geometry: polygon,
  }));
  return JSON.stringify({ type: 'FeatureCollection', features });
}
