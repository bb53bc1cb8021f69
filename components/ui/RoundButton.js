import { ActivityIndicator, StyleSheet } from 'react-native';

import { RADIUS, TOUCH_SIZE } from '../../constants/theme.js';
import usePalette from '../../hooks/display/usePalette.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

const KINDS = {
  header: { fill: 'headerButton', edge: 'headerButtonLine', tone: 'onHeader' },
  card: { fill: 'card', edge: 'line', tone: 'text' },
  bare: { tone: 'muted' },
};

export default function RoundButton({ icon, kind = 'header', isBusy, style, ...props }) {
  const palette = usePalette();
  const { fill, edge, tone } = KINDS[kind];
  const colors = { backgroundColor: palette[fill], borderColor: palette[edge] ?? 'transparent' };
  return (
    <Touchable style={[styles.button, colors, style]} {...props}>
      {isBusy ? (
        <ActivityIndicator aria-hidden color={palette[tone]} />
      ) : (
        <Icon name={icon} size={22} tone={tone} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
});
