import { memo } from 'react';
import { StyleSheet } from 'react-native';

import Icon from '../ui/Icon.js';
import Touchable from '../ui/Touchable.js';
import Type from '../ui/Type.js';

const ICONS = { Map: 'map', Rankings: 'podium', Events: 'calendar', Sponsors: 'storefront' };

function Tab({ name, isCurrent, onChoose }) {
  const tone = isCurrent ? 'link' : 'muted';
  return (
    <Touchable
      role="tab"
      label={name}
      aria-selected={isCurrent}
      onPress={() => onChoose(name)}
      style={styles.tab}
    >
      <Icon name={isCurrent ? ICONS[name] : `${ICONS[name]}-outline`} size={22} tone={tone} />
      <Type kind="tiny" tone={tone} numberOfLines={1} allowFontScaling={false}>
        {name}
      </Type>
    </Touchable>
  );
}

export default memo(Tab);

const styles = StyleSheet.create({
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
});
