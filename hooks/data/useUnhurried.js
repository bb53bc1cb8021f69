import { startTransition, useEffect, useReducer } from 'react';

/**
 * Like `store(select)`, for what the server or the clock changes. zustand's own hook draws a change
 * in one piece, and a tap would wait for it. This draws it in a transition, which a tap interrupts.
 */
export default function useUnhurried(store, select) {
  const [, redraw] = useReducer((count) => count + 1, 0);
  const selected = select(store.getState());

  useEffect(() => {
    function redrawIfChanged() {
      if (!Object.is(select(store.getState()), selected)) startTransition(redraw);
    }
    redrawIfChanged();
    return store.subscribe(redrawIfChanged);
  });
  return selected;
}
