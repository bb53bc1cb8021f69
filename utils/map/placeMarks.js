import { isClearOf } from './boxes.js';
import { boundsContain } from './geography.js';
import { labelOf } from './labels.js';
import { nudged, pinsIn } from './pins.js';

const NAMES_BELOW_DEGREES_PER_POINT = 0.00026;
const MOST_LABELS = 50;

/** The labels and pins on the map. Each takes its room in order of what a parent needs most. */
export function placeMarks(ranked, pinIndexes, view) {
  const { bounds, width } = view;
  const inView = ranked.filter(({ neighborhood }) => boundsContain(bounds, neighborhood.centroid));
  const runningLow = inView.filter(({ standing }) => standing.runningLow);
  const labels = new Map();
  const pins = [];

  /** Gives each row a label, or adds to the one it has, if there is room. */
  function label(rows, addition) {
    for (const row of rows) {
      const earlier = labels.get(row);
      if (!earlier && labels.size >= MOST_LABELS) continue;
      const next = labelOf(row, view, { ...earlier?.form, ...addition });
      const others = [...labels.values(), ...pins].filter((mark) => mark !== earlier);
      if (next && isClearOf(others, next.box)) labels.set(row, next);
    }
  }

  label([...runningLow, ...inView.slice(0, 1)]);
  label(runningLow, { spellsOutLow: true });
  for (const pin of pinIndexes.flatMap((index) => pinsIn(index, view))) {
    pins.push(nudged(pin, view, [...labels.values(), ...pins]));
  }
  label(inView);
  if ((bounds.east - bounds.west) / width < NAMES_BELOW_DEGREES_PER_POINT)
    label(inView, { showsName: true });
  return { labels: [...labels.values()], pins };
}
