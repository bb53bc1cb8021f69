import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE } from '../../constants/theme.js';
import useEvidenceText from '../../hooks/data/useEvidenceText.js';
import useUnhurried from '../../hooks/data/useUnhurried.js';
import { useCountyStore } from '../../stores/county.js';
import { milesText } from '../../utils/map/geography.js';
import { betterNearby } from '../../utils/suggestions.js';
import { dotted } from '../../utils/text/phrases.js';
import ScoreTile from '../neighborhood/ScoreTile.js';
import Caption from '../ui/Caption.js';
import { Column, Row } from '../ui/layout.js';
import Touchable from '../ui/Touchable.js';
import Type from '../ui/Type.js';
import MapsButton from './MapsButton.js';

function Alternative({ row: { neighborhood, standing }, kilometers, onChoose }) {
  const facts = [milesText(kilometers), useEvidenceText(standing)];
  return (
    <Row>
      <Touchable onPress={() => onChoose(neighborhood.id)} style={styles.place}>
        <ScoreTile score={standing.score} />
        <Column fills>
          <Type kind="bodyBold" numberOfLines={2}>
            {neighborhood.name}
          </Type>
          <Caption>{dotted(...facts)}</Caption>
        </Column>
      </Touchable>
      <MapsButton neighborhood={neighborhood} />
    </Row>
  );
}

/** Better places close to one that is running low. */
export default function Alternatives({ neighborhood, onChoose }) {
  const ranked = useUnhurried(useCountyStore, (county) => county.ranked);
  const options = useMemo(() => betterNearby(ranked, neighborhood), [ranked, neighborhood]);
  return (
    <>
      <Type kind="heading">Somewhere else nearby</Type>
      {options.length === 0 && <Caption>Nowhere close by looks better right now.</Caption>}
      {options.map((option) => (
        <Alternative key={option.row.neighborhood.id} {...option} onChoose={onChoose} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  place: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
});
