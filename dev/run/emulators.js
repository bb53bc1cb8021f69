import { readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { fail, launch, onStop, ROOT, SetupProblem } from './lifecycle.js';
import { checkPrerequisites } from './prerequisites.js';

const EMULATORS = ['auth', 'firestore', 'functions', 'hub', 'logging', 'eventarc', 'tasks'];
const WORTH_SHOWING = /Error|ERROR|[Dd]ownload|Push to/;

/** Points this process, and those it starts, at the stack and at nothing beyond this machine. */
function aimAt({ projectId, ports }) {
  Object.assign(process.env, {
    GCLOUD_PROJECT: projectId,
    FIREBASE_CONFIG: JSON.stringify({ projectId }),
    FIRESTORE_EMULATOR_HOST: `127.0.0.1:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `127.0.0.1:${ports.auth}`,
    METADATA_SERVER_DETECTION: 'none',
  });
}

/** firebase.json with the dev server and the stack's ports. The CLI needs it in the root. */
async function writeConfig({ projectId, ports }, host) {
  const { firestore, functions } = JSON.parse(await readFile(path.join(ROOT, 'firebase.json')));
  const emulators = Object.fromEntries(
    EMULATORS.map((name) => [name, { host, port: ports[name] }]),
  );
  emulators.firestore.websocketPort = ports.firestoreSocket;
  const config = {
    firestore,
    functions: { ...functions, source: 'dev/functions' },
    emulators: { ...emulators, ui: { enabled: false }, singleProjectMode: false },
  };
  const file = path.join(ROOT, `firebase.${projectId}.json`);
  await writeFile(file, JSON.stringify(config));
  onStop(() => rm(file));
  return file;
}

export async function startEmulators(stack, host = '127.0.0.1') {
  await checkPrerequisites(stack);
  console.log('Starting the Firebase emulators…');
  const config = await writeConfig(stack, host);
  const flags = ['--only=auth,firestore,functions', `--project=${stack.projectId}`];
  const { child, exited } = launch(
    'firebase',
    ['emulators:start', ...flags, `--config=${config}`],
    {
      stdio: ['ignore', 'pipe', 'inherit'],
      env: {
        METADATA_SERVER_DETECTION: 'none',
        NO_UPDATE_NOTIFIER: '1',
        FUNCTIONS_DISCOVERY_TIMEOUT: '120',
      },
    },
  );
  exited.then(() => fail(new SetupProblem('The emulators stopped. See firebase-debug.log.')));
  aimAt(stack);

  await new Promise((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      if (WORTH_SHOWING.test(line)) console.log(line);
      if (line.includes('Failed to load function')) reject(new SetupProblem(line));
      if (line.includes('All emulators ready')) resolve();
    });
  });
}
