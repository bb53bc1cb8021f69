import { isEqual } from 'es-toolkit';

import { compareStandings } from '../functions/domain/ranking.js';

/**
 * Ranks neighborhoods, given in name order beside their standings, as `{ neighborhood, standing,
 * rank }`. Whatever is unchanged since `earlierById` keeps its identity, and so is not drawn again.
 */
export function rankRows(neighborhoods, standings, earlierById = new Map()) {
  return neighborhoods
    .map((neighborhood, index) => ({ neighborhood, standing: standings[index] }))
    .sort((a, b) => compareStandings(a.standing, b.standing))
    .map(({ neighborhood, standing }, index) => {
      const rank = standing.score === null ? null : index + 1;
      const earlier = earlierById.get(neighborhood.id);
      if (!earlier || !isEqual(earlier.standing, standing)) return { neighborhood, standing, rank };
      const isSame = earlier.rank === rank && earlier.neighborhood === neighborhood;
      return isSame ? earlier : { neighborhood, standing: earlier.standing, rank };
    });
}
