import { StyleSheet } from 'react-native';

import { SPACE } from '../../constants/theme.js';
import ScoreTile from '../neighborhood/ScoreTile.js';
import Card from '../ui/Card.js';
import Icon from '../ui/Icon.js';
import { Column } from '../ui/layout.js';
import Type, { PinnedText } from '../ui/Type.js';

/** A card that puts one neighborhood forward, and says why. */
export default function Highlight({ kicker, name, score, reason, onPress }) {
  return (
    <PinnedText>
      <Card
        isRow

        onPress={onPress}
        style={styles.card}
      >
        <ScoreTile score={score} />
        <Column fills>
          <Type kind="metaBold" tone="link" numberOfLines={2}>
            {kicker}
          </Type>
          <Type kind="heading" numberOfLines={2}>
            {name}
          </Type>
          <Type kind="meta" tone="muted" numberOfLines={2}>
            {reason}
          </Type>
        </Column>
        <Icon name="chevron-forward" />
      </Card>
    </PinnedText>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACE.md },
});
