import Supercluster from 'supercluster';

import { findSpot, spotAt } from './boxes.js';

const PIN_SIZES = { event: { width: 52, height: 24 }, sponsor: { width: 96, height: 24 } };
const TILE_POINTS = 256;

/** Indexes events or sponsors once, so that each pan or zoom only looks its pins up. */
export function indexPins(kind, items) {
  const features = items
    .filter(({ location }) => location)
    .map((item) => ({
      type: 'Feature',
      properties: item,
      geometry: { type: 'Point', coordinates: [item.location.lng, item.location.lat] },
    }));
  const options = { radius: PIN_SIZES[kind].width + 8, extent: TILE_POINTS, maxZoom: 22 };
  return { kind, clusters: new Supercluster(options).load(features) };
}

export function pinsIn({ kind, clusters }, { bounds: { west, south, east, north }, width }) {
  const zoom = Math.log2((360 * width) / TILE_POINTS / (east - west));
  return clusters.getClusters([west, south, east, north], zoom).map(({ geometry, properties }) => {
    const { cluster_id: clusterId, point_count: count = 1 } = properties;
    const leaves = () => clusters.getLeaves(clusterId, Infinity).map((leaf) => leaf.properties);
    return {
      key: `${kind}-${clusterId ?? properties.id}`,
      kind,
      count,
      point: { lng: geometry.coordinates[0], lat: geometry.coordinates[1] },
      listItems: count > 1 ? leaves : () => [properties],
    };
  });
}

/** A pin is never left out. It steps up or down to find room, if there is any. */
export function nudged(pin, view, taken) {
  const size = PIN_SIZES[pin.kind];
  return { ...pin, ...(findSpot(pin.point, view, size, taken) ?? spotAt(pin.point, view, size)) };
}
