import { Pressable, StyleSheet } from 'react-native';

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
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed, isDisabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.5 },
});
