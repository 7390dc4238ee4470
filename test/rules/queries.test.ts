import { getDocsFromServer } from 'firebase/firestore';

import { buildQuery } from '../../src/firebase/listeners';
import { queries } from '../../src/firebase/queries';
import { QUERY_CASES } from './support/appQueries';
import { setUpRules } from './support/environment';

const { listAllowedActors } = setUpRules('queries');

test.each(Object.entries(QUERY_CASES))('%s is allowed for its owners only', async (_name, cases) => {
  const measuredCases = await Promise.all(
    cases.map(async ({ spec }) => ({
      spec,
      allowedActors: await listAllowedActors((firestore) => getDocsFromServer(buildQuery(firestore, spec))),
    })),
  );
  expect(measuredCases).toEqual(cases);
});

test('the cases cover every query of the app', () => {
  expect(Object.keys(QUERY_CASES).sort()).toEqual(Object.keys(queries).sort());
});
