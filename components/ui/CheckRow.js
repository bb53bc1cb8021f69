import { StyleSheet } from 'react-native';

import { SPACE, TOUCH_SIZE } from '../../constants/theme.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';
import Type from './Type.js';

export default function CheckRow({ title, label = title, isOn, onChange }) {
  return (
    <Touchable
      role="checkbox"
      label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <Icon name={isOn ? 'checkbox' : 'square-outline'} size={26} tone={isOn ? 'link' : 'muted'} />
      <Type style={styles.title}>{title}</Type>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  title: { flexShrink: 1 },
});
