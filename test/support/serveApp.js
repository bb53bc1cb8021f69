import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';

import sirv from 'sirv';

import { EXPO_ENV } from '../../dev/run/expo.js';
import { ROOT, runToSuccess } from '../../dev/run/lifecycle.js';
import { testStack } from './testStack.js';

const DEV = path.join(ROOT, 'dev');
const OUTPUT = '.build/web';

/** Builds the dev entry as a production bundle for the browser. */
export function buildApp() {
  const args = ['export', '--platform', 'web', '--output-dir', OUTPUT];
  return runToSuccess('expo', args, {
    cwd: DEV,
    env: EXPO_ENV,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

export function serveApp() {
  const server = createServer(sirv(path.join(DEV, OUTPUT), { single: true, maxAge: 3600 }));
  return once(server.listen(testStack.ports.app, '127.0.0.1'), 'listening');
}
