import { flagSchema } from '../domain/flag.js';
import { reportEditSchema, reportSchema } from '../domain/report.js';
import { byIdSchema } from '../domain/schemas.js';
import { storeFlag } from '../moderation/flags.js';
import { memberCallable } from '../runtime/callable.js';
import { WARM } from '../runtime/options.js';
import { changeReport, withdrawReport } from './amendReport.js';
import { storeReport } from './storeReport.js';

export const submitReport = memberCallable(reportSchema, storeReport, WARM);

export const editReport = memberCallable(reportEditSchema, changeReport);

export const deleteReport = memberCallable(byIdSchema, withdrawReport);

export const flagReport = memberCallable(flagSchema, storeFlag);
