import { once } from 'node:events';
import path from 'node:path';

import express from 'express';

import { getUrls, LOOPBACK_HOST, type Profile } from '../profiles';
import { getDataDirectory } from '../standIns/createStandIns';
import { ROOT_DIRECTORY } from './environment';
import { runNodeScript, startService, StartupError } from './processes';

const EXPO_CLI = require.resolve('expo/bin/cli');

interface DevServerOptions {
  serveNetwork: boolean;
  onLine?: (line: string) => void;
}

/** Starts Expo on the dev entry, with Fast Refresh, and resolves when the first web bundle is built. */
export async function startExpoDevServer(
  profile: Profile,
  { serveNetwork, onLine }: DevServerOptions,
): Promise<void> {
  await startService({
    name: 'Expo',
    command: process.execPath,
    args: [
      '--dns-result-order=ipv4first',
      EXPO_CLI,
      'start',
      'dev/app',
      serveNetwork ? '--lan' : '--localhost',
      `--port=${profile.ports.web}`,
    ],
    // Headless mode turns off Expo's announcements to the local network.
    env: { EXPO_UNSTABLE_HEADLESS: '1', BROWSER: 'none' },
    logPath: path.join(getDataDirectory(ROOT_DIRECTORY, profile), 'expo.log'),
    readyPattern: /Waiting on/,
    onLine,
  });
  const webUrl = getUrls(profile).web;
  const [, bundlePath] = /<script src="([^"]+)"/.exec(await (await fetch(webUrl)).text()) ?? [];
  await (await fetch(`${webUrl}${bundlePath}`)).arrayBuffer();
}

/** Builds the Expo project in `projectDirectory` for production, into its `dist` directory. */
export async function buildWebApp(projectDirectory: string): Promise<void> {
  const exitCode = await runNodeScript([EXPO_CLI, 'export', projectDirectory, '--platform=web']);
  if (exitCode !== 0) throw new StartupError(`expo export exited with code ${exitCode}.`);
}

export async function serveWebBuild(profile: Profile): Promise<void> {
  const outputDirectory = path.join(ROOT_DIRECTORY, 'dev/app/dist');
  const server = express()
    .use(express.static(outputDirectory, { dotfiles: 'allow' }))
    .use((_request, response) => response.sendFile('index.html', { root: outputDirectory }))
    .listen(profile.ports.web, LOOPBACK_HOST);
  await once(server, 'listening');
}
