import { LINK_PATHS, LINK_PREFIX } from '../constants/links.js';

// encodeURIComponent leaves parentheses alone, and in a geo: link they would end the label.
const encodeLabel = (label) =>
  encodeURIComponent(label).replaceAll('(', '%28').replaceAll(')', '%29');

export function appLink(screen, id) {
  return LINK_PREFIX + LINK_PATHS[screen].replace(':id', id);
}

// `os` picks the phone's own maps app. Without it, the link works on anything.

export function directionsLink({ lat, lng }, label, os) {
  if (os === 'ios') return `https://maps.apple.com/?daddr=${lat},${lng}`;
  if (os === 'android') return `geo:0,0?q=${lat},${lng}(${encodeLabel(label)})`;
  return `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}`;
}

/** Opens on the area and drops no pin, which a maps app would turn into somebody's house. */
export function areaLink({ centroid }, os) {
  const center = `${centroid.lat.toFixed(3)},${centroid.lng.toFixed(3)}`;
  if (os === 'ios') return `https://maps.apple.com/?ll=${center}&z=15`;
  if (os === 'android') return `geo:${center}?z=15`;
  return `https://www.google.com/maps/@${center},15z`;
}
