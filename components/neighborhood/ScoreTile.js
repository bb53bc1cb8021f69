import { StyleSheet, View } from 'react-native';

import { BANDS } from '../../constants/theme.js';
import { bandOf } from '../../functions/domain/ranking.js';
import usePalette from '../../hooks/display/usePalette.js';
import { scoreText } from '../../utils/text/standingText.js';
import Type from '../ui/Type.js';

export default function ScoreTile({ score, isLarge }) {
  const { muted } = usePalette();
  const { word, color, onColor = muted } = BANDS[bandOf(score)];
  const paint = color ? { backgroundColor: color } : [styles.unscored, { borderColor: muted }];
  const text = { color: onColor, maxFontSizeMultiplier: 1.3 };
  return (
    <View
      // A small tile is read as part of the button that it is in.
      accessible={Boolean(isLarge)}
      role="img"
      aria-label={scoreText(score)}
      style={[styles.tile, isLarge && styles.large, paint]}
    >
      <Type kind={isLarge ? 'hero' : 'title'} {...text}>
        {score ?? '–'}
      </Type>
      <Type kind="tiny" style={styles.word} {...text}>
        {word}
      </Type>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: 56,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 4,
    borderRadius: 16,
  },
  large: { minWidth: 80, minHeight: 80 },
  unscored: { borderWidth: 1, borderStyle: 'dashed' },
  word: { marginTop: -3 },
});
