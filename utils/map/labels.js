import { findSpot } from './boxes.js';
import { holds } from './geography.js';

const LINE_HEIGHT = 24;
const WIDTHS = { score: 38, flagged: 56, runningLow: 106, letter: 7.5, longestName: 150 };

/** A neighborhood's label in one form, inside its outline. Null if it is empty or has no room. */
export function fitLabel(row, view, { showsName = false, spellsOutLow = false }, taken) {
  const { neighborhood, standing } = row;
  const isFlagged = standing.runningLow && !spellsOutLow;
  const lines = [
    standing.score !== null && (isFlagged ? WIDTHS.flagged : WIDTHS.score),
    showsName && Math.min(neighborhood.name.length * WIDTHS.letter + 20, WIDTHS.longestName),
    spellsOutLow && WIDTHS.runningLow,
  ].filter(Boolean);
  if (lines.length === 0) return null;

  const form = {
    showsName,
    spellsOutLow,
    width: Math.max(...lines),
    height: lines.length * LINE_HEIGHT,
  };
  const spot = findSpot(neighborhood.centroid, view, form, taken, (point) =>
    holds(neighborhood, point),
  );
  return spot && { row, form, ...spot };
}
