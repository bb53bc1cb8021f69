import { fetchCollection, watchCollection } from './listeners.js';

// A bundle is a list that the server has packed into a few documents.

function joinParts(parts) {
  return {
    version: parts[0]?.version ?? null,
    entries: parts.sort((a, b) => a.id - b.id).flatMap((part) => JSON.parse(part.entries)),
  };
}

export async function fetchBundle(name) {
  return joinParts(await fetchCollection(name));
}

export function watchBundle(name, shape, observer) {
  const onData = (parts) => observer.onData(shape(joinParts(parts).entries));
  return watchCollection(name, {}, { ...observer, onData });
}
