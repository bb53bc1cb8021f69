import { Query } from 'firebase-admin/firestore';

import { db } from '../../../functions/runtime/firestore.js';
import { isIndexed } from '../../support/indexes.js';
import { clearDatabase } from '../../support/world.js';

const runners = ['get', 'count', 'stream'].map((method) => jest.spyOn(Query.prototype, method));

beforeEach(clearDatabase);

// Every query that any test makes the server run must be covered by firestore.indexes.json.
afterEach(() => {
  const queries = runners.flatMap(({ mock }) => mock.contexts);
  runners.forEach((runner) => runner.mockClear());
  const structured = queries.map((query) => query.toProto().structuredQuery);
  expect(structured.filter((query) => !isIndexed(query))).toEqual([]);
});

afterAll(() => db.terminate());
