import { recapOf } from '../domain/night.js';
import { publishBundle, readBundleIndex } from '../runtime/bundle.js';
import { db } from '../runtime/firestore.js';
import { unpackTally } from '../scores/tally.js';

// The recaps are the bundle of how the last finished night went. Phones learn of a new version
// from the board.

function publishRecaps(year) {
  return publishBundle('recaps', async () => {
    const { docs } = await db.collection('tallies').where('season', '==', year).get();
    const entries = docs.flatMap((tally) => {
      const { reports } = unpackTally(tally.get('packed'));
      return reports.length > 0
        ? [{ id: tally.get('neighborhoodId'), year, ...recapOf(reports) }]
        : [];
    });
    return { entries, year };
  });
}

export async function recapsVersionFor(year) {
  const published = await readBundleIndex('recaps');
  return (published?.year === year ? published : await publishRecaps(year)).version;
}

/** Brings the recaps up to date if they are of one of these years. */
export async function reviseRecaps(years) {
  const published = await readBundleIndex('recaps');
  if (years.includes(published?.year)) await publishRecaps(published.year);
}
