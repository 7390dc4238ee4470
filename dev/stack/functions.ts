import * as esbuild from 'esbuild';

import { CALL_NAMES } from '../../functions/src/invokeCall';
import { FUNCTIONS_BUILD_OPTIONS } from '../../scripts/functionsBuild';
import type { CallName } from '../../src/domain/calls';
import { getUrls, type Profile } from '../profiles';
import { ROOT_DIRECTORY } from './environment';
import type { LocalBackend } from './localBackend';

const DEV_BUILD_OPTIONS = {
  ...FUNCTIONS_BUILD_OPTIONS,
  absWorkingDir: ROOT_DIRECTORY,
  entryPoints: { index: 'dev/functions/index.ts', worker: 'dev/functions/worker.ts' },
  outdir: 'dev/functions/lib',
};

export async function buildDevFunctions({ watch }: { watch: boolean }): Promise<void> {
  const context = await esbuild.context(DEV_BUILD_OPTIONS);
  await context.rebuild();
  await (watch ? context.watch() : context.dispose());
}

/** Starts the process of each function with a CORS preflight, so that its first real call is fast. */
export async function warmUpFunctions(
  profile: Profile,
  names: readonly CallName[] = CALL_NAMES,
): Promise<void> {
  for (const name of names) await fetch(`${getUrls(profile).functions}/${name}`, { method: 'OPTIONS' });
}

/** Starts the process of `runScoringJob` with a job that it cannot claim. */
export async function warmUpScoringFunction({ firestore }: LocalBackend): Promise<void> {
  const job = await firestore.collection('scoringJobs').add({ submissionId: 'warm-up' });
  await job.delete();
}
