import { once } from 'node:events';
import { createServer } from 'node:net';

import which from 'which';

import { SetupProblem } from './lifecycle.js';

const PROGRAMS = {
  java: 'Java is not on PATH, and the Firestore emulator needs it. See the README.',
  firebase: 'The Firebase CLI is not on PATH. See the README.',
};

async function requireFreePort([name, port]) {
  const server = createServer().listen(port, '127.0.0.1');
  try {
    await once(server, 'listening');
  } catch {
    throw new SetupProblem(`Port ${port} (${name}) is busy. Stop what is using it and try again.`);
  }
  await once(server.close(), 'close');
}

export async function checkPrerequisites({ ports }) {
  for (const [program, message] of Object.entries(PROGRAMS)) {
    if (!which.sync(program, { nothrow: true })) throw new SetupProblem(message);
  }
  for (const entry of Object.entries(ports)) await requireFreePort(entry);
}
