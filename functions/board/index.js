import { onDocumentWritten } from 'firebase-functions/firestore';
import { onSchedule } from 'firebase-functions/scheduler';

import { rebuildBoard, tickBoard } from './board.js';

export const tickScores = onSchedule('every 1 minutes', tickBoard);

export const republishOnSeason = onDocumentWritten(
  { document: 'seasons/{year}', retry: true },
  rebuildBoard,
);
