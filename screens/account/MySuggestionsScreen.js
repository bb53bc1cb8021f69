import { orderBy } from 'es-toolkit';

import Frame from '../../components/frame/Frame.js';
import { ListPage } from '../../components/frame/Page.js';
import MenuRow from '../../components/ui/MenuRow.js';
import useFeed from '../../hooks/data/useFeed.js';
import { useUid } from '../../hooks/data/useUser.js';
import { mySuggestionsFeed } from '../../stores/feeds/personalFeeds.js';

const STATUSES = {
  waiting: { icon: 'hourglass', detail: 'Waiting for a moderator' },
  published: { icon: 'checkmark', detail: 'Published' },
  declined: { icon: 'close', detail: 'Declined. We list only public events that we can verify.' },
  removed: { icon: 'remove', detail: 'Published, and since taken down' },
};

export default function MySuggestionsScreen({ navigation }) {
  const { data, status } = useFeed(mySuggestionsFeed(useUid()));
  return (
    <Frame eyebrow="Events you told us about" title="My suggestions">
      <ListPage
        feed={{ data: data && orderBy(data, ['createdAt'], ['desc']), status }}
        empty={{
          drawing: 'party',
          title: 'No suggestions yet',
          message: 'Suggest an event, and follow it here.',
          action: { title: 'Suggest an event', onPress: () => navigation.navigate('SuggestEvent') },
        }}
        renderItem={({ item }) => <MenuRow title={item.title} {...STATUSES[item.status]} />}
      />
    </Frame>
  );
}
