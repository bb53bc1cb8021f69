import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { confirm } from '../../stores/feedback.js';

/** Asks before unsaved work is left, by any way back. Returns a function that lifts the guard. */
export default function useLeaveGuard(hasUnsavedWork) {
  const navigation = useNavigation();
  const isLifted = useRef(false);

  usePreventRemove(hasUnsavedWork, async ({ data }) => {
    const mayLeave =
      isLifted.current ||
      (await confirm({
        icon: 'trash',
        title: 'Leave without saving?',
        message: "What you've entered will be lost.",
        action: 'Leave',
        dismissLabel: 'Keep going',
      }));
    if (mayLeave) navigation.dispatch(data.action);
  });

  return () => {
    isLifted.current = true;
  };
}
