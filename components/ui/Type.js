import { StyleSheet, Text } from 'react-native';

import { TYPE } from '../../constants/theme.js';
import usePalette from '../../hooks/usePalette.js';

/** Text in one of the theme's sizes (`kind`) and one of the palette's colors (`tone`). */
export default function Type({ kind = 'body', tone = 'text', color, isCentered, style, ...props }) {
  const palette = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={2}
      style={[TYPE[kind], { color: color ?? palette[tone] }, isCentered && styles.centered, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
});
