import { readFileSync } from 'node:fs';

import { isEqual, uniq } from 'es-toolkit';

const { indexes, fieldOverrides } = JSON.parse(readFileSync('firestore.indexes.json'));
const EQUALITIES = ['EQUAL', 'IN', 'ARRAY_CONTAINS', 'IS_NULL'];

function filtersOf(where) {
  if (!where) return [];
  return (
    where.compositeFilter?.filters.flatMap(filtersOf) ?? [where.fieldFilter ?? where.unaryFilter]
  );
}

/** Whether production could run this structured query. The emulator runs any. */
export function isIndexed({ from: [{ collectionId }], where, orderBy = [] }) {
  const filters = filtersOf(where);
  const pathOf = ({ field }) => field.fieldPath;
  const equal = filters.filter(({ op }) => EQUALITIES.includes(op)).map(pathOf);
  const sorted = uniq([...orderBy, ...filters].map(pathOf))
    .filter((path) => path !== '__name__' && !equal.includes(path))
    .map((fieldPath) => ({
      fieldPath,
      order: orderBy.find((each) => pathOf(each) === fieldPath)?.direction ?? 'ASCENDING',
    }));

  const used = [...equal, ...sorted.map(({ fieldPath }) => fieldPath)];
  const isOurs = ({ collectionGroup }) => collectionGroup === collectionId;
  if (sorted.length === 0 || used.length === 1) {
    const exempt = fieldOverrides.filter(isOurs).map(({ fieldPath }) => fieldPath);
    return !used.some((path) => exempt.includes(path) || exempt.includes('*'));
  }
  return indexes.filter(isOurs).some(({ fields }) => {
    const leading = fields.slice(0, equal.length).map(({ fieldPath }) => fieldPath);
    return isEqual(leading.sort(), equal.sort()) && isEqual(fields.slice(equal.length), sorted);
  });
}
