import { rmSync } from 'node:fs';

import { loadLibrary } from '../../scripts/library/loadLibrary';
import { LOOPBACK_HOST, TEST_PROFILE } from '../profiles';
import { getDataDirectory } from '../standIns/createStandIns';
import { startEmulators } from './emulators';
import { ROOT_DIRECTORY } from './environment';
import { buildDevFunctions, warmUpFunctions } from './functions';
import { connectLocalBackend, type LocalBackend } from './localBackend';
import { checkPrerequisites } from './preflight';
import { startStandInServer } from './standInServer';
import { buildWebApp, serveWebBuild } from './webApp';

/** Starts an empty stack with the library loaded. The web port opens last, when all else is ready. */
export async function startTestStack(): Promise<LocalBackend> {
  await checkPrerequisites(TEST_PROFILE);
  rmSync(getDataDirectory(ROOT_DIRECTORY, TEST_PROFILE), { recursive: true, force: true });
  const backend = connectLocalBackend(TEST_PROFILE);

  async function startBackend(): Promise<void> {
    await buildDevFunctions({ watch: false });
    await startEmulators(TEST_PROFILE);
    await startStandInServer(backend, LOOPBACK_HOST);
    await loadLibrary(backend.firestore);
    await warmUpFunctions(TEST_PROFILE);
  }

  await Promise.all([startBackend(), buildWebApp('dev/app')]);
  await serveWebBuild(TEST_PROFILE);
  return backend;
}
