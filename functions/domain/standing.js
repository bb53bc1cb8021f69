import { ratingToScore } from './ratings.js';
import { REPORT_RATINGS } from './report.js';
import { EMPTY_SUMMARY, RECENT_SPAN, recentMarks, weightAtAge } from './summary.js';
import { HOUR, MINUTE } from './time.js';
import { VOTE_RATINGS, VOTE_TAGS } from './vote.js';

export const CONFIDENCE_LEVELS = ['none', 'low', 'medium', 'high'];
export const SUPPLY_SPAN = 30 * MINUTE;

const FRESH_SPAN = 30 * MINUTE;
const WEIGHT_OF_VOTES = 2;
const SCORED_FIELDS = { reportFields: REPORT_RATINGS, voteFields: VOTE_RATINGS };

/** How a neighborhood stands at one moment. The rules are set out in docs/scoring.md. */
export function standingAt(summary, now, isLive) {
  const { votes, reports } = summary;
  const marks = recentMarks(summary, now);
  const within = (span) => marks.filter((mark) => mark.age <= span);

  const rating = blendedRating(summary, SCORED_FIELDS, now, isLive);
  const itemCount = votes.count + within(RECENT_SPAN).length;
  const freshestAge = marks[0]?.age ?? Infinity;
  const lowBasis = findLowBasis(within(SUPPLY_SPAN), now - (reports?.secondLowAt ?? -Infinity));

  return {
    // Trimmed so that float noise cannot tip an exact half the wrong way when it is rounded.
    score: rating === null ? null : Number(ratingToScore(rating).toFixed(6)),
    confidence: rating === null ? 'none' : confidenceOf(itemCount, freshestAge, isLive),
    runningLow: lowBasis !== null,
    lowBasis,
    familyFriendly: isFamilyFriendly(votes, within(HOUR)),
    lastReportAt: reports?.lastAt ?? null,
    voteCount: votes.count,
    itemCount,
    tags: VOTE_TAGS.filter((tag) => votes[tag] >= 2 && votes[tag] * 3 >= votes.count),
  };
}

/** A standing as people see it, and as bands and ranks use it. */
export function rounded(standing) {
  return { ...standing, score: standing.score === null ? null : Math.round(standing.score) };
}

export const NO_STANDING = standingAt(EMPTY_SUMMARY, 0, false);

/** The 1–5 ratings behind the score, weighted as the score is, and the crowd from 0 to 2. */
export function breakdownAt(summary, now, isLive) {
  const rating = (reportFields, voteFields) =>
    blendedRating(summary, { reportFields, voteFields }, now, isLive);
  return {
    candyQuality: rating(['candyQuality'], []),
    participation: rating(['participation'], ['participation']),
    decorations: rating(['decorations'], ['decorations']),
    crowd: isLive && summary.reports ? summary.reports.crowd : null,
    familyFriendly: rating([], ['familyFriendly']),
  };
}

function meanOfFields(source, names) {
  if (!source?.count || names.length === 0) return null;
  return names.reduce((sum, name) => sum + source[name], 0) / names.length;
}

function blendedRating({ votes, reports }, { reportFields, voteFields }, now, isLive) {
  const reported = isLive ? meanOfFields(reports, reportFields) : null;
  const voteSum = meanOfFields(votes, voteFields);
  const voted = voteSum === null ? null : voteSum / votes.count;
  if (reported === null || voted === null) return reported ?? voted;
  const weight = reports.weight * weightAtAge(now - reports.lastAt);
  return (weight * reported + WEIGHT_OF_VOTES * voted) / (weight + WEIGHT_OF_VOTES);
}

function confidenceOf(itemCount, freshestAge, isLive) {
  if (itemCount < 3 || (isLive && freshestAge > HOUR)) return 'low';
  return itemCount >= 10 && freshestAge < FRESH_SPAN ? 'high' : 'medium';
}

/** `low` answers, out `of` all that are recent. */
export function isRunningLow({ low, of }, hasTwoReporters) {
  return hasTwoReporters || low > of / 2;
}

function findLowBasis(marks, secondLowAge) {
  const basis = { low: marks.filter((mark) => mark.isLow).length, of: marks.length };
  return isRunningLow(basis, secondLowAge <= SUPPLY_SPAN) ? basis : null;
}

function isFamilyFriendly(votes, marks) {
  if (votes.count > 0 && votes.familyFriendly / votes.count >= 4) return true;
  return marks.length > 0 && marks.filter((mark) => mark.isCalm).length / marks.length > 0.6;
}
