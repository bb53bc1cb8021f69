import { StyleSheet } from 'react-native';

import { SPACE } from '../../constants/theme.js';
import ScoreTile from '../neighborhood/ScoreTile.js';
import Card from '../ui/Card.js';
import Icon from '../ui/Icon.js';
import { Column } from '../ui/layout.js';
import Type from '../ui/Type.js';

// It floats on the map, which has to stay in sight.
const CAPPED = { maxFontSizeMultiplier: 1.3, numberOfLines: 2 };

/** A card that puts one neighborhood forward, and says why. */
export default function Highlight({ kicker, name, score, reason, onPress }) {
  return (
    <Card
      isRow

      onPress={onPress}
      style={styles.card}
    >
      <ScoreTile score={score} />
      <Column fills>
        <Type kind="metaBold" tone="link" {...CAPPED}>
          {kicker}
        </Type>
        <Type kind="heading" {...CAPPED}>
          {name}
        </Type>
        <Type kind="meta" tone="muted" {...CAPPED}>
          {reason}
        </Type>
      </Column>
      <Icon name="chevron-forward" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACE.md },
});
