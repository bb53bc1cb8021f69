import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../../constants/theme.js';
import usePaints from '../../hooks/display/usePaints.js';

/** A bar that is filled to `share`, from 0 to 1. */
export default function Meter({ share, ...props }) {
  const { fills } = usePaints();
  return (
    <View style={[styles.track, fills.line]} {...props}>
      <View style={[styles.fill, fills.accent, { width: `${share * 100}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexGrow: 1, borderRadius: RADIUS.pill },
  fill: { height: 8, borderRadius: RADIUS.pill },
});
