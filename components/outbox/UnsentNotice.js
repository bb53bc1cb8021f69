import { removeFromOutbox, useOutboxStore } from '../../stores/outbox/outbox.js';
import Banner from '../feedback/Banner.js';

/** Says that a vote or report never made it, and why. Shows one at a time until all are seen. */
export default function UnsentNotice({ style }) {
  const notice = useOutboxStore(({ notices }) => notices[0]);
  if (!notice) return null;
  return (
    <Banner
      icon="alert-circle"
      tone="danger"
      title={`Your ${notice.kind} for ${notice.neighborhoodName} was dropped`}
      message={notice.message}
      action={{ title: 'Got it', onPress: () => removeFromOutbox(notice.id) }}
      style={style}
    />
  );
}
