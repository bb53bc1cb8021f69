import { FLAG_REASONS } from '../../functions/domain/flag.js';
import { useNeighborhoodName } from '../../hooks/data/useCounty.js';
import useAction from '../../hooks/useAction.js';
import { setAuthorSuspended, setReportHidden } from '../../services/moderation.js';
import { confirm, showToast } from '../../stores/feedback.js';
import ReportCard from '../neighborhood/ReportCard.js';
import ButtonRow from '../ui/ButtonRow.js';
import Caption from '../ui/Caption.js';

const SUSPEND_QUESTION = {
  icon: 'ban',
  title: 'Suspend the author?',
  message:
    "They won't be able to post, and none of their votes or reports will count until you restore them.",
  action: 'Suspend',
};

export default function ModeratedReport({ report, onChanged }) {
  const { id, hidden, flags } = report;
  const [setHidden, isBusy] = useAction((isOn) => setReportHidden(id, isOn).then(onChanged));
  const [suspend, isSuspending] = useAction(async () => {
    if (!(await confirm(SUSPEND_QUESTION))) return;
    await setAuthorSuspended(id, true);
    showToast('The account is suspended.');
    onChanged();
  });

  return (
    <ReportCard report={report} title={useNeighborhoodName(report.neighborhoodId)}>
      {Object.entries(flags ?? {}).map(([reason, count]) => (
        <Caption key={reason} icon="flag" tone="danger">
          Flagged by {count}: {FLAG_REASONS[reason]}
        </Caption>
      ))}
      {hidden && <Caption icon="eye-off">Hidden. It counts nowhere.</Caption>}
      <ButtonRow
        buttons={[
          { title: hidden ? 'Unhide' : 'Hide', isBusy, onPress: () => setHidden(!hidden) },
          flags && { title: 'Keep', isDisabled: isBusy, onPress: () => setHidden(false) },
          (flags || hidden) && {
            title: 'Suspend author',
            kind: 'danger',
            isBusy: isSuspending,
            onPress: suspend,
          },
        ]}
      />
    </ReportCard>
  );
}
