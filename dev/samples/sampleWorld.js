import { randomLcg } from 'd3-random';
import { sample } from 'es-toolkit';

import { publishAtlas } from '../../functions/atlas/atlas.js';
import { rebuildBoard } from '../../functions/board/board.js';
import { defaultSeason, phaseAt } from '../../functions/domain/season.js';
import { HOUR } from '../../functions/domain/time.js';
import { publishListings } from '../../functions/listings/listings.js';
import { reviseRecaps } from '../../functions/recaps/recaps.js';
import { db } from '../../functions/runtime/firestore.js';
import { refreshScore } from '../../functions/scores/refreshScore.js';
import { readCurrentSeason } from '../../functions/seasons/seasons.js';
import { LOGINS } from '../logins.js';
import { isSample, sampleReport, sampleReports, sampleVotes, withCharacters } from './activity.js';
import { SAMPLE_SPONSORS, sampleEvents } from './listings.js';
import { seasonInPhase } from './seasons.js';
import {
  createLogin,
  writeAll,
  writeNeighborhoods,
  writeSeason,
  writeVotes,
} from './writeSamples.js';

async function clearSamples(collection) {
  const { docs } = await db.collection(collection).get();
  const batch = db.batch();
  docs.filter((doc) => isSample(doc.data())).forEach((doc) => batch.delete(doc.ref));
  await batch.commit();
}

async function stageSeason(places, season, random) {
  const now = Date.now();
  await writeSeason(season);
  if (now >= season.votingOpensAt) {
    await writeVotes(places.flatMap((place) => sampleVotes(place, season, random)));
  }
  if (now >= season.liveStartsAt) {
    const until = Math.min(now, season.liveStartsAt + 5.5 * HOUR);
    const reports = places.flatMap((place) => sampleReports(place, season, until, random));
    await writeAll('reports', reports);
  }
  await Promise.all(
    places.map(({ id }) => refreshScore({ season: season.year, neighborhoodId: id })),
  );
}

/** Fills the emulators. It does the triggers' work itself, which is far quicker with them off. */
export async function createSampleWorld(neighborhoods) {
  await Promise.all(Object.values(LOGINS).map(createLogin));
  const places = withCharacters(await writeNeighborhoods(neighborhoods));
  if (places.length > 0) {
    await writeAll('events', sampleEvents(Date.now()));
    await writeAll('sponsors', SAMPLE_SPONSORS);
  }
  await Promise.all([publishAtlas(), publishListings()]);

  return {
    /** Replaces the samples with the phase's own. What people have entered stays. */
    async enterPhase(phase) {
      await Promise.all(['votes', 'reports'].map(clearSamples));
      const season = seasonInPhase(phase);
      await stageSeason(places, defaultSeason(season.year - 1), randomLcg(0.5));
      await stageSeason(places, season, randomLcg(0.1031));
      await reviseRecaps([season.year - 1, season.year]);
      await rebuildBoard();
    },

    async trickle() {
      const now = Date.now();
      const season = await readCurrentSeason(now);
      const place = sample(places.flatMap((each) => Array(each.reports).fill(each)));
      if (!place || phaseAt(season, now) !== 'live') return;
      await writeAll('reports', [
        sampleReport(place, season, { at: now, isLate: true }, Math.random),
      ]);
    },
  };
}
