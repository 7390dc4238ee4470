import { existsSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import which from 'which';

import baseConfig from '../../firebase.dev.json';
import { LOOPBACK_HOST, type Profile } from '../profiles';
import { getDataDirectory } from '../standIns/createStandIns';
import { ROOT_DIRECTORY } from './environment';
import { startService } from './processes';

export interface EmulatorOptions {
  services?: ('auth' | 'firestore' | 'functions')[];
  /** The interface on which Auth, Firestore and Functions listen. */
  listenHost?: string;
  /** Imports the data of the previous run, and exports it on exit. */
  persistData?: boolean;
  onLine?: (line: string) => void;
}

/** Prefers an installed Firebase CLI, which may already have the emulator, to the copy in node_modules. */
function findFirebaseCli(): string {
  const candidates = which.sync('firebase', { all: true, nothrow: true }) ?? [];
  return (
    candidates.find((candidate) => !candidate.includes(path.join('node_modules', '.bin'))) ??
    path.join(ROOT_DIRECTORY, 'node_modules/.bin/firebase')
  );
}

/** Writes firebase.dev.json with the profile's addresses filled in, and returns the file's path. */
function writeEmulatorConfig({ name, ports }: Profile, host: string): string {
  const configPath = path.join(ROOT_DIRECTORY, `.firebase-${name}.json`);
  const emulators = {
    ...baseConfig.emulators,
    auth: { host, port: ports.auth },
    firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebsocket },
    functions: { host, port: ports.functions },
    hub: { host: LOOPBACK_HOST, port: ports.hub },
    logging: { host: LOOPBACK_HOST, port: ports.logging },
    eventarc: { host: LOOPBACK_HOST, port: ports.eventarc },
    tasks: { host: LOOPBACK_HOST, port: ports.tasks },
  };
  writeFileSync(configPath, JSON.stringify({ ...baseConfig, emulators }, null, 2));
  return configPath;
}

export function startEmulators(profile: Profile, options: EmulatorOptions = {}): Promise<void> {
  const {
    services = ['auth', 'firestore', 'functions'],
    listenHost = LOOPBACK_HOST,
    persistData,
    onLine,
  } = options;
  const dataDirectory = getDataDirectory(ROOT_DIRECTORY, profile);
  const exportDirectory = path.join(dataDirectory, 'emulators');

  const args = ['emulators:start', '--only', services.join(), '--project', profile.projectId];
  args.push('--config', writeEmulatorConfig(profile, listenHost));
  if (persistData) args.push('--export-on-exit', exportDirectory);
  if (persistData && existsSync(exportDirectory)) args.push('--import', exportDirectory);

  return startService({
    name: 'The Firebase emulators',
    command: findFirebaseCli(),
    args,
    env: {
      // The emulator forks one process of about 130 MB per concurrent call.
      FUNCTIONS_EMULATOR_PARALLEL: '4',
      FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
    },
    logPath: path.join(dataDirectory, 'emulators.log'),
    readyPattern: /All emulators ready/,
    onLine,
  });
}
