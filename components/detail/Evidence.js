import useFeed from '../../hooks/data/useFeed.js';
import useRecaps from '../../hooks/data/useRecaps.js';
import useOpenNeighborhood from '../../hooks/navigation/useOpenNeighborhood.js';
import { detailFeed } from '../../stores/feeds/publicFeeds.js';
import { usePhaseStore } from '../../stores/phase.js';
import FeedState from '../feedback/FeedState.js';
import AfterFirstFrame from '../frame/AfterFirstFrame.js';
import Alternatives from '../planning/Alternatives.js';
import RecapCard from '../planning/RecapCard.js';
import Card from '../ui/Card.js';
import BreakdownCard from './BreakdownCard.js';
import GoodToKnow from './GoodToKnow.js';
import LatestReports from './LatestReports.js';
import NightChart from './NightChart.js';

/** All that stands under a neighborhood's score. */
export default function Evidence({ row: { neighborhood, standing } }) {
  const openNeighborhood = useOpenNeighborhood();
  const { season, phase } = usePhaseStore();
  const { data: detail, status } = useFeed(
    detailFeed({ season: season.year, neighborhoodId: neighborhood.id }),
  );
  const recap = useRecaps().find(({ id }) => id === neighborhood.id);
  const recapCard = recap && <RecapCard title={`Halloween ${recap.year}`} recap={recap} />;

  return (
    <>
      {standing.runningLow && (
        <Card>
          <Alternatives neighborhood={neighborhood} onChoose={openNeighborhood} />
        </Card>
      )}
      {phase !== 'live' && recapCard}
      {detail && <BreakdownCard summary={detail.summary} />}
      {detail?.quarters.length > 0 && <NightChart quarters={detail.quarters} />}
      {detail && <GoodToKnow votes={detail.summary.votes} ownTags={standing.tags} />}
      {phase === 'live' && recapCard}
      {detail ? (
        <AfterFirstFrame>
          <LatestReports reports={detail.latestReports} />
        </AfterFirstFrame>
      ) : (
        <FeedState status={status} count={2} />
      )}
    </>
  );
}
