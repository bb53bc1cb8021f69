import { randomUUID } from 'node:crypto';

import { seasonInPhase } from '../../dev/samples/seasons.js';
import {
  createLogin,
  writeAll,
  writeNeighborhoods,
  writeSeason,
  writeVotes,
} from '../../dev/samples/writeSamples.js';
import { publishAtlas } from '../../functions/atlas/atlas.js';
import { rebuildBoard } from '../../functions/board/board.js';
import { MINUTE } from '../../functions/domain/time.js';
import { db, fieldsOf } from '../../functions/runtime/firestore.js';
import { refreshScore } from '../../functions/scores/refreshScore.js';
import { ASHWOOD, BIRCHWOOD, CEDAR_HILL } from './fixtures.js';

export async function clearDatabase() {
  const { FIRESTORE_EMULATOR_HOST: host, GCLOUD_PROJECT: project } = process.env;
  const url = `http://${host}/emulator/v1/projects/${project}/databases/(default)/documents`;
  const response = await fetch(url, { method: 'DELETE' });
  if (!response.ok) throw new Error(await response.text());
}

const newUid = () => randomUUID().replaceAll('-', '');

export function createUser(role) {
  const email = `${randomUUID().slice(0, 8)}@porchglow.test`;
  return createLogin({ uid: newUid(), email, password: 'trick-or-treat', role });
}

export const read = async (path) => fieldsOf(await db.doc(path).get());

export async function readAll(collection) {
  const { docs } = await db.collection(collection).get();
  return docs.map((doc) => ({ ...fieldsOf(doc), id: doc.id }));
}

export const minutesAgo = (minutes) => new Date(Date.now() - minutes * MINUTE);

/** A county in one phase, and ways to put votes and reports straight into it. */
export async function createWorld(phase, neighborhoods = [ASHWOOD, BIRCHWOOD, CEDAR_HILL]) {
  const season = seasonInPhase(phase);
  await Promise.all([writeSeason(season), writeNeighborhoods(neighborhoods)]);
  await publishAtlas();
  await rebuildBoard();

  const stamped = (fields) => ({ userId: newUid(), season: season.year, ...fields });

  async function settle(documents) {
    const subjects = new Map(documents.map((each) => [each.season + each.neighborhoodId, each]));
    await Promise.all([...subjects.values()].map((subject) => refreshScore(subject)));
    await rebuildBoard();
  }

  return {
    season,
    score: (id = ASHWOOD.id) => read(`scores/${season.year}_${id}`),

    async addVotes(...ballots) {
      const votes = ballots.map((each) => stamped({ updatedAt: new Date(), ...each }));
      await writeVotes(votes);
      await settle(votes);
    },

    /** Each report may give its `age` in minutes. Resolves to their ids. */
    async addReports(...drafts) {
      const reports = drafts.map(({ age = 0, ...each }) =>
        stamped({ createdAt: minutesAgo(age), hidden: false, ...each }),
      );
      const ids = await writeAll('reports', reports);
      await settle(reports);
      return ids;
    },
  };
}
