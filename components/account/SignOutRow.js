import { useAdapters } from '../../contexts/AdaptersContext.js';
import { useUid } from '../../hooks/data/useUser.js';
import useAction from '../../hooks/useAction.js';
import { confirm, showToast } from '../../stores/feedback.js';
import { signOutOfPhone } from '../../stores/leaving.js';
import { useOutboxStore } from '../../stores/outbox/outbox.js';
import MenuRow from '../ui/MenuRow.js';

const UNSENT_WARNING = {
  icon: 'time',
  title: 'Something is still waiting',
  message:
    "It won't be sent until you sign in on this phone again, and a report keeps for only 15 minutes.",
  action: 'Sign out anyway',
  dismissLabel: 'Stay signed in',
};

export default function SignOutRow() {
  const { pushGateway } = useAdapters();
  const uid = useUid();
  const hasUnsent = useOutboxStore(({ entries }) => entries.length > 0);
  const [leave] = useAction(async () => {
    if (hasUnsent && !(await confirm(UNSENT_WARNING))) return;
    await signOutOfPhone(uid, pushGateway);
    showToast("You're signed out.");
  });
  return <MenuRow icon="log-out" title="Sign out" onPress={leave} />;
}
