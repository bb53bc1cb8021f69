import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE } from '../../constants/theme.js';
import usePalette from '../../hooks/display/usePalette.js';
import Touchable from './Touchable.js';

/** With `onPress` the whole card is a button. `isRow` lays its children side by side. */
export default function Card({ edge = 'line', isRow, style, ...props }) {
  const palette = usePalette();
  const Surface = props.onPress ? Touchable : View;
  const colors = { backgroundColor: palette.card, borderColor: palette[edge] };
  return <Surface style={[styles.card, isRow && styles.row, colors, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm, padding: SPACE.lg, borderRadius: RADIUS.card, borderWidth: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
});
