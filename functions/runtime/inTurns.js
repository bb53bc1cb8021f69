import { noop } from 'es-toolkit';

/**
 * Wraps `run(requests)` as `(key, request)`. For each key one run goes at a time, and the requests
 * that arrive meanwhile share the next. So an instance's triggers do not race each other.
 */
export function inTurns(run) {
  const lastRuns = new Map();
  const nextTurns = new Map();

  return (key, request) => {
    if (!nextTurns.has(key)) {
      const requests = [];
      const outcome = Promise.resolve(lastRuns.get(key)).then(() => {
        nextTurns.delete(key);
        return run(requests);
      });
      nextTurns.set(key, { requests, outcome });
      lastRuns.set(key, outcome.catch(noop));
    }
    const { requests, outcome } = nextTurns.get(key);
    requests.push(request);
    return outcome;
  };
}
