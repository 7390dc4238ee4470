/** `npm run dev`: the emulators, the minute tick, the demo school and the Expo app. */
import { networkInterfaces } from 'node:os';
import { parseArgs, stripVTControlCharacters } from 'node:util';

import { findSpeechModelFiles } from '../functions/src/scoring/speech/modelFiles';
import { loadLibrary } from '../scripts/library/loadLibrary';
import { MINUTE_MS } from '../src/domain/durations';
import { DEMO_LOGINS } from './demo/logins';
import { seedDemoSchoolOnce } from './demo/seedDemoSchool';
import { DEV_PROFILE, getUrls, LOOPBACK_HOST } from './profiles';
import { startEmulators } from './stack/emulators';
import { buildDevFunctions, warmUpFunctions, warmUpScoringFunction } from './stack/functions';
import { connectLocalBackend } from './stack/localBackend';
import { checkPrerequisites } from './stack/preflight';
import { runWithServices, StartupError } from './stack/processes';
import { startStandInServer } from './stack/standInServer';
import { startExpoDevServer } from './stack/webApp';

function findNetworkAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const address = addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
  if (!address)
    throw new StartupError('--lan needs a network connection, and this computer has no IPv4 address.');
  return address;
}

/** Prints SMS codes and errors. The full output is in .dev-data/dev/*.log. */
function printNotableLine(line: string): void {
  if (/SMS code for|\bERROR\b|Bundling failed|Failed to load function/.test(stripVTControlCharacters(line))) {
    console.log(line);
  }
}

function printInstructions(networkAddress: string | null): void {
  const speechModelName = findSpeechModelFiles()?.name;
  console.log(`
墨芽 (Inksprout) is ready.

  Open      ${getUrls(DEV_PROFILE).web}
  Phone     ${networkAddress ? `exp://${networkAddress}:${DEV_PROFILE.ports.web} in Expo Go` : 'npm run dev -- --lan'}
  Sign in   Tap the small tab on the right edge of the app. It lists these numbers and shows each SMS code.
${DEMO_LOGINS.map(({ phone, label }) => `            ${phone}  ${label}`).join('\n')}
  Watch     npm run dev:evening, in another terminal, plays a class submitting.
  Speech    ${speechModelName ?? 'SPEECH_MODEL_DIR names no model, so a stand-in hears only length and pauses.'}

Press Ctrl-C to stop. Data is kept in .dev-data/dev; delete that directory to start again.
`);
}

runWithServices(async () => {
  const { lan } = parseArgs({ options: { lan: { type: 'boolean', default: false } } }).values;
  const networkAddress = lan ? findNetworkAddress() : null;
  const listenHost = lan ? '0.0.0.0' : LOOPBACK_HOST;
  process.env.EXPO_PUBLIC_DEV_HOST = networkAddress ?? LOOPBACK_HOST;

  await checkPrerequisites(DEV_PROFILE);
  const backend = connectLocalBackend(DEV_PROFILE);
  console.log('Starting the emulators and bundling the app…');

  async function startBackend(): Promise<void> {
    await buildDevFunctions({ watch: true });
    await startEmulators(DEV_PROFILE, { listenHost, persistData: true, onLine: printNotableLine });
    await startStandInServer(backend, listenHost);
    await loadLibrary(backend.firestore);
    await seedDemoSchoolOnce(backend);
    await warmUpFunctions(DEV_PROFILE, ['requestCode', 'verifyCode']);
  }

  await Promise.all([
    startBackend(),
    startExpoDevServer(DEV_PROFILE, { serveNetwork: lan, onLine: printNotableLine }),
  ]);

  // The emulator never fires scheduled functions.
  await backend.runTick();
  setInterval(() => backend.runTick().catch(console.error), MINUTE_MS);

  printInstructions(networkAddress);
  await warmUpScoringFunction(backend);
  await warmUpFunctions(DEV_PROFILE);
});
