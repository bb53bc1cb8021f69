import BreakdownCard from '../components/detail/BreakdownCard.js';
import ContributeButtons from '../components/detail/ContributeButtons.js';
import GoodToKnow from '../components/detail/GoodToKnow.js';
import LatestReports from '../components/detail/LatestReports.js';
import NightChart from '../components/detail/NightChart.js';
import SaveButton from '../components/detail/SaveButton.js';
import StandingCard from '../components/detail/StandingCard.js';
import FeedState from '../components/feedback/FeedState.js';
import AbsentFrame from '../components/frame/AbsentFrame.js';
import Frame from '../components/frame/Frame.js';
import Page from '../components/frame/Page.js';
import WaitingEntries from '../components/outbox/WaitingEntries.js';
import Alternatives from '../components/planning/Alternatives.js';
import RecapCard from '../components/planning/RecapCard.js';
import Card from '../components/ui/Card.js';
import RoundButton from '../components/ui/RoundButton.js';
import { useRankedRow } from '../hooks/useCounty.js';
import useFeed from '../hooks/useFeed.js';
import useOpenNeighborhood from '../hooks/useOpenNeighborhood.js';
import useRecaps from '../hooks/useRecaps.js';
import useShareRows from '../hooks/useShareRows.js';
import { detailFeed } from '../stores/feeds/publicFeeds.js';
import { usePhaseStore } from '../stores/phase.js';

function rankText(rank, phase) {
  if (!rank) return 'Not ranked yet';
  return phase === 'live' ? `#${rank} tonight` : `#${rank} by votes`;
}

export default function NeighborhoodScreen({ route }) {
  const { id } = route.params;
  const { season, phase } = usePhaseStore();
  const row = useRankedRow(id);
  const { data: detail, status } = useFeed(
    row.data && detailFeed({ season: season.year, neighborhoodId: id }),
  );
  const recap = useRecaps().find((each) => each.id === id);
  const share = useShareRows();
  const openNeighborhood = useOpenNeighborhood();
  if (!row.data) return <AbsentFrame thing="neighborhood" feed={row} />;

  const { neighborhood, standing, rank } = row.data;
  const recapCard = recap && <RecapCard title={`Halloween ${recap.year}`} recap={recap} />;
  return (
    <Frame
      eyebrow={rankText(rank, phase)}
      title={neighborhood.name}
      actions={
        <>
          <RoundButton icon="share-outline" label="Share" onPress={() => share([row.data])} />
          <SaveButton neighborhoodId={id} />
        </>
      }
      footer={<ContributeButtons neighborhoodId={id} />}
    >
      <Page>
        <WaitingEntries neighborhoodId={id} />
        <StandingCard standing={standing} reportCount={detail?.summary.reports?.count} />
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
          <LatestReports reports={detail.latestReports} />
        ) : (
          <FeedState status={status} count={2} />
        )}
      </Page>
    </Frame>
  );
}
