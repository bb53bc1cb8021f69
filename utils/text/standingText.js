import { BANDS } from '../../constants/theme.js';
import { bandOf } from '../../functions/domain/ranking.js';
import { counted } from './phrases.js';
import { agoText } from './timeText.js';

export const CONFIDENCE_TEXT = {
  none: 'Confidence: none',
  low: 'Low confidence',
  medium: 'Medium confidence',
  high: 'High confidence',
};

export function scoreText(score) {
  const { word } = BANDS[bandOf(score)];
  return score === null ? word : `Score ${score}, ${word}`;
}

export function lowBasisText({ low, of }) {
  return `${low} of ${of} reports`;
}

/** What a standing rests on: its latest report on the night, and otherwise its votes. */
export function evidenceText({ lastReportAt, voteCount }, isLive, now) {
  if (isLive && lastReportAt !== null) return agoText(lastReportAt, now);
  return voteCount > 0 ? counted(voteCount, 'vote') : '';
}
