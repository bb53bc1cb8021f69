import { useMemo } from 'react';

import { useIsCutOff } from '../../hooks/data/useCounty.js';
import useUnhurried from '../../hooks/data/useUnhurried.js';
import useOpenNeighborhood from '../../hooks/navigation/useOpenNeighborhood.js';
import { useClockStore } from '../../stores/clock.js';
import { useIsLive } from '../../stores/phase.js';
import { bestInView } from '../../utils/suggestions.js';
import { counted } from '../../utils/text/phrases.js';
import { agoText } from '../../utils/text/timeText.js';
import MenuRow from '../ui/MenuRow.js';
import Highlight from './Highlight.js';

function reasonFor({ itemCount, voteCount, lastReportAt }, isLive, now) {
  const recentCount = itemCount - voteCount;
  const votes = counted(voteCount, 'vote');
  if (!isLive) return `${votes} so far this season`;
  if (recentCount > 0)
    return `${counted(recentCount, 'recent report')} · ${agoText(lastReportAt, now)}`;
  return lastReportAt ? `Last report ${agoText(lastReportAt, now)}` : `${votes} · no reports yet`;
}

export default function BestInView({ ranked, bounds }) {
  const openNeighborhood = useOpenNeighborhood();
  const isLive = useIsLive();
  const when = useIsCutOff() ? 'when last seen' : 'right now';
  const best = useMemo(() => bestInView(ranked, bounds), [ranked, bounds]);
  const reason = useUnhurried(
    useClockStore,
    ({ now }) => best && reasonFor(best.standing, isLive, now),
  );

  if (!best) {
    const detail = `Move the map, or be the one to ${isLive ? 'report' : 'vote'}.`;
    return <MenuRow icon="telescope" title="Nothing to recommend here" detail={detail} />;
  }
  return (
    <Highlight
      kicker={`Best in view ${isLive ? when : 'by votes'}`}
      name={best.neighborhood.name}
      score={best.standing.score}
      reason={reason}
      onPress={() => openNeighborhood(best.neighborhood.id)}
    />
  );
}
