import { useNavigation } from '@react-navigation/native';

import { showToast } from '../stores/feedback.js';
import useLeaveGuard from './useLeaveGuard.js';
import useSchemaForm from './useSchemaForm.js';

/**
 * A form that fills a screen. It guards what was typed, and once `save` resolves to a toast
 * `{ message, icon }`, shows it and calls `leave`, which goes back by default.
 */
export default function useEditor({ save, leave, ...options }) {
  const navigation = useNavigation();
  const editor = useSchemaForm({
    ...options,
    async save(values) {
      const { message, icon } = await save(values);
      showToast(message, icon);
      liftGuard();
      if (leave) leave(values);
      else navigation.goBack();
    },
  });
  const liftGuard = useLeaveGuard(editor.form.formState.isDirty);
  return editor;
}
