import { mapValues } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/theme.js';

export function Row({ gap = 'sm', wraps, isSpread, style, ...props }) {
  const options = [wraps && styles.wraps, isSpread && styles.spread];
  return <View style={[styles.row, gaps[gap], options, style]} {...props} />;
}

export function Column({ gap, fills, style, ...props }) {
  return <View style={[gaps[gap], fills && styles.fills, style]} {...props} />;
}

const gaps = StyleSheet.create(mapValues(SPACE, (gap) => ({ gap })));

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wraps: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  fills: { flex: 1 },
});
