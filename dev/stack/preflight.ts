import { spawnSync } from 'node:child_process';
import { createServer } from 'node:net';

import { LOOPBACK_HOST, type Profile } from '../profiles';
import { StartupError } from './processes';

function isPortFree(port: number): Promise<boolean> {
  return new Promise((resolve) => {
    const server = createServer();
    server.once('error', () => resolve(false));
    server.listen(port, LOOPBACK_HOST, () => server.close(() => resolve(true)));
  });
}

/** Throws a one-line StartupError when Java is missing or a port of `profile` is in use. */
export async function checkPrerequisites(profile: Pick<Profile, 'ports'>): Promise<void> {
  if (spawnSync('java', ['-version'], { env: process.env }).status !== 0) {
    throw new StartupError('Java was not found on PATH. The Firestore emulator needs Java 17 or later.');
  }
  for (const [name, port] of Object.entries(profile.ports)) {
    if (!(await isPortFree(port))) {
      throw new StartupError(
        `Port ${port} (${name}) is in use. Stop the program that is using it and run this again.`,
      );
    }
  }
}
