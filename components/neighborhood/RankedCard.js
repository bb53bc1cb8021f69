import { memo } from 'react';
import { StyleSheet } from 'react-native';

import useEvidenceText from '../../hooks/useEvidenceText.js';
import { dotted } from '../../utils/text/phrases.js';
import { CONFIDENCE_TEXT } from '../../utils/text/standingText.js';
import Card from '../ui/Card.js';
import { Column } from '../ui/layout.js';
import Type from '../ui/Type.js';
import ScoreTile from './ScoreTile.js';
import StandingPills from './StandingPills.js';

/** `onChoose` gets the neighborhood's id. Keep it stable, and only changed rows are drawn again. */
function RankedCard({ row: { neighborhood, standing, rank }, distance, onChoose, style }) {
  const facts = [CONFIDENCE_TEXT[standing.confidence], useEvidenceText(standing), distance];
  return (
    <Card isRow style={style} onPress={() => onChoose(neighborhood.id)}>
      <Type kind="heading" tone="muted" maxFontSizeMultiplier={1.3} style={styles.rank}>
        {rank ?? '–'}
      </Type>
      <Column fills>
        <Type kind="heading">{neighborhood.name}</Type>
        <Type kind="meta" tone="muted">
          {dotted(...facts)}
        </Type>
        <StandingPills standing={standing} />
      </Column>
      <ScoreTile score={standing.score} />
    </Card>
  );
}

export default memo(RankedCard);

const styles = StyleSheet.create({
  rank: { minWidth: 16 },
});
