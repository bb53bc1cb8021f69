import { StyleSheet, View } from 'react-native';

import { BANDS, RADIUS, SPACE } from '../../constants/theme.js';
import usePalette from '../../hooks/display/usePalette.js';
import { Row } from '../ui/layout.js';
import Type from '../ui/Type.js';

const SPEECH =
  'Legend: Strong is 70 and up, Good is 40 to 69, Quiet is under 40, or No data. Red means low candy.';

export default function Legend() {
  const palette = usePalette();
  return (
    <Row
      accessible
      role="img"
      aria-label={SPEECH}
      wraps
      style={[styles.legend, { backgroundColor: palette.card }]}
    >
      {[...Object.values(BANDS), { word: 'Low candy', color: palette.runningLow }].map(
        ({ word, color }) => (
          <Row key={word} gap="xs">
            <View
              style={[styles.dot, { backgroundColor: color, borderColor: color ?? palette.muted }]}
            />
            <Type kind="tiny">{word}</Type>
          </Row>
        ),
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: {
    alignSelf: 'flex-start',
    paddingHorizontal: SPACE.md,
    paddingVertical: 7,
    borderRadius: RADIUS.control,
  },
  dot: { width: 10, height: 10, borderRadius: RADIUS.pill, borderWidth: 1 },
});
