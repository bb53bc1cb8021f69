import { useState } from 'react';

import { showFailure } from '../stores/feedback.js';

/** `[run, isRunning]` for a button that does something slow. A failure opens the dialog. */
export default function useAction(action) {
  const [isRunning, setIsRunning] = useState(false);

  async function run(...args) {
    if (isRunning) return;
    setIsRunning(true);
    try {
      await action(...args);
    } catch (error) {
      showFailure(error);
    } finally {
      setIsRunning(false);
    }
  }

  return [run, isRunning];
}
