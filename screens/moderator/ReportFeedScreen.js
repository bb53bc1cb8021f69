import { useState } from 'react';

import Frame from '../../components/frame/Frame.js';
import { ListPage } from '../../components/frame/Page.js';
import ModeratedReport from '../../components/moderator/ModeratedReport.js';
import ButtonRow from '../../components/ui/ButtonRow.js';
import useFeed from '../../hooks/data/useFeed.js';
import { refreshFeed } from '../../stores/feeds/feedStore.js';
import { reportFeed } from '../../stores/feeds/moderatorFeeds.js';

export default function ReportFeedScreen() {
  const [until, setUntil] = useState(null);
  const feed = reportFeed(until);
  const { data, status } = useFeed(feed);
  const paging = [
    until && { title: 'Back to newest', onPress: () => setUntil(null) },
    data?.next && { title: 'Show older', onPress: () => setUntil(data.next) },
  ];

  return (
    <Frame eyebrow="Moderator · authors are never shown" title="Reports">
      <ListPage
        feed={{ data: data?.reports, status }}
        empty={{
          drawing: 'porch',
          title: 'No reports yet',
          message: "They'll appear here as they come in.",
        }}
        renderItem={({ item }) => (
          <ModeratedReport report={item} onChanged={() => refreshFeed(feed)} />
        )}
        ListFooterComponent={<ButtonRow buttons={paging} />}
      />
    </Frame>
  );
}
