import { useNavigation } from '@react-navigation/native';

import useTabClearance from '../../hooks/display/useTabClearance.js';
import RoundButton from '../ui/RoundButton.js';
import Frame from './Frame.js';

/** The frame of the four tabs: no way back, Account at the right, and room for the tab bar. */
export default function TabFrame({ actions, ...props }) {
  const navigation = useNavigation();
  const openAccount = () => navigation.navigate('Account');
  return (
    <Frame
      exit={null}
      // The keyboard of a screen in front must not resize the map.
      avoidsKeyboard={false}
      footRoom={useTabClearance()}
      actions={
        <>
          {actions}
          <RoundButton icon="person-outline" label="Account" onPress={openAccount} />
        </>
      }
      {...props}
    />
  );
}
