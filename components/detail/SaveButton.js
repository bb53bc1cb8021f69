import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import useSavedIds from '../../hooks/data/useSavedIds.js';
import { useUid } from '../../hooks/data/useUser.js';
import { showFailure, showToast } from '../../stores/feedback.js';
import { setSaved } from '../../stores/saves.js';
import { useSessionStore } from '../../stores/session.js';
import RoundButton from '../ui/RoundButton.js';

export default function SaveButton({ neighborhoodId }) {
  const navigation = useNavigation();
  const uid = useUid();
  const isSaved = Boolean(useSavedIds().data?.includes(neighborhoodId));
  const savesOnReturn = useRef(false);

  const change = useCallback(
    (shouldSave) => {
      showToast(shouldSave ? 'Saved to Our night.' : 'Taken off Our night.', 'star');
      setSaved(neighborhoodId, shouldSave).catch(showFailure);
    },
    [neighborhoodId],
  );

  useFocusEffect(
    useCallback(() => {
      if (savesOnReturn.current && useSessionStore.getState().user) change(true);
      savesOnReturn.current = false;
    }, [change]),
  );

  function signInAndSave() {
    savesOnReturn.current = true;
    navigation.navigate('SignIn');
  }

  return (
    <RoundButton
      icon={isSaved ? 'star' : 'star-outline'}
      label={isSaved ? 'Remove from Our night' : 'Save to Our night'}
      onPress={uid ? () => change(!isSaved) : signInAndSave}
    />
  );
}
