import { reportSchema } from '../domain/report.js';
import { memberCallable } from '../runtime/callable.js';
import { WARM } from '../runtime/options.js';
import { storeReport } from './storeReport.js';

export const submitReport = memberCallable(reportSchema, storeReport, WARM);
