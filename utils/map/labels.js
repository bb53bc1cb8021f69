import { boxAt } from './boxes.js';

const LINE_HEIGHT = 24;
const WIDTHS = { score: 38, flagged: 56, runningLow: 106, letter: 7.5, longestName: 150 };

/** A neighborhood's label in one form, with the room that it takes. Null if it would be empty. */
export function labelOf(row, view, { showsName = false, spellsOutLow = false }) {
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
  return { row, form, box: boxAt(neighborhood.centroid, view, form) };
}
