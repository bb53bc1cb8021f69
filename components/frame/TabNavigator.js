import { TabRouter, useNavigationBuilder } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Screen, ScreenContainer } from 'react-native-screens';

import useAfterFirstFrame from '../../hooks/display/useAfterFirstFrame.js';
import TabBar from './TabBar.js';

const ACTIVITY = { detached: 0, inFront: 2 };

const TabScene = memo(function TabScene({ descriptor, isInFront }) {
  return (
    <Screen
      activityState={isInFront ? ACTIVITY.inFront : ACTIVITY.detached}
      aria-hidden={!isInFront}
      style={StyleSheet.absoluteFill}
    >
      {descriptor.render()}
    </Screen>
  );
});

/** Every tab is built ahead and kept, so that a tap only changes which one is attached. */
export default function TabNavigator(props) {
  const { state, navigation, descriptors, render } = useNavigationBuilder(TabRouter, props);
  const frontKey = state.routes[state.index].key;
  const builtKeys = useAfterFirstFrame() ? state.routes.map(({ key }) => key) : [frontKey];

  return render(
    <>
      <ScreenContainer hasTwoStates style={styles.tabs}>
        {builtKeys.map((key) => (
          <TabScene key={key} descriptor={descriptors[key]} isInFront={key === frontKey} />
        ))}
      </ScreenContainer>
      <TabBar state={state} onChoose={navigation.navigate} />
    </>,
  );
}

const styles = StyleSheet.create({
  tabs: { flex: 1, overflow: 'hidden' },
});
