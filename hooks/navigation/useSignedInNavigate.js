import { useNavigation } from '@react-navigation/native';

import { useSessionStore } from '../../stores/session.js';

/** Like `navigate`, by way of sign-in if need be. */
export default function useSignedInNavigate() {
  const navigation = useNavigation();
  return (screen, params) => {
    if (useSessionStore.getState().user) navigation.navigate(screen, params);
    else navigation.navigate('SignIn', { ...params, next: screen });
  };
}
