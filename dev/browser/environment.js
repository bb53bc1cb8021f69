import { stackServingAppOn } from '../stack.js';

export const stack = stackServingAppOn(Number(location.port));

/**
 * Stand-ins fail on purpose when `localStorage.faults` names the fault. See docs/development.md.
 */
export function hasFault(name) {
  return (localStorage.getItem('faults') ?? '').split(',').includes(name);
}
