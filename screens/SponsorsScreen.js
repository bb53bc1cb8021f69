import EmptyState from '../components/feedback/EmptyState.js';
import Page from '../components/frame/Page.js';
import TabFrame from '../components/frame/TabFrame.js';

export default function SponsorsScreen() {
  return (
    <TabFrame eyebrow="They never affect a score" title="Sponsors">
      <Page>
        <EmptyState drawing="shop" title="No sponsors yet" message="Check back soon." />
      </Page>
    </TabFrame>
  );
}
