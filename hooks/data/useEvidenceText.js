import { useClockStore } from '../../stores/clock.js';
import { useIsLive } from '../../stores/phase.js';
import { evidenceText } from '../../utils/text/standingText.js';
import useUnhurried from './useUnhurried.js';

export default function useEvidenceText(standing) {
  const isLive = useIsLive();
  return useUnhurried(useClockStore, ({ now }) => evidenceText(standing, isLive, now));
}
