import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

/** A problem that one line explains, with no stack trace. */
export class SetupProblem extends Error {}

const cleanups = [];
let stopping = null;

export function onStop(cleanup) {
  cleanups.push(cleanup);
}

function stop(exitCode) {
  stopping ??= Promise.allSettled(cleanups.map(async (cleanup) => cleanup())).then(() =>
    process.exit(exitCode),
  );
  return stopping;
}

export function fail(error) {
  if (!stopping) console.error(error instanceof SetupProblem ? error.message : error);
  return stop(1);
}

/** Starts a program that is stopped when this one is. `exited` resolves to its exit code. */
export function launch(command, args, { env, ...options } = {}) {
  // In a group of its own, it gets one signal from here instead of a second from the terminal.
  const child = spawn(command, args, {
    cwd: ROOT,
    detached: true,
    stdio: ['ignore', 'inherit', 'inherit'],
    env: { ...process.env, ...env },
    ...options,
  });
  const exited = once(child, 'exit').then(([code]) => code ?? 1);
  onStop(() => {
    if (child.exitCode === null && child.signalCode === null) process.kill(-child.pid, 'SIGINT');
    return exited;
  });
  return { child, exited };
}

export async function runToSuccess(command, args, options) {
  const code = await launch(command, args, options).exited;
  if (code !== 0) throw new SetupProblem(`${[command, ...args].join(' ')} failed.`);
}

/** Runs a script's body. However it ends, all that it launched is stopped first. */
export function runScript(body) {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => stop(130));
  process.on('uncaughtException', fail);
  return body().then(() => stop(0), fail);
}
