import { confirm } from '../../stores/feedback.js';
import { removeFromOutbox, useOutboxStore } from '../../stores/outbox/outbox.js';
import Banner from '../feedback/Banner.js';

async function cancel(id, kind) {
  const question = {
    icon: 'trash',
    title: `Throw away this ${kind}?`,
    message: "We'll stop trying to send it.",
    action: 'Throw it away',
    dismissLabel: 'Keep it',
  };
  if (await confirm(question)) await removeFromOutbox(id);
}

/** What is waiting to be sent: everything, or only what is for one neighborhood. */
export default function WaitingEntries({ kinds = ['report', 'vote'], neighborhoodId }) {
  const entries = useOutboxStore((box) => box.entries);
  return entries
    .filter(({ kind }) => kinds.includes(kind))
    .filter(({ payload }) => !neighborhoodId || payload.neighborhoodId === neighborhoodId)
    .map(({ id, kind, neighborhoodName }) => (
      <Banner
        key={id}
        icon="time"
        title={`Your ${kind} for ${neighborhoodName} is waiting to be sent`}
        action={{
          title: 'Cancel',
          label: `Cancel ${kind} for ${neighborhoodName}`,
          onPress: () => cancel(id, kind),
        }}
      />
    ));
}
