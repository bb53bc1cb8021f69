import { usePhaseStore } from '../../stores/phase.js';
import ReportCard from '../neighborhood/ReportCard.js';
import MenuRow from '../ui/MenuRow.js';
import Section from '../ui/Section.js';

export default function LatestReports({ reports }) {
  const isLive = usePhaseStore(({ phase }) => phase === 'live');
  if (!isLive && reports.length === 0) return null;
  return (
    <Section title="Latest reports">
      {reports.length === 0 && <MenuRow icon="moon" title="No reports yet tonight—be the first" />}
      {reports.map((report) => (
        <ReportCard key={report.id} report={report} />
      ))}
    </Section>
  );
}
