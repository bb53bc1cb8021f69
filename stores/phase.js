import { isEqual } from 'es-toolkit';
import { create } from 'zustand';

import { nextTurnAfter, phaseAt, pickSeason } from '../functions/domain/season.js';
import { MINUTE } from '../functions/domain/time.js';
import { phaseText } from '../utils/text/phaseText.js';
import { clockNow, tickClock, useClockStore } from './clock.js';
import { useFeedStore } from './feeds/feedStore.js';

function currentPhase() {
  const published = useFeedStore.getState().board?.data?.season;
  const now = clockNow();
  const season = pickSeason(published ? [published] : [], now);
  return { season, phase: phaseAt(season, now) };
}

const withText = ({ season, phase }) => ({ season, phase, text: phaseText(season, phase) });

export const usePhaseStore = create(() => withText(currentPhase()));

export const useIsLive = () => usePhaseStore(({ phase }) => phase === 'live');
export const useIsOffSeason = () =>
  usePhaseStore(({ phase }) => phase === 'before' || phase === 'over');

export function startPhase() {
  let timer;

  function update() {
    const { season, phase } = usePhaseStore.getState();
    const current = currentPhase();
    if (!isEqual(current, { season, phase })) usePhaseStore.setState(withText(current));

    const now = clockNow();
    clearTimeout(timer);
    timer = setTimeout(tickClock, Math.min(nextTurnAfter([current.season], now) - now, MINUTE));
  }

  update();
  const stopClock = useClockStore.subscribe(update);
  const stopBoard = useFeedStore.subscribe((feeds, before) => {
    if (feeds.board?.data !== before.board?.data) update();
  });
  return () => {
    clearTimeout(timer);
    stopClock();
    stopBoard();
  };
}
