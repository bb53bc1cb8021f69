import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { useRunningLowText } from '../../hooks/useCounty.js';
import useEvidenceText from '../../hooks/useEvidenceText.js';
import { dotted, spoken } from '../../utils/text/phrases.js';
import { CONFIDENCE_TEXT, scoreText } from '../../utils/text/standingText.js';
import Card from '../ui/Card.js';
import { Column } from '../ui/layout.js';
import Type from '../ui/Type.js';
import ScoreTile from './ScoreTile.js';
import StandingPills from './StandingPills.js';

/** `onChoose` gets the neighborhood's id. Keep it stable, and only changed rows are drawn again. */
function RankedCard({ row: { neighborhood, standing, rank }, distance, onChoose, style }) {
  const lowText = useRunningLowText();
  const facts = [CONFIDENCE_TEXT[standing.confidence], useEvidenceText(standing), distance];
  const label = spoken(
    neighborhood.name,
    rank && `number ${rank}`,
    scoreText(standing.score),
    ...facts,
    standing.runningLow && lowText,
    standing.familyFriendly && 'Family-friendly',
  );
  return (
    <Card isRow style={style} label={label} onPress={() => onChoose(neighborhood.id)}>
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
