import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { setTimeout as sleep } from 'node:timers/promises';

import { ROOT_DIRECTORY } from './environment';

const STOP_TIMEOUT_MS = 60_000;

/** A failure whose message is all that the user needs, so it is printed without a stack trace. */
export class StartupError extends Error {}

export interface ServiceOptions {
  name: string;
  command: string;
  args: string[];
  env?: Record<string, string | undefined>;
  logPath: string;
  /** Matches the output line that the service prints when it is ready. */
  readyPattern: RegExp;
  onLine?: (line: string) => void;
}

const children = new Set<ChildProcess>();
let isExiting = false;

function killProcessGroup(child: ChildProcess): void {
  try {
    if (child.pid !== undefined) process.kill(-child.pid, 'SIGKILL');
  } catch {
    // ESRCH: the group has no process left.
  }
}

/** Sends exactly one SIGINT: a second one makes the emulators exit without exporting their data. */
async function stopChild(child: ChildProcess): Promise<void> {
  child.kill('SIGINT');
  await Promise.race([once(child, 'exit'), sleep(STOP_TIMEOUT_MS)]);
  killProcessGroup(child);
}

/** Stops every service, then exits the process. */
export async function stopServicesAndExit(exitCode: number): Promise<void> {
  if (isExiting) return;
  isExiting = true;
  await Promise.all([...children].map(stopChild));
  process.exit(exitCode);
}

function reportFailureAndExit(error: unknown): void {
  if (!isExiting) console.error(error instanceof StartupError ? error.message : error);
  void stopServicesAndExit(1);
}

/** Starts a long-running process in its own process group, and resolves when it is ready. */
export function startService({
  name,
  command,
  args,
  env,
  logPath,
  readyPattern,
  onLine,
}: ServiceOptions): Promise<void> {
  if (isExiting) throw new StartupError(`${name} was not started because the stack is stopping.`);
  const child = spawn(command, args, {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...env },
    detached: true,
  });
  const log = createWriteStream(logPath);
  children.add(child);
  child.once('exit', (exitCode) => {
    children.delete(child);
    killProcessGroup(child);
    const relativeLogPath = path.relative(ROOT_DIRECTORY, logPath);
    reportFailureAndExit(new StartupError(`${name} exited with code ${exitCode}. See ${relativeLogPath}.`));
  });
  return new Promise((resolve) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', (line) => {
        log.write(`${line}\n`);
        onLine?.(line);
        if (readyPattern.test(line)) resolve();
      });
    }
  });
}

/** Runs a Node.js script to completion and resolves to its exit code. Its output goes to stderr. */
export async function runNodeScript(args: string[], env: Record<string, string> = {}): Promise<number> {
  const child = spawn(process.execPath, args, {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...env },
    stdio: ['ignore', process.stderr, process.stderr],
    detached: true,
  });
  children.add(child);
  const [exitCode] = await once(child, 'exit');
  children.delete(child);
  return exitCode ?? 1;
}

/** Runs `main`, and stops every service on a signal or a failure. */
export function runWithServices(main: () => Promise<void>): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'])
    process.on(signal, () => void stopServicesAndExit(130));
  process.on('uncaughtException', reportFailureAndExit);
  main().catch(reportFailureAndExit);
}
