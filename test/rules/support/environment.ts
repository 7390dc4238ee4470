import {
  initializeTestEnvironment,
  type RulesTestContext,
  type RulesTestEnvironment,
} from '@firebase/rules-unit-testing';
import { doc, setLogLevel, writeBatch, type DocumentData, type Firestore } from 'firebase/firestore';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { hasErrorCode } from '../../../functions/src/errorCodes';
import { requireEmulatorHost } from '../../functions/support/emulators';
import { ACTORS, SEEDED_DOCUMENTS, type Actor } from './fixture';

export const RULES_SOURCE = readFileSync(path.join(__dirname, '../../../firestore.rules'), 'utf8');

type Operation = (firestore: Firestore, actor: Actor) => Promise<unknown>;

/** The library returns the compat type, which the modular API accepts at run time. */
function getFirestore(context: RulesTestContext): Firestore {
  return context.firestore() as unknown as Firestore;
}

/** Loads the real rules into a project of the file's own, and seeds the fixture before each test. */
export function setUpRules(suiteName: string) {
  requireEmulatorHost('FIRESTORE_EMULATOR_HOST');
  let environment: RulesTestEnvironment;
  const clients: Partial<Record<Actor, Firestore>> = {};

  /** Bypasses the rules. A null value deletes the document. */
  function writeAsServer(documentsByPath: Record<string, DocumentData | null>): Promise<void> {
    return environment.withSecurityRulesDisabled(async (context) => {
      const firestore = getFirestore(context);
      const batch = writeBatch(firestore);
      for (const [documentPath, data] of Object.entries(documentsByPath)) {
        if (data) batch.set(doc(firestore, documentPath), data);
        else batch.delete(doc(firestore, documentPath));
      }
      await batch.commit();
    });
  }

  /** Resolves to false only when the rules deny `operation`. Any other error is rethrown. */
  async function isAllowed(actor: Actor, operation: Operation): Promise<boolean> {
    clients[actor] ??= getFirestore(
      actor === 'signedOut' ? environment.unauthenticatedContext() : environment.authenticatedContext(actor),
    );
    try {
      await operation(clients[actor], actor);
      return true;
    } catch (error) {
      if (hasErrorCode(error, 'permission-denied')) return false;
      throw error;
    }
  }

  /** Runs `operation` as each actor in turn, from the state that `initialDocuments` describes. */
  async function listAllowedActors(
    operation: Operation,
    initialDocuments?: Record<string, DocumentData | null>,
  ): Promise<Actor[]> {
    const allowedActors: Actor[] = [];
    if (initialDocuments) await writeAsServer(initialDocuments);
    for (const actor of ACTORS) {
      if (!(await isAllowed(actor, operation))) continue;
      allowedActors.push(actor);
      if (initialDocuments) await writeAsServer(initialDocuments);
    }
    return allowedActors;
  }

  beforeAll(async () => {
    // The SDK logs every denied write.
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: `demo-rules-${suiteName}`,
      firestore: { rules: RULES_SOURCE },
    });
  });
  beforeEach(async () => {
    await environment.clearFirestore();
    await writeAsServer(SEEDED_DOCUMENTS);
  });
  afterAll(() => environment.cleanup());

  return { writeAsServer, isAllowed, listAllowedActors };
}
