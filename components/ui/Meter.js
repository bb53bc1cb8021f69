import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../../constants/theme.js';
import usePalette from '../../hooks/display/usePalette.js';

/** A bar that is filled to `share`, from 0 to 1. */
export default function Meter({ share, ...props }) {
  const palette = usePalette();
  return (
    <View style={[styles.track, { backgroundColor: palette.line }]} {...props}>
      <View style={[styles.fill, { width: `${share * 100}%`, backgroundColor: palette.accent }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexGrow: 1, borderRadius: RADIUS.pill },
  fill: { height: 8, borderRadius: RADIUS.pill },
});
