import { StyleSheet } from 'react-native';

import { SPACE } from '../../constants/theme.js';
import RankedCard from '../neighborhood/RankedCard.js';
import Card from '../ui/Card.js';
import { Row } from '../ui/layout.js';
import RoundButton from '../ui/RoundButton.js';
import MapsButton from './MapsButton.js';

/** One saved neighborhood, numbered by its place in the family's plan. */
export default function NightStop({ row, index, count, onChoose, onMove }) {
  const { neighborhood } = row;
  const mover = (step, icon, word) => (
    <RoundButton
      kind="bare"
      icon={icon}
      label={`Move ${neighborhood.name} ${word}`}
      isDisabled={index + step < 0 || index + step >= count}
      onPress={() => onMove(index, index + step)}
    />
  );
  return (
    <Card style={styles.stop}>
      <RankedCard row={{ ...row, rank: index + 1 }} onChoose={onChoose} style={styles.place} />
      <Row isSpread style={styles.controls}>
        <Row>
          {mover(-1, 'arrow-up', 'earlier')}
          {mover(1, 'arrow-down', 'later')}
        </Row>
        <MapsButton neighborhood={neighborhood} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  stop: { gap: 0, padding: 0 },
  place: { borderWidth: 0, paddingBottom: SPACE.xs },
  controls: { paddingLeft: SPACE.xs, paddingRight: SPACE.gutter, paddingBottom: SPACE.sm },
});
