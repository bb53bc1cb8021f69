import useUnhurried from '../../hooks/data/useUnhurried.js';
import { useClockStore } from '../../stores/clock.js';
import { useIsLive } from '../../stores/phase.js';
import { counted, dotted } from '../../utils/text/phrases.js';
import { CONFIDENCE_TEXT } from '../../utils/text/standingText.js';
import { agoText } from '../../utils/text/timeText.js';
import ScoreTile from '../neighborhood/ScoreTile.js';
import StandingPills from '../neighborhood/StandingPills.js';
import MediaCard from '../ui/MediaCard.js';
import Type from '../ui/Type.js';

export default function StandingCard({ standing }) {
  const { score, confidence, voteCount, itemCount, lastReportAt } = standing;
  // Outside the night, the score rests on votes alone.
  const isLive = useIsLive();
  const ago = useUnhurried(
    useClockStore,
    ({ now }) => isLive && lastReportAt && agoText(lastReportAt, now),
  );
  const evidence = dotted(
    isLive && itemCount > voteCount && counted(itemCount - voteCount, 'recent report'),
    voteCount && counted(voteCount, 'vote'),
  );
  return (
    <MediaCard leading={<ScoreTile score={score} isLarge />}>
      <Type kind="heading">{CONFIDENCE_TEXT[confidence]}</Type>
      <Type kind="meta" tone="muted">
        {evidence || (isLive && !lastReportAt ? 'No votes or reports yet' : 'No votes')}
        {ago && `\nLast report ${ago}`}
      </Type>
      <StandingPills standing={standing} />
    </MediaCard>
  );
}
