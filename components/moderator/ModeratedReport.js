import useAction from '../../hooks/useAction.js';
import { useNeighborhoodName } from '../../hooks/useCounty.js';
import { setReportHidden } from '../../services/moderation.js';
import ReportCard from '../neighborhood/ReportCard.js';
import ButtonRow from '../ui/ButtonRow.js';
import Caption from '../ui/Caption.js';

export default function ModeratedReport({ report, onChanged }) {
  const { id, hidden } = report;
  const [toggleHidden, isBusy] = useAction(() => setReportHidden(id, !hidden).then(onChanged));
  return (
    <ReportCard report={report} title={useNeighborhoodName(report.neighborhoodId)}>
      {hidden && <Caption icon="eye-off">Hidden. It counts nowhere.</Caption>}
      <ButtonRow buttons={[{ title: hidden ? 'Unhide' : 'Hide', isBusy, onPress: toggleHidden }]} />
    </ReportCard>
  );
}
