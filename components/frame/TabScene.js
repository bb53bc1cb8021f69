import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';

import { OutOfSightContext } from '../../contexts/OutOfSightContext.js';
import useBackButton from '../../hooks/navigation/useBackButton.js';
import { showFirstTab, useIsTabInFront, useTabStore } from '../../stores/tabs.js';
import AfterFirstFrame from './AfterFirstFrame.js';

// In a StyleSheet, this would have the browser restyle every element of the tab.
const BEHIND = { opacity: 0, pointerEvents: 'none' };

/** A tab's content. It is built ahead and stays attached, so that a tap only makes it visible. */
export default function TabScene({ name, children }) {
  const isInFront = useIsTabInFront(name);
  const isFirst = useTabStore(({ first }) => first === name);
  const isOutOfSight = useDeferredValue(!isInFront);
  useBackButton(isInFront && !isFirst && showFirstTab);

  return (
    <View
      // React Native would drop this view while it has no effect, which re-attaches its children.
      collapsable={false}
      role="tabpanel"
      aria-hidden={!isInFront}
      style={[StyleSheet.absoluteFill, !isInFront && BEHIND]}
    >
      <OutOfSightContext value={isOutOfSight}>
        {isFirst ? children : <AfterFirstFrame>{children}</AfterFirstFrame>}
      </OutOfSightContext>
    </View>
  );
}
