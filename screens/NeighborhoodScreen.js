import ContributeButtons from '../components/detail/ContributeButtons.js';
import Evidence from '../components/detail/Evidence.js';
import SaveButton from '../components/detail/SaveButton.js';
import StandingCard from '../components/detail/StandingCard.js';
import AbsentFrame from '../components/frame/AbsentFrame.js';
import Frame from '../components/frame/Frame.js';
import Page from '../components/frame/Page.js';
import WaitingEntries from '../components/outbox/WaitingEntries.js';
import RoundButton from '../components/ui/RoundButton.js';
import { useRankedRow } from '../hooks/data/useCounty.js';
import useAfterFirstFrame from '../hooks/display/useAfterFirstFrame.js';
import useShareRows from '../hooks/useShareRows.js';
import { useIsLive } from '../stores/phase.js';

export default function NeighborhoodScreen({ route }) {
  const { id } = route.params;
  const feed = useRankedRow(id);
  const share = useShareRows();
  const basis = useIsLive() ? 'tonight' : 'by votes';
  const isAfterFirstFrame = useAfterFirstFrame();
  const row = feed.data;
  if (!row) return <AbsentFrame thing="neighborhood" feed={feed} />;

  return (
    <Frame
      eyebrow={row.rank ? `#${row.rank} ${basis}` : 'Not ranked yet'}
      title={row.neighborhood.name}
      actions={
        <>
          <RoundButton icon="share-outline" label="Share" onPress={() => share([row])} />
          <SaveButton neighborhoodId={id} />
        </>
      }
      footer={<ContributeButtons neighborhoodId={id} />}
    >
      <Page>
        <WaitingEntries neighborhoodId={id} />
        <StandingCard standing={row.standing} />
        {isAfterFirstFrame && <Evidence row={row} />}
      </Page>
    </Frame>
  );
}
