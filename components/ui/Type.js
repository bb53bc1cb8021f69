import { createContext, use } from 'react';
import { StyleSheet, Text } from 'react-native';

import { TYPE } from '../../constants/theme.js';
import usePaints from '../../hooks/display/usePaints.js';

// With large text on, body text doubles, and titles grow only until they are this size.
const LARGEST_SIZE = 34;

const GrowthContext = createContext(2);

/** For what does not scroll. Its text grows less, so that it leaves room for what does. */
export function PinnedText({ children }) {
  return <GrowthContext value={1.3}>{children}</GrowthContext>;
}

/** Text in one of the theme's sizes (`kind`) and one of the palette's colors (`tone`). */
export default function Type({ kind = 'body', tone = 'text', color, isCentered, style, ...props }) {
  const { inks } = usePaints();
  return (
    <Text
      maxFontSizeMultiplier={Math.min(use(GrowthContext), LARGEST_SIZE / TYPE[kind].fontSize)}
      style={[styles[kind], color ? { color } : inks[tone], isCentered && styles.centered, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  ...TYPE,
  centered: { textAlign: 'center' },
});
