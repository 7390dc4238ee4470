import { fieldOverrides, indexes } from '../../firestore.indexes.json';
import { QUERY_CASES } from './support/appQueries';

// The emulator does not enforce indexes, so these tests compare the index file with the query table.

const APP_QUERIES = Object.values(QUERY_CASES).flatMap((cases) => cases.map(({ spec }) => spec));

/** The order of the equality fields does not matter to Firestore. */
function formatIndex(collection: string, equalityFields: string[], orderedField: string): string {
  return `${collection}: ${[...equalityFields].sort().join(', ')}; ${orderedField}`;
}

/** The queries of the tick. */
const SERVER_INDEXES = [
  formatIndex('scoringJobs', ['shard'], 'dueAt ASCENDING'),
  formatIndex('media', ['shard'], 'expiresAt ASCENDING'),
  formatIndex('tasks', ['status'], 'startsAt ASCENDING'),
  formatIndex('tasks', ['status'], 'deadline ASCENDING'),
];

test('there is a composite index for every ordered query, and no other', () => {
  const appIndexes = APP_QUERIES.flatMap(({ collection, filters, latest, since }) => {
    const equalityFields = filters.map(([field]) => field);
    if (since) return [formatIndex(collection, equalityFields, `${since.field} ASCENDING`)];
    return latest ? [formatIndex(collection, equalityFields, `${latest.field} DESCENDING`)] : [];
  });
  const declaredIndexes = indexes.map(({ collectionGroup, fields }) => {
    const equalityFields = fields.slice(0, -1).map((field) => field.fieldPath);
    return formatIndex(
      collectionGroup,
      equalityFields,
      `${fields.at(-1)?.fieldPath} ${fields.at(-1)?.order}`,
    );
  });
  expect(new Set(declaredIndexes)).toEqual(new Set([...appIndexes, ...SERVER_INDEXES]));
});

test('no query filters on a field that is exempt from single-field indexing', () => {
  const exemptFields = new Set(
    fieldOverrides.map(({ collectionGroup, fieldPath }) => `${collectionGroup}.${fieldPath}`),
  );
  const filteredFields = APP_QUERIES.flatMap(({ collection, filters }) =>
    filters.map(([field]) => `${collection}.${field}`),
  );
  expect(filteredFields.filter((field) => exemptFields.has(field))).toEqual([]);
});
