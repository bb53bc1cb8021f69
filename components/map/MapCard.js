import { useRanked } from '../../hooks/data/useCounty.js';
import { useIsOffSeason } from '../../stores/phase.js';
import Banner from '../feedback/Banner.js';
import { RETRY, TROUBLE } from '../feedback/FeedState.js';
import LoadingCards from '../feedback/LoadingCards.js';
import { NO_COVERAGE } from '../neighborhood/emptyStates.js';
import BestInView from '../planning/BestInView.js';
import OffSeasonCard from '../planning/OffSeasonCard.js';
import MenuRow from '../ui/MenuRow.js';

/** The card at the foot of the map, which says the one thing most worth knowing about the view. */
export default function MapCard({ bounds, isCovered }) {
  const { data: ranked, status } = useRanked();
  const isOffSeason = useIsOffSeason();
  if (!ranked) {
    const trouble = TROUBLE[status];
    return trouble ? <Banner {...trouble} action={RETRY} /> : <LoadingCards count={1} />;
  }
  if (ranked.length === 0 || !isCovered) {
    const detail = isCovered ? NO_COVERAGE.message : 'Porchglow is starting with Knox County.';
    return <MenuRow icon="map" title={NO_COVERAGE.title} detail={detail} />;
  }
  return isOffSeason ? <OffSeasonCard /> : <BestInView ranked={ranked} bounds={bounds} />;
}
