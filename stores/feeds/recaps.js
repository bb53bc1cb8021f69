import { noop } from 'es-toolkit';

import { fetchBundle } from '../../services/bundles.js';
import { updateFeed, useFeedStore } from './feedStore.js';

/** Fetches the recaps once per version. A fetch that fails is tried again with the next board. */
export function keepRecapsCurrent() {
  let download = null;
  return useFeedStore.subscribe(({ board, recaps }, before) => {
    const hasArrived = board?.status === 'live' && board !== before.board;
    if (!hasArrived || board.data.recapsVersion === recaps?.data.version) return;
    download ??= fetchBundle('recaps')
      .then((data) => updateFeed({ key: 'recaps', isSaved: true }, { data }), noop)
      .finally(() => (download = null));
  });
}
