import { deleteApp, initializeApp, type App } from 'firebase-admin/app';
import { inspect } from 'node:util';

import { createContext, type ContextOptions, type ServerContext } from '../../../functions/src/context';
import { toStoredFields, type CollectionName } from '../../../functions/src/database/collections';
import type { ServerCollections } from '../../../functions/src/database/documents';
import { getDocument, listDocuments } from '../../../functions/src/database/queries';
import { invokeCall } from '../../../functions/src/invokeCall';
import { processScoringJob } from '../../../functions/src/jobs/processScoringJob';
import { runTick } from '../../../functions/src/tick';
import type { CallName, CallRequest, CallResponse } from '../../../src/domain/calls';
import { fromShanghaiClock } from '../../../src/domain/time';
import { clearFirestore, requireEmulatorHost } from './emulators';
import { createFakePorts } from './fakePorts';

export const START_TIME = fromShanghaiClock('2027-03-01T16:00');

/** The real handlers on the emulators, with fake ports and a manual clock. */
export class TestServer {
  now = START_TIME;
  ports = createFakePorts();
  contextOverrides: Partial<ContextOptions> = {};
  logLines: string[] = [];

  constructor(private readonly app: App) {}

  get context(): ServerContext {
    const { app, ports, contextOverrides } = this;
    return createContext({
      app,
      ports,
      getSmsCodeSecret: () => 'secret',
      now: () => this.now,
      ...contextOverrides,
    });
  }

  call<Name extends CallName>(
    name: Name,
    callerId: string | null,
    request: CallRequest<Name>,
  ): Promise<CallResponse<Name>> {
    return invokeCall(this.context, name, callerId, request);
  }

  /** Advances the clock by `elapsedMs`, then runs one tick. */
  runTick(elapsedMs = 0): Promise<void> {
    this.now += elapsedMs;
    return runTick(this.context);
  }

  runJob(submissionId: string): Promise<void> {
    return processScoringJob(this.context, submissionId);
  }

  /** Delivers one trigger event for each stored job. */
  async runAllJobs(): Promise<void> {
    const jobs = await this.listDocuments('scoringJobs');
    await Promise.all(jobs.map((job) => this.runJob(job.submissionId)));
  }

  getDocument<Name extends CollectionName>(
    name: Name,
    id: string,
  ): Promise<ServerCollections[Name] | undefined> {
    return getDocument(this.context.collections[name].doc(id));
  }

  listDocuments<Name extends CollectionName>(name: Name): Promise<ServerCollections[Name][]> {
    return listDocuments(this.context.collections[name]);
  }

  /** Stores partial documents directly, for a state that would take too many calls to reach. */
  async writeDocuments<Name extends CollectionName>(
    name: Name,
    documents: (Partial<ServerCollections[Name]> & { id: string })[],
  ): Promise<void> {
    const { firestore } = this.context;
    const batch = firestore.batch();
    for (const document of documents)
      batch.set(firestore.collection(name).doc(document.id), toStoredFields(document));
    await batch.commit();
  }

  /** Returns the path of every document, in any collection, whose id or fields contain one of `texts`. */
  async findDocumentPaths(texts: string[]): Promise<string[]> {
    const collections = await this.context.firestore.listCollections();
    const snapshots = await Promise.all(collections.map((collection) => collection.get()));
    return snapshots
      .flatMap((snapshot) => snapshot.docs)
      .filter((document) =>
        texts.some((text) => JSON.stringify([document.id, document.data()]).includes(text)),
      )
      .map((document) => document.ref.path);
  }
}

/** Gives the file a project of its own, which no Functions emulator watches, and resets it before each test. */
export function setUpServer(suiteName: string): TestServer {
  requireEmulatorHost('FIRESTORE_EMULATOR_HOST');
  requireEmulatorHost('FIREBASE_AUTH_EMULATOR_HOST');
  // Stops the Admin SDK from probing for a Google Cloud metadata server.
  process.env.METADATA_SERVER_DETECTION = 'none';
  const projectId = `demo-${suiteName}`;
  const app = initializeApp({ projectId }, projectId);
  const server = new TestServer(app);

  for (const level of ['error', 'warn']) {
    jest
      .spyOn(jest.requireActual('firebase-functions/logger'), level)
      .mockImplementation((...values: unknown[]) => server.logLines.push(inspect(values)));
  }
  beforeEach(async () => {
    Object.assign(server, new TestServer(app));
    await clearFirestore(projectId);
  });
  afterAll(async () => {
    await server.context.firestore.terminate();
    await deleteApp(app);
  });
  return server;
}
