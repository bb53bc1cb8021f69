import { appLink, areaLink } from '../links.js';
import { spoken } from './phrases.js';
import { lowBasisText, scoreText } from './standingText.js';
import { clockText, dateText } from './timeText.js';

function describe({ neighborhood, standing }) {
  const state = spoken(
    scoreText(standing.score),
    standing.runningLow && `running low on candy (${lowBasisText(standing.lowBasis)})`,
    standing.familyFriendly && 'family-friendly',
  );
  return [
    `${neighborhood.name}: ${state}`,
    `Map: ${areaLink(neighborhood)}`,
    `In Porchglow: ${appLink('Neighborhood', neighborhood.id)}`,
  ].join('\n');
}

/** Text that is of use to someone without the app. `asOf` is when the standings were true. */
export function shareTextOf(rows, asOf) {
  const places = rows.map(
    (row, index) => (rows.length > 1 ? `${index + 1}. ` : '') + describe(row),
  );
  const when = `As of ${dateText(asOf)} at ${clockText(asOf)}, Knoxville time. Scores are out of 100.`;
  return [...places, when].join('\n\n');
}
