import Frame from '../../components/frame/Frame.js';
import { ListPage } from '../../components/frame/Page.js';
import ReportCard from '../../components/neighborhood/ReportCard.js';
import ButtonRow from '../../components/ui/ButtonRow.js';
import useFeed from '../../hooks/data/useFeed.js';
import useAction from '../../hooks/useAction.js';
import { setAuthorSuspended } from '../../services/moderation.js';
import { showToast } from '../../stores/feedback.js';
import { refreshFeed } from '../../stores/feeds/feedStore.js';
import { suspensionsFeed } from '../../stores/feeds/moderatorFeeds.js';

const NOBODY = {
  drawing: 'ghost',
  title: 'Nobody is suspended',
  message: 'Once a report is flagged or hidden, you can suspend its author from Reports.',
};

function Suspension({ report }) {
  const [restore, isBusy] = useAction(async () => {
    await setAuthorSuspended(report.id, false);
    showToast('The account is restored.');
    refreshFeed(suspensionsFeed);
  });
  return (
    <ReportCard report={report} title="Suspended for this report">
      <ButtonRow buttons={[{ title: 'Restore account', isBusy, onPress: restore }]} />
    </ReportCard>
  );
}

export default function SuspensionsScreen() {
  return (
    <Frame eyebrow="Moderator" title="Suspended accounts">
      <ListPage
        feed={useFeed(suspensionsFeed)}
        empty={NOBODY}
        renderItem={({ item }) => <Suspension report={item} />}
      />
    </Frame>
  );
}
