import { CONFIDENCE_LEVELS, NO_STANDING } from './standing.js';
import { MINUTE } from './time.js';

// Every open phone receives every row on every update, so a row is a few base-36 numbers.

export const ROW_SEPARATOR = ';';
const RADIX = 36;

export function packRow(standing, season) {
  const { score, confidence, familyFriendly, lastReportAt, lowBasis } = standing;
  if (score === null && lastReportAt === null) return '';
  return [
    score === null ? null : Math.round(score),
    CONFIDENCE_LEVELS.indexOf(confidence) * 2 + Number(familyFriendly),
    standing.voteCount,
    standing.itemCount - standing.voteCount,
    lastReportAt === null ? null : Math.round((lastReportAt - season.liveStartsAt) / MINUTE),
    lowBasis?.low,
    lowBasis?.of,
  ]
    .map((number) => number?.toString(RADIX))
    .join(',')
    .replace(/,+$/, '');
}

export function unpackRow(row, season) {
  if (!row) return NO_STANDING;
  const [score, flags, voteCount, recentCount, minute = null, low = null, of] = row
    .split(',')
    .map((digits) => (digits ? parseInt(digits, RADIX) : null));
  return {
    score,
    confidence: CONFIDENCE_LEVELS[Math.floor(flags / 2)],
    runningLow: low !== null,
    lowBasis: low === null ? null : { low, of },
    familyFriendly: flags % 2 === 1,
    lastReportAt: minute === null ? null : season.liveStartsAt + minute * MINUTE,
    voteCount,
    itemCount: voteCount + recentCount,
  };
}
