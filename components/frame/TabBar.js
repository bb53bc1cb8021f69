import { StyleSheet, View } from 'react-native';

import { FLOATING_SHADOW, TAB_BAR } from '../../constants/theme.js';
import usePalette from '../../hooks/display/usePalette.js';
import useTabClearance from '../../hooks/display/useTabClearance.js';
import Icon from '../ui/Icon.js';
import Touchable from '../ui/Touchable.js';
import Type from '../ui/Type.js';
import RaisedButton from './RaisedButton.js';

const ICONS = { Map: 'map', Rankings: 'podium', Events: 'calendar', Sponsors: 'storefront' };

export default function TabBar({ state, navigation }) {
  const palette = usePalette();
  const bottom = useTabClearance() - TAB_BAR.height - TAB_BAR.rise;

  const tabs = state.routes.map(({ name }, index) => {
    const isCurrent = index === state.index;
    const tone = isCurrent ? 'link' : 'muted';
    return (
      <Touchable
        key={name}
        role="tab"
        label={name}
        aria-selected={isCurrent}
        onPress={() => navigation.navigate(name)}
        style={styles.tab}
      >
        <Icon name={isCurrent ? ICONS[name] : `${ICONS[name]}-outline`} size={22} tone={tone} />
        <Type kind="tiny" tone={tone} numberOfLines={1} allowFontScaling={false}>
          {name}
        </Type>
      </Touchable>
    );
  });

  return (
    <View style={[styles.dock, { bottom }]}>
      <View
        role="tablist"
        style={[styles.bar, { backgroundColor: palette.card, borderColor: palette.line }]}
      >
        {tabs.slice(0, 2)}
        <View style={styles.tab} />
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
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
});
