import { useWatch } from 'react-hook-form';

import Banner from '../components/feedback/Banner.js';
import SubmitButton from '../components/forms/SubmitButton.js';
import NeighborhoodFormFrame from '../components/neighborhood/NeighborhoodFormFrame.js';
import ReportFields from '../components/neighborhood/ReportFields.js';
import Caption from '../components/ui/Caption.js';
import { REPORT_QUESTIONS, reportFormSchema } from '../functions/domain/report.js';
import useEditor from '../hooks/forms/useEditor.js';
import useReportWarning from '../hooks/forms/useReportWarning.js';
import useReturnToDetail from '../hooks/navigation/useReturnToDetail.js';
import { contribute } from '../stores/outbox/contribute.js';
import { unanswered } from '../utils/unanswered.js';

export default function ReportFormScreen({ route }) {
  const { form, submit } = useEditor({
    schema: reportFormSchema,
    defaultValues: {
      ...unanswered(REPORT_QUESTIONS),
      neighborhoodId: route.params?.neighborhoodId ?? null,
      note: '',
    },
    save: (report) => contribute('report', report),
    leave: useReturnToDetail(),
  });
  const warning = useReportWarning(useWatch({ control: form.control, name: 'neighborhoodId' }));

  return (
    <NeighborhoodFormFrame
      form={form}
      eyebrow="How is it right now?"
      footer={
        <SubmitButton form={form} submit={submit} title="Send report">
          <Caption icon="lock-closed" isCentered>
            Shown without your name or location
          </Caption>
        </SubmitButton>
      }
    >
      {warning && !form.formState.isSubmitting && <Banner icon="hourglass" title={warning} />}
      <ReportFields form={form} />
    </NeighborhoodFormFrame>
  );
}
