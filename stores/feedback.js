import { create } from 'zustand';

import { messageOf } from '../utils/text/messageOf.js';

/** The one toast and the one dialog that can be on screen. */
export const useFeedbackStore = create(() => ({ toast: null, dialog: null }));

export function showToast(message, icon = 'checkmark-circle') {
  useFeedbackStore.setState({ toast: { message, icon } });
}

/**
 * Resolves to the `value` of the action chosen, or to null if the dialog is dismissed.
 * An action is `{ label, value, kind }`, with the kinds of `Button`.
 */
export function openDialog({ icon, title, message, actions = [], dismissLabel = 'OK' }) {
  useFeedbackStore.getState().dialog?.close(null);
  return new Promise((resolve) => {
    function close(value) {
      resolve(value);
      // A dialog that follows at once takes over the open modal. iOS cannot present one while
      // another is being dismissed.
      setTimeout(() => {
        const isCurrent = useFeedbackStore.getState().dialog?.close === close;
        if (isCurrent) useFeedbackStore.setState({ dialog: null });
      });
    }
    useFeedbackStore.setState({ dialog: { icon, title, message, actions, dismissLabel, close } });
  });
}

export async function confirm({ action, kind = 'danger', dismissLabel = 'Cancel', ...content }) {
  const actions = [{ label: action, value: true, kind }];
  return Boolean(await openDialog({ ...content, actions, dismissLabel }));
}

export function showFailure(error) {
  openDialog({ icon: 'alert-circle', title: "That didn't work", message: messageOf(error) });
}
