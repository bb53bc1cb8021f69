import { useClockStore } from '../stores/clock.js';
import { usePhaseStore } from '../stores/phase.js';
import { evidenceText } from '../utils/standingText.js';

export default function useEvidenceText(standing) {
  const isLive = usePhaseStore(({ phase }) => phase === 'live');
  return useClockStore(({ now }) => evidenceText(standing, isLive, now));
}
