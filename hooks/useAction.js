import { useState } from 'react';

import { openDialog } from '../stores/feedback.js';
import { messageOf } from '../utils/text/messageOf.js';

/** `[run, isRunning]` for a button that does something slow. A failure opens the dialog. */
export default function useAction(action) {
  const [isRunning, setIsRunning] = useState(false);

  async function run(...args) {
    if (isRunning) return;
    setIsRunning(true);
    try {
      await action(...args);
    } catch (error) {
      openDialog({ icon: 'alert-circle', title: "That didn't work", message: messageOf(error) });
    } finally {
      setIsRunning(false);
    }
  }

  return [run, isRunning];
}
