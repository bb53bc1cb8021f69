import { orderBy } from 'es-toolkit';

import MyReport from '../../components/account/MyReport.js';
import Frame from '../../components/frame/Frame.js';
import { ListPage } from '../../components/frame/Page.js';
import WaitingEntries from '../../components/outbox/WaitingEntries.js';
import useMyReports from '../../hooks/data/useMyReports.js';

const NONE_YET = {
  drawing: 'porch',
  title: 'No reports yet',
  message: 'On Halloween night, tell other families how it is where you are.',
};

export default function MyReportsScreen() {
  const { data, status } = useMyReports();
  return (
    <Frame eyebrow="Nobody else knows they are yours" title="My reports">
      <ListPage
        feed={{ data: data && orderBy(data, ['createdAt'], ['desc']), status }}
        header={<WaitingEntries kinds={['report']} />}
        empty={NONE_YET}
        renderItem={({ item }) => <MyReport report={item} />}
      />
    </Frame>
  );
}
