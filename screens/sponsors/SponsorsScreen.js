import { ListPage } from '../../components/frame/Page.js';
import TabFrame from '../../components/frame/TabFrame.js';
import SponsorCard from '../../components/sponsors/SponsorCard.js';
import { useSponsors } from '../../hooks/data/useListings.js';

const NONE_YET = {
  drawing: 'shop',
  title: 'No sponsors yet',
  message: 'The local businesses that keep Porchglow free will be here.',
};

export default function SponsorsScreen() {
  return (
    <TabFrame eyebrow="They never affect a score" title="Sponsors">
      <ListPage
        feed={useSponsors()}
        empty={NONE_YET}
        initialNumToRender={4}
        renderItem={({ item }) => <SponsorCard sponsor={item} />}
      />
    </TabFrame>
  );
}
