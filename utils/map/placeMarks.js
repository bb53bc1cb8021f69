import { bestInView } from '../suggestions.js';
import { boundsContain } from './geography.js';
import { fitLabel } from './labels.js';
import { nudged, pinsIn } from './pins.js';

const NAMES_BELOW_DEGREES_PER_POINT = 0.00026;
const MOST_LABELS = 50;

/**
 * The labels and pins on the map, clear of each other and of the `covered` boxes. Each takes its
 * room in order of what a parent needs most.
 */
export function placeMarks(ranked, pinIndexes, view, covered = []) {
  const { bounds, width } = view;
  const inView = ranked.filter(({ neighborhood }) => boundsContain(bounds, neighborhood.centroid));
  const runningLow = inView.filter(({ standing }) => standing.runningLow);
  const labels = new Map();
  const pins = [];
  const taken = new Set(covered);

  /** Gives each row a label, or adds to the one it has, if there is room. */
  function label(rows, addition) {
    for (const row of rows) {
      const earlier = labels.get(row);
      if (!earlier && labels.size >= MOST_LABELS) continue;
      taken.delete(earlier?.box);
      const fitted = fitLabel(row, view, { ...earlier?.form, ...addition }, taken) ?? earlier;
      if (!fitted) continue;
      labels.set(row, fitted);
      taken.add(fitted.box);
    }
  }

  label([...runningLow, bestInView(inView, bounds)].filter(Boolean));
  label(runningLow, { spellsOutLow: true });
  for (const pin of pinIndexes.flatMap((index) => pinsIn(index, view))) {
    pins.push(nudged(pin, view, taken));
    taken.add(pins.at(-1).box);
  }
  label(inView);
  if ((bounds.east - bounds.west) / width < NAMES_BELOW_DEGREES_PER_POINT)
    label(inView, { showsName: true });
  return { labels: [...labels.values()], pins };
}
