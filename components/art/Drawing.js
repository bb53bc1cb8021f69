import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { RADIUS } from '../../constants/theme.js';
import { INK, SCENES } from './scenes.js';

// prettier-ignore
const STARS = [[42, 48, 1.6], [68, 24, 1.2], [104, 16, 1.4], [24, 88, 1.2], [176, 84, 1.5]];

/** A scene on a disc of night sky. It looks the same in both themes. */
export default function Drawing({ name, size }) {
  return (
    <View aria-hidden style={styles.disc}>
      <Svg width={size} height={size} viewBox="0 0 200 200">
        <Rect width={200} height={200} fill={INK.sky} />
        {STARS.map(([x, y, radius]) => (
          <Circle key={x} cx={x} cy={y} r={radius} fill={INK.white} />
        ))}
        <Path d="M148 30a14 14 0 1 0 15 19a12 12 0 0 1-15-19z" fill={INK.white} />
        <Path d="M0 156q100-14 200 0v44H0z" fill={INK.ground} />
        {SCENES[name]}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { overflow: 'hidden', borderRadius: RADIUS.pill },
});
