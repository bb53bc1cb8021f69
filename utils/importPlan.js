import { countBy } from 'es-toolkit';
import memoizeOne from 'memoize-one';
import * as v from 'valibot';

import { nameKey, nameOf } from '../functions/domain/geojson.js';
import { isAboutTheSamePlace, neighborhoodNameSchema } from '../functions/domain/neighborhood.js';

const skipped = (reason) => ({ status: 'skipped', reason });

const indexStored = memoizeOne((stored) => {
  const by = (keyOf) => new Map(stored.map((each) => [keyOf(each), each]));
  return {
    byId: by(({ id }) => id),
    byName: by(({ name }) => nameKey(name)),
    byOutline: by(({ polygon }) => JSON.stringify(polygon)),
  };
});

function verdictOn(feature, name, { byId, byName, byOutline }) {
  const check = v.safeParse(neighborhoodNameSchema, name);
  if (!check.success) return skipped(check.issues[0].message);

  // Porchglow's own export carries ids, which outlast a change of name.
  const namesake = byName.get(nameKey(name));
  const isNear = namesake && isAboutTheSamePlace(namesake, feature.polygon);
  const target = byId.get(feature.properties.id) ?? (isNear ? namesake : null);
  if (namesake && namesake !== target)
    return skipped('A neighborhood somewhere else has this name. Rename this one to add it.');
  if (target) return { status: 'update', id: target.id };

  const twin = byOutline.get(JSON.stringify(feature.polygon));
  return twin ? skipped(`It's already here as ${twin.name}.`) : { status: 'new' };
}

/**
 * Says of each feature that was read whether it is new, an update, or skipped and why.
 * `corrections` holds, by feature index, the `name` and `isLeftOut` that the moderator has set.
 */
export function planImport({ neighborhoods, problems }, stored, { nameProperty, corrections }) {
  const lookups = indexStored(stored);
  const rows = neighborhoods.map((feature) => {
    const { name = nameOf(feature, nameProperty), isLeftOut = false } =
      corrections[feature.index] ?? {};
    const verdict = isLeftOut ? skipped('You left it out.') : verdictOn(feature, name, lookups);
    return { index: feature.index, feature, name, isLeftOut, ...verdict };
  });

  const identityOf = (row) => row.status !== 'skipped' && `=${row.id ?? nameKey(row.name)}`;
  const uses = countBy(rows, identityOf);
  const clash = skipped('Another row has the same name. Rename one, or leave one out.');
  return [
    ...rows.map((row) =>
      identityOf(row) && uses[identityOf(row)] > 1 ? { ...row, ...clash } : row,
    ),
    ...problems.map(({ index, name, message }) => ({ index, name, ...skipped(message) })),
  ].sort((a, b) => a.index - b.index);
}

export function neighborhoodToSave({ id = null, name, feature }) {
  return { id, name, polygon: feature.polygon, active: feature.properties.active !== false };
}
