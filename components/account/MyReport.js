import { useNavigation } from '@react-navigation/native';

import { amendTimeLeft } from '../../functions/domain/reportLimits.js';
import { MINUTE } from '../../functions/domain/time.js';
import { useNeighborhoodName } from '../../hooks/data/useCounty.js';
import useAction from '../../hooks/useAction.js';
import { deleteReport } from '../../services/reports.js';
import { useClockStore } from '../../stores/clock.js';
import { confirm, showToast } from '../../stores/feedback.js';
import ReportCard from '../neighborhood/ReportCard.js';
import ButtonRow from '../ui/ButtonRow.js';
import Caption from '../ui/Caption.js';

const DELETE_QUESTION = {
  icon: 'trash',
  title: 'Delete this report?',
  message: "It will leave the score. You'll still have to wait out the 10 minutes here.",
  action: 'Delete',
};

export default function MyReport({ report }) {
  const navigation = useNavigation();
  const minutesLeft = useClockStore(({ now }) => Math.ceil(amendTimeLeft(report, now) / MINUTE));
  const [remove, isRemoving] = useAction(async () => {
    if (!(await confirm(DELETE_QUESTION))) return;
    await deleteReport(report.id);
    showToast('Your report is deleted.');
  });
  const buttons = [
    { title: 'Edit', onPress: () => navigation.navigate('EditReport', { id: report.id }) },
    { title: 'Delete', kind: 'danger', isBusy: isRemoving, onPress: remove },
  ];

  return (
    <ReportCard report={report} title={useNeighborhoodName(report.neighborhoodId)}>
      {report.hidden && <Caption icon="eye-off">A moderator has hidden this report.</Caption>}
      {minutesLeft > 0 && (
        <>
          <Caption icon="time-outline">{minutesLeft} min left to edit or delete</Caption>
          <ButtonRow buttons={buttons} />
        </>
      )}
    </ReportCard>
  );
}
