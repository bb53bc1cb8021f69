import { StyleSheet, View } from 'react-native';

import { FLOATING_SHADOW, TAB_BAR } from '../../constants/theme.js';
import usePaints from '../../hooks/display/usePaints.js';
import useTabClearance from '../../hooks/display/useTabClearance.js';
import RaisedButton from './RaisedButton.js';
import Tab from './Tab.js';

export default function TabBar({ state, onChoose }) {
  const { fills, edges } = usePaints();
  const bottom = useTabClearance() - TAB_BAR.height - TAB_BAR.rise;

  const tabs = state.routes.map(({ name }, index) => (
    <Tab key={name} name={name} isCurrent={index === state.index} onChoose={onChoose} />
  ));

  return (
    <View style={[styles.dock, { bottom }]}>
      <View role="tablist" style={[styles.bar, fills.card, edges.line]}>
        {tabs.slice(0, 2)}
        <View style={styles.notch} />
        {tabs.slice(2)}
      </View>
      <RaisedButton />
    </View>
  );
}

const styles = StyleSheet.create({
  dock: {
    position: 'absolute',
    left: TAB_BAR.margin,
    right: TAB_BAR.margin,
    paddingTop: TAB_BAR.rise,
    pointerEvents: 'box-none',
  },
  bar: {
    height: TAB_BAR.height,
    flexDirection: 'row',
    paddingHorizontal: 4,
    borderRadius: 28,
    borderWidth: 1,
    boxShadow: FLOATING_SHADOW,
  },
  notch: { flex: 1 },
});
