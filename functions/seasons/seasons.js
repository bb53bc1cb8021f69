import { Timestamp } from 'firebase-admin/firestore';

import { defaultSeason, pickSeason, SEASON_TIMES } from '../domain/season.js';
import { inKnoxville } from '../domain/time.js';
import { db, fieldsOf } from '../runtime/firestore.js';

export const seasonRef = (year) => db.doc(`seasons/${year}`);

export function seasonDocument(season) {
  const times = SEASON_TIMES.map((name) => [name, Timestamp.fromMillis(season[name])]);
  return { year: season.year, ...Object.fromEntries(times) };
}

export async function readSeason(year) {
  return fieldsOf(await seasonRef(year).get()) ?? defaultSeason(year);
}

/** The stored seasons that could be the current one, now or later. */
export async function readRecentSeasons(now) {
  const lastYear = inKnoxville(now).year - 1;
  const { docs } = await db.collection('seasons').where('year', '>=', lastYear).get();
  return docs.map(fieldsOf);
}

export async function readCurrentSeason(now) {
  return pickSeason(await readRecentSeasons(now), now);
}
