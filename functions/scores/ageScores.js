import { isEqual } from 'es-toolkit';

import { phaseAt } from '../domain/season.js';
import { rounded, standingAt } from '../domain/standing.js';
import { ignoreLostRace } from '../runtime/optimistic.js';
import { agingFields } from './scoreFields.js';

/**
 * Returns the standing of each score document now, by neighborhood id, and stores those that time
 * has visibly changed.
 */
export async function ageScores(snapshots, season, now) {
  const isLive = phaseAt(season, now) === 'live';
  const entries = snapshots.map(async (snapshot) => {
    const stored = snapshot.data();
    const standing = standingAt(JSON.parse(stored.summary), now, isLive);
    if (!isEqual(agingFields(rounded(standing)), agingFields(rounded(stored)))) {
      await snapshot.ref
        .update(agingFields(standing), { lastUpdateTime: snapshot.updateTime })
        .catch(ignoreLostRace);
    }
    return [stored.neighborhoodId, standing];
  });
  return new Map(await Promise.all(entries));
}
