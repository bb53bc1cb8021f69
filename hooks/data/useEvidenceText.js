import { useClockStore } from '../../stores/clock.js';
import { useIsLive } from '../../stores/phase.js';
import { evidenceText } from '../../utils/text/standingText.js';

export default function useEvidenceText(standing) {
  const isLive = useIsLive();
  return useClockStore(({ now }) => evidenceText(standing, isLive, now));
}
