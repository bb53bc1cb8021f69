import { collection, getDocsFromServer, getFirestore } from 'firebase/firestore';

import { watchCollection } from './listeners.js';

// A bundle is a list that the server has packed into a few documents.

function joinParts(parts) {
  return {
    version: parts[0]?.version ?? null,
    entries: parts.sort((a, b) => a.id - b.id).flatMap((part) => JSON.parse(part.entries)),
  };
}

export async function fetchBundle(name) {
  const { docs } = await getDocsFromServer(collection(getFirestore(), name));
  return joinParts(docs.map((part) => ({ ...part.data(), id: part.id })));
}

export function watchBundle(name, shape, observer) {
  const onData = (parts) => observer.onData(shape(joinParts(parts).entries));
  return watchCollection(name, {}, { ...observer, onData });
}
