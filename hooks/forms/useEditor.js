import { useNavigation } from '@react-navigation/native';

import { showToast } from '../../stores/feedback.js';
import useLeaveGuard from './useLeaveGuard.js';
import useSchemaForm from './useSchemaForm.js';

/**
 * A form that fills a screen and guards what was typed. `save` resolves to a toast
 * `{ message, icon }`. `finish` shows one and calls `leave`, which goes back by default.
 */
export default function useEditor({ save, leave, hasOtherWork = false, ...options }) {
  const navigation = useNavigation();
  const { form, submit } = useSchemaForm({
    ...options,
    save: async (values) => finish(await save(values)),
  });
  const liftGuard = useLeaveGuard(form.formState.isDirty || hasOtherWork);

  function finish({ message, icon }) {
    showToast(message, icon);
    liftGuard();
    if (!navigation.isFocused()) return;
    if (leave) leave(form.getValues());
    else navigation.goBack();
  }

  return { form, submit, finish };
}
