import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { FONTS, RADIUS, SPACE } from '../../constants/theme.js';
import usePalette from '../../hooks/display/usePalette.js';

export const VERBATIM = { autoCapitalize: 'none', autoCorrect: false };

export default function TextBox({ label, hasError, onBlur, style, ...props }) {
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  const colors = {
    color: palette.text,
    backgroundColor: palette.card,
    borderColor: hasError ? palette.danger : palette[isFocused ? 'link' : 'line'],
  };
  return (
    <TextInput
      aria-label={label}
      maxFontSizeMultiplier={2}
      placeholderTextColor={palette.muted}
      onFocus={() => setIsFocused(true)}
      onBlur={() => {
        setIsFocused(false);
        onBlur?.();
      }}
      style={[styles.box, props.multiline && styles.multiline, colors, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: 48,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    outlineWidth: 0,
    outlineStyle: 'solid',
    fontFamily: FONTS.regular,
    fontSize: 16,
  },
  multiline: { minHeight: 76, maxHeight: 200, textAlignVertical: 'top' },
});
