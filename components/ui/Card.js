import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE } from '../../constants/theme.js';
import usePaints from '../../hooks/display/usePaints.js';
import Touchable from './Touchable.js';

/** With `onPress` the whole card is a button. `isRow` lays its children side by side. */
export default function Card({ edge = 'line', isRow, style, ...props }) {
  const { fills, edges } = usePaints();
  const Surface = props.onPress ? Touchable : View;
  return (
    <Surface
      style={[styles.card, isRow && styles.row, fills.card, edges[edge], style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm, padding: SPACE.lg, borderRadius: RADIUS.card, borderWidth: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
});
