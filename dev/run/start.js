import { createServer } from 'node:http';

import { Mutex, retry } from 'es-toolkit';

import { SECOND } from '../../functions/domain/time.js';
import { LOGINS } from '../logins.js';
import { PHASES } from '../samples/seasons.js';
import { stackAt } from '../stack.js';
import { withoutTriggers } from '../withoutTriggers.js';
import { startEmulators } from './emulators.js';
import { EXPO_ENV } from './expo.js';
import { onStop, runScript, runToSuccess } from './lifecycle.js';
import { readOptions } from './options.js';

const stack = stackAt(0);
const appUrl = `http://localhost:${stack.ports.app}`;

function repeat(task, seconds) {
  const timer = setInterval(() => task().catch(console.error), seconds * SECOND);
  onStop(() => clearInterval(timer));
}

/** Answers the dev panel, which posts to /before, /voting, /live or /over. */
function servePhaseSwitch(world) {
  const oneAtATime = new Mutex();
  createServer(async ({ method, url }, response) => {
    const phase = url.slice(1);
    response.setHeader('Access-Control-Allow-Origin', '*');
    if (method !== 'POST' || !PHASES.includes(phase)) return response.writeHead(404).end();
    await oneAtATime.acquire();
    return withoutTriggers(stack, () => world.enterPhase(phase))
      .then(
        () => response.end(),
        (error) => response.writeHead(500).end(error.message),
      )
      .finally(() => oneAtATime.release());
  }).listen(stack.ports.control, '127.0.0.1');
}

async function bringToLife({ phase, neighborhoods }) {
  // The Admin SDK reads the emulators' addresses as it loads, so these wait until now.
  const { createSampleWorld } = await import('../samples/sampleWorld.js');
  const server = await import('../functions/index.js');

  const world = await withoutTriggers(stack, async () => {
    const created = await createSampleWorld(neighborhoods);
    await created.enterPhase(phase);
    return created;
  });
  // The emulator never runs schedules.
  Object.values(server)
    .filter((each) => each.__endpoint.scheduleTrigger)
    .forEach((schedule) => repeat(() => schedule.run(), 5));
  repeat(world.trickle, 30);
  // The emulator starts a function on its first use, which would slow somebody's first report.
  const submitUrl = `http://127.0.0.1:${stack.ports.functions}/${stack.projectId}/us-central1/submitReport`;
  await Promise.all([world.trickle(), fetch(submitUrl, { method: 'OPTIONS' })]);
  servePhaseSwitch(world);

  await retry(() => fetch(appUrl), { delay: 500, retries: 600 });
  const logins = Object.values(LOGINS).map(({ email, password }) => `  ${email}  ${password}`);
  console.log(`\nPorchglow is running at ${appUrl} (phase: ${phase})`);
  console.log(`\nTest logins:\n${logins.join('\n')}\n\nCtrl-C stops everything.\n`);
}

function serveApp({ lanAddress }) {
  const flags = [lanAddress ? '--lan' : '--localhost', '--port', String(stack.ports.app)];
  const env = { ...EXPO_ENV, EXPO_PUBLIC_EMULATOR_HOST: lanAddress || '127.0.0.1' };
  return runToSuccess('expo', ['start', 'dev', ...flags], { env });
}

await runScript(async () => {
  const options = await readOptions();
  await startEmulators(stack, options.lanAddress ? '0.0.0.0' : '127.0.0.1');
  await Promise.all([serveApp(options), bringToLife(options)]);
});
