/** Runs the rules and functions suites against the Auth and Firestore emulators. Arguments go to Jest. */
import { mkdirSync } from 'node:fs';

import { TEST_PROFILE } from './profiles';
import { startEmulators } from './stack/emulators';
import { applyStackEnvironment, ROOT_DIRECTORY } from './stack/environment';
import { checkPrerequisites } from './stack/preflight';
import { runNodeScript, runWithServices, stopServicesAndExit } from './stack/processes';
import { getDataDirectory } from './standIns/createStandIns';

runWithServices(async () => {
  await checkPrerequisites(TEST_PROFILE);
  applyStackEnvironment(TEST_PROFILE);
  mkdirSync(getDataDirectory(ROOT_DIRECTORY, TEST_PROFILE), { recursive: true });
  await startEmulators(TEST_PROFILE, { services: ['auth', 'firestore'] });
  const jestArguments = [
    ...process.argv.slice(2),
    '--maxWorkers=2',
    '--selectProjects',
    'rules',
    'functions',
  ];
  await stopServicesAndExit(await runNodeScript([require.resolve('jest/bin/jest'), ...jestArguments]));
});
