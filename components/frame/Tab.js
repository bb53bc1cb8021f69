import { StyleSheet } from 'react-native';

import { showTab, useIsTabInFront } from '../../stores/tabs.js';
import Icon from '../ui/Icon.js';
import Touchable from '../ui/Touchable.js';
import Type from '../ui/Type.js';

export default function Tab({ name, icon }) {
  const isCurrent = useIsTabInFront(name);
  const tone = isCurrent ? 'link' : 'muted';
  return (
    <Touchable
      role="tab"
      label={name}
      aria-selected={isCurrent}
      onPress={() => showTab(name)}
      style={styles.tab}
    >
      <Icon name={isCurrent ? icon : `${icon}-outline`} size={22} tone={tone} />
      <Type kind="tiny" tone={tone} numberOfLines={1} allowFontScaling={false}>
        {name}
      </Type>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
});
