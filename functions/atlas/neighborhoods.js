import { randomUUID } from 'node:crypto';

import { pick } from 'es-toolkit';

import { MOST_NEIGHBORHOODS, nameKey } from '../domain/geojson.js';
import { checkedOutlineOf, isAboutTheSamePlace } from '../domain/neighborhood.js';
import { Refusal } from '../domain/Refusal.js';
import { db } from '../runtime/firestore.js';
import { retryLostRaces, writeIfUnchanged } from '../runtime/optimistic.js';
import { neighborhoodDocument } from './neighborhoodDocument.js';

/** Without an id, a neighborhood updates the one of its name and place, so a retry adds nothing. */
function assignIds(neighborhoods, storedDocs) {
  const byName = new Map(storedDocs.map((doc) => [nameKey(doc.get('name')), doc]));
  const used = new Set();
  return neighborhoods.map(({ id: givenId, name, polygon }) => {
    const key = nameKey(name);
    const namesake = byName.get(key);
    const isNear = namesake && isAboutTheSamePlace(namesake.data(), polygon);
    const id = givenId ?? (isNear ? namesake.id : randomUUID());
    if (used.has(key) || used.has(`#${id}`) || (namesake && namesake.id !== id)) {
      throw new Refusal('invalid', `There's already a neighborhood named ${name}.`);
    }
    used.add(key).add(`#${id}`);
    return id;
  });
}

/** Adds and updates neighborhoods, all or none. Resolves to their ids. */
export function storeNeighborhoods({ neighborhoods, allowsOutsideCounty }) {
  const checked = neighborhoods.map((each) => ({
    ...each,
    polygon: checkedOutlineOf(each, allowsOutsideCounty),
  }));
  const documents = checked.map(neighborhoodDocument);

  return retryLostRaces(async () => {
    // Every save rewrites this document, so two at once cannot both add the same name.
    const turn = await db.doc('internal/neighborhoodNames').get();
    const { docs } = await db.collection('neighborhoods').select('name', 'centroid').get();
    const ids = assignIds(checked, docs);
    const storedIds = new Set(docs.map((doc) => doc.id));
    if (new Set([...storedIds, ...ids]).size > MOST_NEIGHBORHOODS) {
      const most = MOST_NEIGHBORHOODS.toLocaleString('en-US');
      throw new Refusal('invalid', `The map holds ${most} neighborhoods at most.`);
    }

    const batch = writeIfUnchanged(db.batch(), turn, { save: randomUUID() });
    ids.forEach((id, index) => {
      const ref = db.doc(`neighborhoods/${id}`);
      if (storedIds.has(id))
        batch.update(ref, pick(documents[index], ['name', 'polygon', 'centroid']));
      else batch.create(ref, documents[index]);
    });
    await batch.commit();
    return ids;
  });
}

export function removeNeighborhood(id) {
  return db.runTransaction(async (transaction) => {
    for (const name of ['votes', 'reports']) {
      const any = db.collection(name).where('neighborhoodId', '==', id).limit(1);
      if (!(await transaction.get(any)).empty) {
        throw new Refusal('in-use', `This neighborhood has ${name}. Take it off the map instead.`);
      }
    }
    transaction.delete(db.doc(`neighborhoods/${id}`));
  });
}
