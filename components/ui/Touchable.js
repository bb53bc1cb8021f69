import { use } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { OutOfSightContext } from '../../contexts/OutOfSightContext.js';

const DOUBLE_TAP = { millis: 300, points: 24 };
const UNFOCUSABLE = { accessible: false, tabIndex: -1 };
let lastTap = {};

/** The second half of a double tap must not press whatever has just appeared under the finger. */
function isStrayTap(label, { pageX, pageY } = {}) {
  const earlier = lastTap;
  lastTap = { label, pageX, pageY, at: Date.now() };
  return (
    label !== earlier.label &&
    lastTap.at - earlier.at < DOUBLE_TAP.millis &&
    Math.hypot(pageX - earlier.pageX, pageY - earlier.pageY) < DOUBLE_TAP.points
  );
}

/**
 * What every control is built on: it has a role, and shows that it is pressed or off.
 * Without a `label`, its content names it.
 */
export default function Touchable({ label, isDisabled = false, onPress, style, ...props }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={(event) => isStrayTap(label, event?.nativeEvent) || onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed, isDisabled && styles.disabled]}
      {...(use(OutOfSightContext) && UNFOCUSABLE)}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.5 },
});
