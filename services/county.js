import { EMPTY_SUMMARY, scoreId } from '../functions/domain/summary.js';
import { watchDocument } from './listeners.js';

const UNPUBLISHED_BOARD = { season: null, atlasVersion: null, rows: '', readAt: 0 };

export function watchBoard(observer) {
  return watchDocument('boards/current', (board) => board ?? UNPUBLISHED_BOARD, observer);
}

function toDetail(score) {
  if (!score) return { summary: EMPTY_SUMMARY, latestReports: [], quarters: [], updatedAt: 0 };
  return {
    summary: JSON.parse(score.summary),
    latestReports: JSON.parse(score.latestReports),
    quarters: JSON.parse(score.quarters),
    updatedAt: score.updatedAt,
  };
}

export function watchDetail(subject, observer) {
  return watchDocument(`scores/${scoreId(subject)}`, toDetail, observer);
}
