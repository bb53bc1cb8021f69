import Frame from '../../components/frame/Frame.js';
import { ListPage } from '../../components/frame/Page.js';
import Button from '../../components/ui/Button.js';
import MenuRow from '../../components/ui/MenuRow.js';
import { compareNames } from '../../functions/domain/ranking.js';
import useFeed from '../../hooks/data/useFeed.js';
import { everySponsorFeed } from '../../stores/feeds/moderatorFeeds.js';

export default function SponsorListScreen({ navigation }) {
  const { data, status } = useFeed(everySponsorFeed);
  const edit = (id) => navigation.navigate('EditSponsor', { id });

  return (
    <Frame
      eyebrow="Moderator"
      title="Sponsors"
      footer={<Button title="Add a sponsor" onPress={edit} />}
    >
      <ListPage
        feed={{ data: data && [...data].sort(compareNames), status }}
        empty={{
          drawing: 'shop',
          title: 'No sponsors yet',
          message: 'Each gets a card, and a pin if it has a place.',
        }}
        renderItem={({ item: { id, name, active } }) => (
          <MenuRow
            icon="storefront"
            title={name}
            detail={active ? 'Showing' : 'Not showing'}
            onPress={() => edit(id)}
          />
        )}
      />
    </Frame>
  );
}
