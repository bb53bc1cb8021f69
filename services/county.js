import { collection, getDocsFromServer, getFirestore } from 'firebase/firestore';

import { EMPTY_SUMMARY, scoreId } from '../functions/domain/summary.js';
import { watchDocument } from './listeners.js';

const UNPUBLISHED_BOARD = { season: null, atlasVersion: null, rows: '', readAt: 0 };

export function watchBoard(observer) {
  return watchDocument('boards/current', (board) => board ?? UNPUBLISHED_BOARD, observer);
}

export async function fetchAtlas() {
  const { docs } = await getDocsFromServer(collection(getFirestore(), 'atlas'));
  const parts = docs.sort((a, b) => a.id - b.id).map((part) => part.data());
  return {
    version: parts[0]?.version ?? null,
    entries: parts.flatMap((part) => JSON.parse(part.entries)),
  };
}

function toDetail(score) {
  if (!score) return { summary: EMPTY_SUMMARY, latestReports: [], updatedAt: 0 };
  return {
    summary: JSON.parse(score.summary),
    latestReports: JSON.parse(score.latestReports),
    updatedAt: score.updatedAt,
  };
}

export function watchDetail(subject, observer) {
  return watchDocument(`scores/${scoreId(subject)}`, toDetail, observer);
}
