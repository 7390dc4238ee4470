import type { CallableRequest } from 'firebase-functions/https';

import { createFunctions } from '../../functions/src/createFunctions';
import { APP_LINK_BASE } from '../../src/domain/links';
import { createAccount, SCHOOL } from './support/classes';
import { createAssignment, submitWork } from './support/tasks';
import { setUpServer } from './support/TestServer';

const server = setUpServer('create-functions');

/** The functions use the default Firebase app, which takes its project from the environment. */
function createTestFunctions() {
  process.env.GCLOUD_PROJECT = 'demo-create-functions';
  return createFunctions(server.ports, {
    region: 'asia-east2',
    getSmsCodeSecret: () => 'secret',
    secrets: [],
    appLinkBase: APP_LINK_BASE,
  });
}

function buildCallableRequest(uid: string | null, data: unknown): CallableRequest {
  return { data, auth: uid === null ? undefined : { uid } } as CallableRequest;
}

test('a callable runs as the uid of the ID token', async () => {
  const userId = await createAccount(server);
  const school = await createTestFunctions().addSchool.run(buildCallableRequest(userId, SCHOOL));
  expect(school).toMatchObject({ addedByUserId: userId });
});

test('a callable treats a request without an ID token as signed out', async () => {
  await expect(createTestFunctions().addSchool.run(buildCallableRequest(null, SCHOOL))).rejects.toMatchObject(
    { code: 'unauthenticated' },
  );
});

test('a refusal keeps its code and details in the HttpsError', async () => {
  const request = buildCallableRequest(await createAccount(server), { ...SCHOOL, name: '校' });
  await expect(createTestFunctions().addSchool.run(request)).rejects.toMatchObject({
    details: { code: 'name-length', details: { min: 2, max: 40 } },
  });
});

test('runScoringJob scores the submission of the created job', async () => {
  const submissionId = await submitWork(server, await createAssignment(server));
  const { runScoringJob } = createTestFunctions();
  const data = await server.context.firestore.doc(`scoringJobs/${submissionId}`).get();
  await runScoringJob.run({ data } as Parameters<typeof runScoringJob.run>[0]);
  expect(await server.listDocuments('submissions')).toMatchObject([{ state: 'scored' }]);
});

test('the release entry exports every function', async () => {
  const expectedNames = Object.keys(createTestFunctions()).sort();
  expect(Object.keys(await import('../../functions/src/index')).sort()).toEqual(expectedNames);
});
