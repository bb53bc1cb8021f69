import { onSchedule } from 'firebase-functions/scheduler';
import * as v from 'valibot';

import { emailSchema } from '../domain/credentials.js';
import {
  exactly,
  momentSchema,
  nothingSchema,
  switchSchema,
  yesOrNoSchema,
} from '../domain/schemas.js';
import { moderatorCallable } from '../runtime/callable.js';
import { fieldsOf, readOrRefuse } from '../runtime/firestore.js';
import { rescoreNow } from '../scores/rescore.js';
import { moderatorAction } from './moderatorAction.js';
import { readOverview } from './overview.js';
import { readReportFeed } from './reportFeed.js';
import {
  appointFromParameter,
  grantRole,
  listModeratorEmails,
  revokeRole,
  uidOf,
} from './roles.js';

export const appointFirstModerators = onSchedule('every 5 minutes', appointFromParameter);

export const moderatorOverview = moderatorCallable(nothingSchema, readOverview);

export const listModerators = moderatorCallable(nothingSchema, listModeratorEmails);

export const setModerator = moderatorAction(
  exactly({ email: emailSchema, isOn: yesOrNoSchema }),
  async ({ email, isOn }) => {
    const uid = await uidOf(email);
    await (isOn ? grantRole(uid) : revokeRole(uid));
    return { action: `${isOn ? 'grant' : 'revoke'} moderator`, subjectIds: [uid] };
  },
);

export const listReports = moderatorCallable(
  exactly({ until: v.nullish(momentSchema) }),
  readReportFeed,
);

export const setReportHidden = moderatorAction(switchSchema, async ({ id, isOn }) => {
  const report = await readOrRefuse('report', id);
  await report.ref.update({ hidden: isOn });
  await rescoreNow({ reports: [fieldsOf(report)] });
  return { action: `${isOn ? 'hide' : 'unhide'} report`, subjectIds: [id] };
});
