import { CONFIDENCE_LEVELS, NO_STANDING } from './standing.js';
import { MINUTE } from './time.js';
import { VOTE_TAGS } from './vote.js';

// Every open phone receives every row on every update, so a row is a few base-36 numbers.

export const ROW_SEPARATOR = ';';
const RADIX = 36;

// From the lowest bit up: family-friendly, two for the confidence, and one for each tag.
const bitOf = (tag) => 8 << VOTE_TAGS.indexOf(tag);

function packFlags({ familyFriendly, confidence, tags }) {
  const base = Number(familyFriendly) | (CONFIDENCE_LEVELS.indexOf(confidence) << 1);
  return tags.reduce((flags, tag) => flags | bitOf(tag), base);
}

function unpackFlags(flags) {
  return {
    familyFriendly: Boolean(flags & 1),
    confidence: CONFIDENCE_LEVELS[(flags >> 1) & 3],
    tags: VOTE_TAGS.filter((tag) => flags & bitOf(tag)),
  };
}

export function packRow(standing, season) {
  const { score, lastReportAt, lowBasis } = standing;
  if (score === null && lastReportAt === null) return '';
  return [
    score === null ? null : Math.round(score),
    packFlags(standing),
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
    ...unpackFlags(flags),
    runningLow: low !== null,
    lowBasis: low === null ? null : { low, of },

    lastReportAt: minute === null ? null : season.liveStartsAt + minute * MINUTE,
    voteCount,
    itemCount: voteCount + recentCount,
  };
}
