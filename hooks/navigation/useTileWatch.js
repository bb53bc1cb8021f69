import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { SECOND } from '../../functions/domain/time.js';
import { useConnectionStore } from '../../stores/connection.js';
import { useMapViewStore } from '../../stores/mapView.js';
import { showTab, useTabStore } from '../../stores/tabs.js';

const PATIENCE = { online: 12 * SECOND, offline: 3 * SECOND };

/**
 * Google's map has no error event, so tiles that do not load in time count as failed. The first
 * failure leads to Rankings. Returns the function to call when they load.
 */
export default function useTileWatch() {
  const { isOffline, isInBackground } = useConnectionStore();
  const [hasLoaded, setHasLoaded] = useState(false);
  const isWaiting = useTabStore(({ front }) => front === 'Map' && !isInBackground && !hasLoaded);

  useFocusEffect(
    useCallback(() => {
      if (!isWaiting) return undefined;
      function giveUp() {
        const { hasFailed, attempt } = useMapViewStore.getState();
        useMapViewStore.setState({ hasFailed: true });
        if (!hasFailed && attempt === 0) showTab('Rankings');
      }
      const timer = setTimeout(giveUp, isOffline ? PATIENCE.offline : PATIENCE.online);
      return () => clearTimeout(timer);
    }, [isWaiting, isOffline]),
  );

  return () => {
    setHasLoaded(true);
    useMapViewStore.setState({ hasFailed: false });
  };
}
