import { removeFromOutbox, useOutboxStore } from '../../stores/outbox/outbox.js';
import Banner from '../feedback/Banner.js';

/** What is waiting for signal: everything, or only what is for one neighborhood. */
export default function WaitingEntries({ neighborhoodId }) {
  const entries = useOutboxStore((box) => box.entries);
  return entries
    .filter(({ kind }) => kind !== 'save')
    .filter(({ payload }) => !neighborhoodId || payload.neighborhoodId === neighborhoodId)
    .map(({ id, kind, neighborhoodName }) => (
      <Banner
        key={id}
        icon="time"
        title={`Your ${kind} for ${neighborhoodName} is waiting for signal`}
        action={{
          title: 'Cancel',
          label: `Cancel ${kind} for ${neighborhoodName}`,
          onPress: () => removeFromOutbox(id),
        }}
      />
    ));
}
