import BreakdownCard from '../components/detail/BreakdownCard.js';
import ContributeButtons from '../components/detail/ContributeButtons.js';
import LatestReports from '../components/detail/LatestReports.js';
import StandingCard from '../components/detail/StandingCard.js';
import FeedState from '../components/feedback/FeedState.js';
import AbsentFrame from '../components/frame/AbsentFrame.js';
import Frame from '../components/frame/Frame.js';
import Page from '../components/frame/Page.js';
import WaitingEntries from '../components/outbox/WaitingEntries.js';
import { useRankedRow } from '../hooks/useCounty.js';
import useFeed from '../hooks/useFeed.js';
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
  if (!row.data) return <AbsentFrame thing="neighborhood" feed={row} />;

  const { neighborhood, standing, rank } = row.data;
  return (
    <Frame
      eyebrow={rankText(rank, phase)}
      title={neighborhood.name}
      footer={<ContributeButtons neighborhoodId={id} />}
    >
      <Page>
        <WaitingEntries neighborhoodId={id} />
        <StandingCard standing={standing} reportCount={detail?.summary.reports?.count} />
        {detail ? (
          <>
            <BreakdownCard summary={detail.summary} />
            <LatestReports reports={detail.latestReports} />
          </>
        ) : (
          <FeedState status={status} count={3} />
        )}
      </Page>
    </Frame>
  );
}
