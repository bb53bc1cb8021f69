import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useNavigation } from '@react-navigation/native';
import { noop } from 'es-toolkit';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useForm } from 'react-hook-form';

import { messageOf } from '../../utils/text/messageOf.js';

const buzz = (type) => notificationAsync(type).catch(noop);

/**
 * A form that is checked by the schema the server uses. `submit` calls `save(values)`, and if that
 * fails, shows why and keeps what was entered.
 */
export default function useSchemaForm({ schema, defaultValues, save }) {
  const navigation = useNavigation();
  const form = useForm({ resolver: standardSchemaResolver(schema), defaultValues });

  async function trySaving(values) {
    try {
      await save(values);
      buzz(NotificationFeedbackType.Success);
    } catch (error) {
      buzz(NotificationFeedbackType.Error);
      const hasExpired = error.reason === 'signed-out';
      const message = hasExpired ? 'Not sent yet. Send it again once signed in.' : messageOf(error);
      form.setError('root', { message });
      if (hasExpired) navigation.navigate('SignIn', { hasExpired });
    }
  }

  const submit = form.handleSubmit(trySaving, () => buzz(NotificationFeedbackType.Warning));
  return { form, submit: () => submit() };
}
