import { mapValues } from 'es-toolkit';
import {
  collection,
  disableNetwork,
  doc,
  enableNetwork,
  getDocsFromServer,
  getFirestore,
  onSnapshot,
  query,
  Timestamp,
  where,
} from 'firebase/firestore';

// An observer is `{ onData, onStale, onError }`. Each watcher returns its unsubscribe.

function fieldsOf(snapshot) {
  const fields = mapValues(snapshot.data({ serverTimestamps: 'estimate' }), (value) =>
    value instanceof Timestamp ? value.toMillis() : value,
  );
  return { ...fields, id: snapshot.id };
}

/** Offline, Firestore answers from an empty cache. Such an answer must never pass for data. */
function listen(target, read, { onData, onStale, onError }) {
  return onSnapshot(
    target,
    { includeMetadataChanges: true },
    (snapshot) => (snapshot.metadata.fromCache ? onStale() : onData(read(snapshot))),
    onError,
  );
}

/** `shape` gets the document's fields, or null if there is no such document. */
export function watchDocument(path, shape, observer) {
  const read = (snapshot) => shape(snapshot.exists() ? fieldsOf(snapshot) : null);
  return listen(doc(getFirestore(), path), read, observer);
}

/** The documents whose fields have these values. */
export function watchCollection(name, values, observer) {
  const constraints = Object.entries(values).map(([field, value]) => where(field, '==', value));
  const target = query(collection(getFirestore(), name), ...constraints);
  return listen(target, (snapshot) => snapshot.docs.map(fieldsOf), observer);
}

/** Every document, once, and never from the cache. */
export async function fetchCollection(name) {
  const { docs } = await getDocsFromServer(collection(getFirestore(), name));
  return docs.map(fieldsOf);
}

export function pauseListeners() {
  return disableNetwork(getFirestore());
}

export function resumeListeners() {
  return enableNetwork(getFirestore());
}
