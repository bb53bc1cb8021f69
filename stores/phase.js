import { isEqual } from 'es-toolkit';
import { create } from 'zustand';

import { nextTurnAfter, phaseAt, pickSeason } from '../functions/domain/season.js';
import { MINUTE } from '../functions/domain/time.js';
import { phaseText } from '../utils/text/phaseText.js';
import { clockNow, tickClock, useClockStore } from './clock.js';
import { useFeedStore } from './feeds/feedStore.js';

function currentPhase() {
  const board = useFeedStore.getState().board?.data;
  const now = clockNow();
  const season = pickSeason(board?.season ? [board.season] : [], now);
  return { season, phase: phaseAt(season, now), isKnown: Boolean(board) };
}

/** Until a board has been seen, the season is only the usual one, and is not stated as fact. */
function withText(current) {
  const text = phaseText(current.season, current.phase);
  return {
    ...current,
    text: current.isKnown ? text : { ...text, status: 'Knox County', occasion: '' },
  };
}

export const usePhaseStore = create(() => withText(currentPhase()));

export const useIsLive = () => usePhaseStore(({ phase }) => phase === 'live');
export const useIsOffSeason = () =>
  usePhaseStore(({ phase }) => phase === 'before' || phase === 'over');

export function startPhase() {
  let timer;

  function update() {
    const { text, ...shown } = usePhaseStore.getState();
    const current = currentPhase();
    if (!isEqual(current, shown)) usePhaseStore.setState(withText(current));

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
