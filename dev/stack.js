const PORTS = {
  app: 8081,
  control: 8090,
  auth: 9099,
  firestore: 8080,
  firestoreSocket: 9150,
  functions: 5001,
  hub: 4400,
  logging: 4500,
  eventarc: 9299,
  tasks: 9499,
};

/** A stack is one set of emulators and the app beside them. An offset gives it ports of its own. */
export function stackAt(offset) {
  return {
    projectId: offset === 0 ? 'demo-porchglow' : `demo-porchglow-${offset}`,
    ports: Object.fromEntries(Object.entries(PORTS).map(([name, port]) => [name, port + offset])),
  };
}

export function stackServingAppOn(port) {
  return stackAt(port - PORTS.app);
}
