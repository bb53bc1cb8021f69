import AbsentFrame from '../../components/frame/AbsentFrame.js';
import Frame from '../../components/frame/Frame.js';
import Page from '../../components/frame/Page.js';
import PlaceSnippet from '../../components/map/PlaceSnippet.js';
import SponsorCard from '../../components/sponsors/SponsorCard.js';
import Caption from '../../components/ui/Caption.js';
import { useSponsors } from '../../hooks/data/useListings.js';
import { itemWithId } from '../../utils/feedItem.js';

export default function SponsorScreen({ route }) {
  const feed = itemWithId(useSponsors(), route.params.id);
  const sponsor = feed.data;
  if (!sponsor) return <AbsentFrame thing="sponsor" feed={feed} />;

  return (
    <Frame eyebrow="Sponsor" title={sponsor.name}>
      <Page>
        <SponsorCard sponsor={sponsor} />
        {sponsor.location && <PlaceSnippet point={sponsor.location} />}
        <Caption isCentered>Sponsors keep Porchglow free. They never affect a score.</Caption>
      </Page>
    </Frame>
  );
}
