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
import { rescore } from '../scores/rescore.js';
import { clearFlags } from './flags.js';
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
import { readSuspensions, restoreAuthor, suspendAuthor } from './suspensions.js';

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

/** Either verdict settles the report's flags. */
export const setReportHidden = moderatorAction(switchSchema, async ({ id, isOn }) => {
  const report = await readOrRefuse('report', id);
  await report.ref.update({ hidden: isOn });
  await Promise.all([rescore({ reports: [fieldsOf(report)] }, { isUrgent: true }), clearFlags(id)]);
  return { action: `${isOn ? 'hide' : 'show'} report`, subjectIds: [id] };
});

export const listSuspensions = moderatorCallable(nothingSchema, readSuspensions);

export const setAuthorSuspended = moderatorAction(switchSchema, async ({ id, isOn }, caller) => {
  await (isOn ? suspendAuthor(id, caller) : restoreAuthor(id));
  return { action: `${isOn ? 'suspend' : 'restore'} author of report`, subjectIds: [id] };
});
