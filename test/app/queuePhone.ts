import * as zod from 'zod';

import * as errors from '../../src/domain/errors';
import { QueueServer } from './queueServer';

export type QueueModules = typeof import('../../src/services/workService') &
  typeof import('../../src/services/queue/resume') &
  typeof import('../../src/services/queue/storage') &
  typeof import('../../src/services/queue/sync');

export type Operation = 'disk' | 'upload' | 'call';

/** `fail` rejects the operation and `kill` ends the app process. A promise delays the operation. */
export type Fault = 'fail' | 'kill' | Promise<unknown> | null;

/**
 * A simulated phone for the real queue modules. Its storage, files and server outlive an app process. The
 * content of a file is its source URI.
 */
export class QueuePhone {
  readonly storage = new Map<string, string>();
  readonly files = new Map<string, string>();
  readonly server = new QueueServer();
  userId: string | null = 'parent';
  /** Consulted before and after each operation takes effect. */
  getFault: (operation: Operation, stage: 'before' | 'after') => Fault = () => null;

  private isOnline = true;
  private lastId = 0;
  private processId = 0;
  private readonly networkListeners = new Set<() => void>();
  private readonly foregroundListeners = new Set<() => void>();

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.networkListeners.forEach((listener) => listener());
  }

  enterForeground(): void {
    this.foregroundListeners.forEach((listener) => listener());
  }

  /** Injects `fault` once, at the `occurrence`-th time that `operation` reaches `stage`. */
  injectFault(operation: Operation, stage: 'before' | 'after', fault: Fault, occurrence = 1): void {
    let matchCount = 0;
    this.getFault = (candidateOperation, candidateStage) =>
      candidateOperation === operation && candidateStage === stage && ++matchCount === occurrence
        ? fault
        : null;
  }

  /** Kills the running app process and starts a new one, with fresh module state. */
  launchApp(): QueueModules {
    this.killApp();
    jest.resetModules();
    this.mockDependencies(this.processId);
    const app: QueueModules = {
      ...jest.requireActual('../../src/services/workService'),
      ...jest.requireActual('../../src/services/queue/resume'),
      ...jest.requireActual('../../src/services/queue/storage'),
      ...jest.requireActual('../../src/services/queue/sync'),
    };
    app.startQueueSync();
    return app;
  }

  private killApp(): void {
    this.processId++;
    this.networkListeners.clear();
    this.foregroundListeners.clear();
  }

  /** Never settles for a killed process. */
  private async applyFault(
    processId: number,
    operation: Operation,
    stage: 'before' | 'after',
  ): Promise<void> {
    const fault = processId === this.processId ? this.getFault(operation, stage) : null;
    if (fault === 'kill') this.killApp();
    await fault;
    if (processId !== this.processId) await new Promise(() => {});
    if (fault === 'fail') throw new errors.AppError(operation === 'disk' ? 'unknown' : 'unreachable');
    if (operation !== 'disk' && !this.isOnline) throw new errors.AppError('offline');
  }

  private mockDependencies(processId: number): void {
    const { storage, files, server } = this;
    const wrapOperation =
      <Args extends unknown[], Result>(operation: Operation, perform: (...args: Args) => Result) =>
      async (...args: Args) => {
        await this.applyFault(processId, operation, 'before');
        const result = perform(...args);
        await this.applyFault(processId, operation, 'after');
        return result;
      };
    const createSubscribe = (listeners: Set<() => void>) => (listener: () => void) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    };
    const createId = () => `id-${++this.lastId}`;

    // Shared between processes: zod is slow to load, and `instanceof AppError` needs one class.
    jest.doMock('zod', () => zod);
    jest.doMock('../../src/domain/errors', () => errors);

    jest.doMock('../../src/device/ids', () => ({ createRequestId: createId }));
    jest.doMock('../../src/device/appState', () => ({
      subscribeToForeground: createSubscribe(this.foregroundListeners),
    }));
    jest.doMock('../../src/device/network', () => ({
      isOnline: () => this.isOnline,
      subscribeToNetwork: createSubscribe(this.networkListeners),
    }));
    jest.doMock('../../src/device/storage', () => ({
      listKeys: async (prefix: string) => [...storage.keys()].filter((key) => key.startsWith(prefix)),
      readJson: async (key: string) => JSON.parse(storage.get(key) ?? 'null'),
      writeJson: wrapOperation('disk', (key: string, value: unknown) =>
        storage.set(key, JSON.stringify(value)),
      ),
      removeJson: wrapOperation('disk', (key: string) => storage.delete(key)),
    }));
    jest.doMock('../../src/device/files', () => ({
      describeFile: async (uri: string) => {
        if (uri === '') throw new errors.AppError('media-missing');
      },
      storeFile: async (uri: string) => {
        const fileName = createId();
        files.set(fileName, uri);
        return fileName;
      },
      getFileUri: async (fileName: string) => files.get(fileName) ?? null,
      deleteFile: wrapOperation('disk', (fileName: string) => files.delete(fileName)),
    }));
    jest.doMock('../../src/firebase/calls', () => ({
      callFunction: wrapOperation('call', (name: 'scoreSubmission' | 'saveReadingLog', request: never) =>
        server[name](request),
      ),
    }));
    jest.doMock('../../src/services/mediaService', () => ({
      getMediaStore: () => ({ put: wrapOperation('upload', (uri: string) => server.storeUpload(uri)) }),
    }));
    jest.doMock('../../src/services/sessionService', () => ({ getSignedInUserId: () => this.userId }));
    jest.doMock('../../src/services/progressService', () => ({
      reportTake: () => {},
      startActivity: () => () => {},
    }));
  }
}
