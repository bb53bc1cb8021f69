import { memo } from 'react';
import { StyleSheet } from 'react-native';

import useEvidenceText from '../../hooks/data/useEvidenceText.js';
import { dotted } from '../../utils/text/phrases.js';
import { CONFIDENCE_TEXT } from '../../utils/text/standingText.js';
import MediaCard from '../ui/MediaCard.js';
import Type from '../ui/Type.js';
import ScoreTile from './ScoreTile.js';
import StandingPills from './StandingPills.js';

/** `onChoose` gets the neighborhood's id. Keep it stable, and only changed rows are drawn again. */
function RankedCard({ row: { neighborhood, standing, rank }, distance, onChoose, style }) {
  const facts = [CONFIDENCE_TEXT[standing.confidence], useEvidenceText(standing), distance];
  return (
    <MediaCard
      leading={
        <Type kind="heading" tone="muted" style={styles.rank}>
          {rank ?? '–'}
        </Type>
      }
      trailing={<ScoreTile score={standing.score} />}
      style={style}
      onPress={() => onChoose(neighborhood.id)}
    >
      <Type kind="heading">{neighborhood.name}</Type>
      <Type kind="meta" tone="muted">
        {dotted(...facts)}
      </Type>
      <StandingPills standing={standing} />
    </MediaCard>
  );
}

export default memo(RankedCard);

const styles = StyleSheet.create({
  rank: { minWidth: 16 },
});
