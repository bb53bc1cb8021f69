import { pick } from 'es-toolkit';

import SubmitButton from '../../components/forms/SubmitButton.js';
import Frame from '../../components/frame/Frame.js';
import Page from '../../components/frame/Page.js';
import ReportFields from '../../components/neighborhood/ReportFields.js';
import { reportEditSchema } from '../../functions/domain/report.js';
import { useNeighborhoodName } from '../../hooks/data/useCounty.js';
import useMyReports from '../../hooks/data/useMyReports.js';
import useEditor from '../../hooks/forms/useEditor.js';
import { editReport } from '../../services/reports.js';
import { itemWithId } from '../../utils/feedItem.js';

export default function EditReportScreen({ route }) {
  const report = { note: '', ...itemWithId(useMyReports(), route.params.id).data };
  const { form, submit } = useEditor({
    schema: reportEditSchema,
    defaultValues: pick(report, Object.keys(reportEditSchema.entries)),
    save: (edited) => editReport(edited).then(() => ({ message: 'Your report is updated.' })),
  });

  return (
    <Frame
      exit="close"
      eyebrow="Edit your report"
      title={useNeighborhoodName(report.neighborhoodId)}
      footer={<SubmitButton form={form} submit={submit} title="Save changes" />}
    >
      <Page>
        <ReportFields form={form} />
      </Page>
    </Frame>
  );
}
