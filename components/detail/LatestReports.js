import { useBlockStore } from '../../stores/blocks.js';
import { useIsLive } from '../../stores/phase.js';
import Caption from '../ui/Caption.js';
import MenuRow from '../ui/MenuRow.js';
import Section from '../ui/Section.js';
import PublicReport from './PublicReport.js';

export default function LatestReports({ reports }) {
  const isLive = useIsLive();
  const blocked = useBlockStore(({ reporters }) => reporters);
  const shown = reports.filter(({ reporter }) => !blocked.includes(reporter));
  if (!isLive && reports.length === 0) return null;
  return (
    <Section title="Latest reports">
      {reports.length === 0 && <MenuRow icon="moon" title="No reports yet tonight—be the first" />}
      {shown.map((report) => (
        <PublicReport key={report.id} report={report} />
      ))}
      {shown.length < reports.length && (
        <Caption icon="ban">Reports from people you've blocked are hidden.</Caption>
      )}
    </Section>
  );
}
