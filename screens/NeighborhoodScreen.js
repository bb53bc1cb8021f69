import ContributeButtons from '../components/detail/ContributeButtons.js';
import DetailActions from '../components/detail/DetailActions.js';
import Evidence from '../components/detail/Evidence.js';
import StandingCard from '../components/detail/StandingCard.js';
import AbsentFrame from '../components/frame/AbsentFrame.js';
import Frame from '../components/frame/Frame.js';
import Page from '../components/frame/Page.js';
import WaitingEntries from '../components/outbox/WaitingEntries.js';
import { useRankedRow } from '../hooks/data/useCounty.js';
import { useIsLive } from '../stores/phase.js';

export default function NeighborhoodScreen({ route }) {
  const { id } = route.params;
  const feed = useRankedRow(id);
  const basis = useIsLive() ? 'tonight' : 'by votes';
  const row = feed.data;
  if (!row) return <AbsentFrame thing="neighborhood" feed={feed} />;

  return (
    <Frame
      eyebrow={row.rank ? `#${row.rank} ${basis}` : 'Not ranked yet'}
      title={row.neighborhood.name}
      actions={<DetailActions row={row} />}
      footer={<ContributeButtons neighborhoodId={id} />}
    >
      <Page
        lead={
          <>
            <WaitingEntries neighborhoodId={id} />
            <StandingCard standing={row.standing} />
          </>
        }
      >
        <Evidence row={row} />
      </Page>
    </Frame>
  );
}
