import { isEqual } from 'es-toolkit';
import { memo } from 'react';

import useReportMenu from '../../hooks/useReportMenu.js';
import ReportCard from '../neighborhood/ReportCard.js';

function PublicReport({ report }) {
  const openMenu = useReportMenu();
  return <ReportCard report={report} onMore={() => openMenu(report)} />;
}

// Each update brings fresh copies of all twenty reports.
export default memo(PublicReport, isEqual);
