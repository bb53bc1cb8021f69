import { StyleSheet, View } from 'react-native';

import { FLOATING_SHADOW, TAB_BAR } from '../../constants/theme.js';
import usePaints from '../../hooks/display/usePaints.js';
import useTabClearance from '../../hooks/display/useTabClearance.js';
import RaisedButton from './RaisedButton.js';
import Tab from './Tab.js';

export default function TabBar({ tabs }) {
  const { fills, edges } = usePaints();
  const bottom = useTabClearance() - TAB_BAR.height - TAB_BAR.rise;

  const buttons = tabs.map(({ name, icon }) => <Tab key={name} name={name} icon={icon} />);

  return (
    <View style={[styles.dock, { bottom }]}>
      <View role="tablist" style={[styles.bar, fills.card, edges.line]}>
        {buttons.slice(0, 2)}
        <View style={styles.notch} />
        {buttons.slice(2)}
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
