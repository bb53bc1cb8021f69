import { maxBy, range } from 'es-toolkit';

import { QUARTER_HOUR } from '../functions/domain/night.js';
import { CROWD_LEVELS } from '../functions/domain/report.js';
import { counted } from './text/phrases.js';
import { clockText } from './text/timeText.js';

const FEWEST_COLUMNS = 16;
const MOST_COLUMNS = 96;

const timeOf = (quarter) => clockText(quarter * QUARTER_HOUR);

function sentenceOf(points) {
  const [first, last] = [points[0], points.at(-1)];
  const tell = ({ quarter, score, crowd }) =>
    `${score} at ${timeOf(quarter)} with a ${CROWD_LEVELS[crowd]} crowd`;
  if (first === last) return `Rated ${tell(first)}.`;
  const gaps = last.quarter - first.quarter + 1 - points.length;
  const course = `Rated ${tell(first)}, and last ${tell(last)}. Best was ${tell(maxBy(points, ({ score }) => score))}.`;
  return gaps > 0 ? `${course} No reports for ${counted(gaps, 'quarter hour')}.` : course;
}

/**
 * A column per quarter hour, undefined where nobody reported, over an even number of whole hours.
 */
export function chartOf(quarters) {
  const [latest] = quarters.at(-1);
  const points = quarters
    .filter(([quarter]) => latest - quarter < MOST_COLUMNS)
    .map(([quarter, score, crowd]) => ({ quarter, score, crowd }));
  const start = Math.floor(points[0].quarter / 4) * 4;
  const length = Math.max(Math.ceil((latest + 1 - start) / 8) * 8, FEWEST_COLUMNS);
  return {
    columns: range(start, start + length).map((quarter) =>
      points.find((point) => point.quarter === quarter),
    ),
    times: [start, start + length / 2, start + length].map(timeOf),
    sentence: sentenceOf(points),
  };
}
