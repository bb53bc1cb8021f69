import { compareNames } from '../functions/domain/ranking.js';
import { watchBundle } from './bundles.js';
import { watchCollection } from './listeners.js';
import { callServer } from './server.js';

function toListings(entries) {
  const all = (kind) => entries.filter((entry) => entry.kind === kind);
  return {
    events: all('event').sort((a, b) => a.startsAt - b.startsAt || a.endsAt - b.endsAt),
    sponsors: all('sponsor').sort(compareNames),
  };
}

export function watchListings(observer) {
  return watchBundle('listings', toListings, observer);
}

export function suggestEvent(event) {
  return callServer('suggestEvent', event);
}

export function watchMySuggestions(uid, observer) {
  return watchCollection('suggestions', { userId: uid }, observer);
}
