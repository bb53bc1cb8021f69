import EmptyState from '../../components/feedback/EmptyState.js';
import Page from '../../components/frame/Page.js';
import TabFrame from '../../components/frame/TabFrame.js';

export default function EventsScreen() {
  return (
    <TabFrame eyebrow="Checked by our moderators" title="Events">
      <Page>
        <EmptyState drawing="party" title="No verified events yet" message="Check back soon." />
      </Page>
    </TabFrame>
  );
}
