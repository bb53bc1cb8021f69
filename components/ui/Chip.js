import { StyleSheet } from 'react-native';

import { RADIUS, SPACE, TOUCH_SIZE } from '../../constants/theme.js';
import usePaints from '../../hooks/display/usePaints.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';
import Type from './Type.js';

export default function Chip({ label, isOn, role = 'checkbox', onPress }) {
  const { fills, edges } = usePaints();
  const colors = isOn ? [fills.accent, edges.accent] : [fills.card, edges.line];
  return (
    <Touchable
      role={role}
      label={label}
      aria-checked={isOn}
      onPress={onPress}
      style={[styles.chip, colors]}
    >
      {isOn && <Icon name="checkmark" size={15} tone="onAccent" />}
      <Type kind="metaBold" tone={isOn ? 'onAccent' : 'text'} style={styles.label}>
        {label}
      </Type>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: TOUCH_SIZE,
    minWidth: TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
