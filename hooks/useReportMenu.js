import { useNavigation } from '@react-navigation/native';

import { FLAG_REASONS } from '../functions/domain/flag.js';
import { flagReport } from '../services/reports.js';
import { blockReporter } from '../stores/blocks.js';
import { openDialog, showToast } from '../stores/feedback.js';
import { useUid } from './data/useUser.js';
import useAction from './useAction.js';

const WHAT_TO_DO = {
  icon: 'flag',
  title: 'Something wrong?',
  message:
    "Flagging tells our moderators. Blocking hides this person's reports here, just for you.",
  actions: [
    { label: 'Flag this report', value: 'flag' },
    { label: 'Block this reporter', value: 'block' },
  ],
  dismissLabel: 'Cancel',
};

const WHY = {
  icon: 'flag',
  title: "What's the problem?",
  message: "The reporter won't know who flagged it.",
  actions: Object.entries(FLAG_REASONS).map(([value, label]) => ({ value, label })),
  dismissLabel: 'Cancel',
};

async function flag(id) {
  const reason = await openDialog(WHY);
  if (!reason) return;
  await flagReport(id, reason);
  showToast('Thanks. A moderator will take a look.');
}

/** Returns the function that offers to flag a public report or block its reporter. */
export default function useReportMenu() {
  const navigation = useNavigation();
  const uid = useUid();
  const [open] = useAction(async ({ id, reporter }) => {
    const choice = await openDialog(WHAT_TO_DO);
    if (choice === 'block') {
      blockReporter(reporter);
      showToast('Blocked. You can undo this in Account.');
    } else if (choice === 'flag') {
      if (uid) await flag(id);
      else navigation.navigate('SignIn');
    }
  });
  return open;
}
