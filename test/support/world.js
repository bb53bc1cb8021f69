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
import { eventDocument } from '../../functions/listings/events.js';
import { publishListings } from '../../functions/listings/listings.js';
import { db, fieldsOf } from '../../functions/runtime/firestore.js';
import { rescore } from '../../functions/scores/rescore.js';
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

/** Users who have saved a neighborhood and can be reached by push. */
export async function addSavers(uids, neighborhoodId = ASHWOOD.id) {
  const saveOf = (userId) => ({
    id: `${userId}_${neighborhoodId}`,
    userId,
    neighborhoodId,
    notifyLow: true,
  });
  await writeAll(
    'users',
    uids.map((id) => ({ id, pushToken: `token-${id}` })),
  );
  await writeAll('savedNeighborhoods', uids.map(saveOf));
}

export async function addListings({ events = [], sponsors = [] }) {
  const published = { verified: true, sponsored: false, submittedBy: 'staff' };
  await writeAll(
    'events',
    events.map((event) => eventDocument({ ...published, ...event })),
  );
  await writeAll('sponsors', sponsors);
  await publishListings();
}

/** A county in one phase, and ways to put votes and reports straight into it. */
export async function createWorld(phase, neighborhoods = [ASHWOOD, BIRCHWOOD, CEDAR_HILL]) {
  const season = seasonInPhase(phase);
  await Promise.all([writeSeason(season), writeNeighborhoods(neighborhoods)]);
  await publishAtlas();
  await rebuildBoard();

  const stamped = (fields) => ({ userId: newUid(), season: season.year, ...fields });

  return {
    season,
    score: (id = ASHWOOD.id) => read(`scores/${season.year}_${id}`),

    async addVotes(...ballots) {
      const votes = ballots.map((each) => stamped({ updatedAt: new Date(), ...each }));
      await writeVotes(votes);
      await rescore({ votes }, { isUrgent: true });
    },

    /** Each report may give its `age` in minutes. Resolves to their ids. */
    async addReports(...drafts) {
      const reports = drafts.map(({ age = 0, ...each }) =>
        stamped({ createdAt: minutesAgo(age), hidden: false, ...each }),
      );
      const ids = await writeAll('reports', reports);
      await rescore({ reports }, { isUrgent: true });
      return ids;
    },
  };
}
