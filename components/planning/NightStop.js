import { StyleSheet } from 'react-native';

import { SPACE } from '../../constants/theme.js';
import RankedCard from '../neighborhood/RankedCard.js';
import { Column, Row } from '../ui/layout.js';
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
    <Column gap="xs">
      <RankedCard row={{ ...row, rank: index + 1 }} onChoose={onChoose} />
      <Row gap="xs" style={styles.controls}>
        {mover(-1, 'arrow-up', 'earlier')}
        {mover(1, 'arrow-down', 'later')}
        <MapsButton neighborhood={neighborhood} />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  controls: { justifyContent: 'flex-end', paddingRight: SPACE.gutter },
});
