import { install } from '@sinonjs/fake-timers';

/** Runs a handler as if `delay` had passed. Only this process's clock moves. */
export async function later(delay, work) {
  const clock = install({ now: Date.now() + delay, toFake: ['Date'] });
  try {
    return await work();
  } finally {
    clock.uninstall();
  }
}
