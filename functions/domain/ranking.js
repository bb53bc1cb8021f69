import { CONFIDENCE_LEVELS } from './standing.js';

/** Takes the rounded score that people see. */
export function bandOf(score) {
  if (score === null) return 'none';
  if (score >= 70) return 'strong';
  return score >= 40 ? 'good' : 'quiet';
}

/** Best first. Sort a list that is in name order, and the name settles what still ties. */
export function compareStandings(a, b) {
  return (
    (b.score ?? -1) - (a.score ?? -1) ||
    CONFIDENCE_LEVELS.indexOf(b.confidence) - CONFIDENCE_LEVELS.indexOf(a.confidence) ||
    b.itemCount - a.itemCount
  );
}

const collator = new Intl.Collator('en-US', { numeric: true });

export function compareNames(a, b) {
  return collator.compare(a.name, b.name);
}
