import { boundsContain } from './geography.js';

// A view is `{ bounds, width, height }`. A box is `{ x, y, width, height }` around its middle, in points.

const LABEL_SIZE = { line: 24, score: 36, flagged: 52, runningLow: 104, longestName: 150 };

const NAME_LETTER_WIDTH = 7.5;
const NAMES_BELOW_DEGREES_PER_POINT = 0.00026;
const GAP = 4;
const MOST_LABELS = 50;

export function boxAt({ lat, lng }, { bounds, width, height }, size) {
  return {
    x: ((lng - bounds.west) / (bounds.east - bounds.west)) * width,
    y: ((bounds.north - lat) / (bounds.north - bounds.south)) * height,
    width: size.width,
    height: size.height,
  };
}

export function boxesTouch(a, b) {
  return (
    Math.abs(a.x - b.x) < (a.width + b.width) / 2 + GAP &&
    Math.abs(a.y - b.y) < (a.height + b.height) / 2 + GAP
  );
}

function formOf({ neighborhood, standing }, showsName, spellsOutLow) {
  const nameWidth = neighborhood.name.length * NAME_LETTER_WIDTH + 16;
  const scoreWidth = standing.runningLow && !spellsOutLow ? LABEL_SIZE.flagged : LABEL_SIZE.score;
  const lines = [
    showsName && Math.min(nameWidth, LABEL_SIZE.longestName),
    standing.score !== null && scoreWidth,
    spellsOutLow && LABEL_SIZE.runningLow,
  ].filter(Boolean);
  const size = { width: Math.max(...lines), height: lines.length * LABEL_SIZE.line };
  return lines.length > 0 && { showsName, spellsOutLow, ...size };
}

/**
 * Chooses labels that touch neither each other nor the `reserved` boxes. Earlier rows go
 * first, each in the fullest form that there is room for.
 */
export function placeLabels(ranked, view, reserved = []) {
  const isZoomedIn =
    (view.bounds.east - view.bounds.west) / view.width < NAMES_BELOW_DEGREES_PER_POINT;
  const inView = ranked.filter((row) => boundsContain(view.bounds, row.neighborhood.centroid));
  const taken = [...reserved];
  const labels = [];

  for (const row of inView) {
    const { runningLow } = row.standing;
    const fit = [
      formOf(row, isZoomedIn, runningLow),
      formOf(row, false, runningLow),
      formOf(row, false, false),
    ]
      .filter(Boolean)
      .map((form) => ({ form, row, box: boxAt(row.neighborhood.centroid, view, form) }))
      .find(({ box }) => !taken.some((other) => boxesTouch(box, other)));
    if (!fit) continue;
    taken.push(fit.box);
    if (labels.push(fit) === MOST_LABELS) break;
  }
  return labels;
}
