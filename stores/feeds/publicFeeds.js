import { scoreId } from '../../functions/domain/summary.js';
import { fetchBundle } from '../../services/bundles.js';
import { watchBoard, watchDetail } from '../../services/county.js';
import { watchListings } from '../../services/listings.js';
import { clockNow } from '../clock.js';
import { updateFeed, useFeedStore } from './feedStore.js';

export const DETAIL_PREFIX = 'detail:';

/** A board's rows are in its atlas's order, so it is held back until that atlas is on the phone. */
function watchBoardAndAtlas(observer) {
  let latestBoard = null;
  let download = null;

  async function downloadAtlas() {
    const wanted = latestBoard.atlasVersion;
    const atlas = await fetchBundle('atlas').finally(() => (download = null));
    if (!latestBoard) return;
    if (atlas.version === latestBoard.atlasVersion) {
      updateFeed({ key: 'atlas', isSaved: true }, { data: atlas, asOf: clockNow() });
    } else if (wanted === latestBoard.atlasVersion) {
      // The atlas is ahead of the board, and the next board is on its way.
      return;
    }
    onData(latestBoard);
  }

  function onData(board) {
    latestBoard = board;
    const heldVersion = useFeedStore.getState().atlas?.data.version;
    if (!board.atlasVersion || board.atlasVersion === heldVersion) observer.onData(board);
    else download ??= downloadAtlas().catch((error) => latestBoard && observer.onError(error));
  }

  const unwatch = watchBoard({ ...observer, onData });
  return () => {
    latestBoard = null;
    unwatch();
  };
}

export const boardFeed = { key: 'board', isSaved: true, watch: watchBoardAndAtlas };

export const listingsFeed = { key: 'listings', isSaved: true, watch: watchListings };

export function detailFeed(subject) {
  return {
    key: DETAIL_PREFIX + scoreId(subject),
    isSaved: true,
    watch: (observer) => watchDetail(subject, observer),
  };
}
