import { QueuePhone, type QueueModules } from '../../../test/app/queuePhone';
import {
  ASSIGNMENT,
  createDelay,
  flushPromises,
  submitDrafts,
  submitTake,
} from '../../../test/app/queueSteps';
import { buildReadAloudTask, NOW } from '../../../test/builders';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../domain/durations';
import type { ErrorCode } from '../../domain/errors';

const LOG = { date: '2027-03-10', minutes: 20, note: '' };

let phone: QueuePhone;
let app: QueueModules;

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  phone = new QueuePhone();
  app = phone.launchApp();
});

describe('sending', () => {
  it('deletes the record and its file once the server holds the submission', async () => {
    await submitTake(app, 'take');
    expect(phone.server.submissions).toMatchObject([{ attempt: 1, contents: ['take'] }]);
    expect([...phone.storage, ...phone.files]).toEqual([]);
  });

  it('publishes a receipt with the attempt number', async () => {
    await submitTake(app, 'first');
    await submitTake(app, 'second');
    expect(app.syncStatusStore.get().receipts).toMatchObject([{ attempt: 1 }, { attempt: 2 }]);
  });

  it('keeps the file while the server holds only the upload', async () => {
    phone.injectFault('call', 'before', 'fail');
    await submitTake(app, 'take');
    expect([...phone.files.values()]).toEqual(['take']);
  });

  it('spends one attempt when the response is lost', async () => {
    phone.injectFault('call', 'after', 'fail');
    await submitTake(app);
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
    expect(phone.server.submissions).toHaveLength(1);
    expect(await app.listRecords()).toEqual([]);
  });

  it('spends one attempt when the app is killed before the response', async () => {
    phone.injectFault('call', 'after', 'kill');
    await submitTake(app);
    await phone.launchApp().syncQueue();
    expect(phone.server.submissions).toHaveLength(1);
    expect(phone.storage.size).toBe(0);
  });

  it('does not repeat the uploads that finished before a failure', async () => {
    for (const uri of ['a', 'b', 'c']) await app.addPhoto(ASSIGNMENT, uri);
    phone.injectFault('upload', 'before', 'fail', 3);
    await submitDrafts(app);
    await app.syncQueue();
    expect(phone.server.submissions).toMatchObject([{ contents: ['a', 'b', 'c'] }]);
    expect(phone.server.uploadCount).toBe(3);
  });

  it('uploads again when the server has purged an earlier upload', async () => {
    phone.injectFault('call', 'before', 'fail');
    await submitTake(app, 'take');
    phone.server.uploads.clear();
    await app.syncQueue();
    expect(phone.server.submissions).toMatchObject([{ contents: ['take'] }]);
  });

  it('sends later records after one fails', async () => {
    phone.setOnline(false);
    await submitTake(app, 'first');
    await jest.advanceTimersByTimeAsync(SECOND_MS);
    await submitTake(app, 'second', { ...ASSIGNMENT, task: buildReadAloudTask({ id: 'other' }) });
    phone.injectFault('upload', 'before', 'fail');
    phone.setOnline(true);
    await flushPromises();
    expect(phone.server.submissions).toMatchObject([{ contents: ['second'] }]);
  });

  it('joins a running sync', async () => {
    phone.injectFault('upload', 'before', createDelay(SECOND_MS));
    await submitTake(app);
    expect(app.syncQueue()).toBe(app.syncQueue());
    await jest.advanceTimersByTimeAsync(SECOND_MS);
    expect(phone.server.uploadCount).toBe(1);
  });
});

describe('resuming', () => {
  it('sends on reconnection', async () => {
    phone.setOnline(false);
    await submitTake(app);
    expect(phone.server.uploadCount).toBe(0);
    phone.setOnline(true);
    await flushPromises();
    expect(phone.server.submissions).toHaveLength(1);
  });

  it('sends on return to the foreground', async () => {
    phone.injectFault('upload', 'before', 'fail');
    await submitTake(app);
    phone.enterForeground();
    await flushPromises();
    expect(phone.server.submissions).toHaveLength(1);
  });

  it('doubles the retry delay up to two minutes', async () => {
    const offsetsInSeconds: number[] = [];
    phone.getFault = (operation) => {
      if (operation !== 'upload') return null;
      offsetsInSeconds.push((Date.now() - NOW) / SECOND_MS);
      return 'fail';
    };
    await submitTake(app);
    await jest.advanceTimersByTimeAsync(7 * MINUTE_MS);
    expect(offsetsInSeconds).toEqual([0, 2, 6, 14, 30, 62, 126, 246, 366]);
  });

  it('leaves the work of another account queued until that account signs in', async () => {
    phone.setOnline(false);
    await submitTake(app);
    phone.userId = 'other-parent';
    phone.setOnline(true);
    await app.syncQueue();
    expect(phone.server.uploadCount).toBe(0);
    phone.userId = 'parent';
    await app.syncQueue();
    expect(phone.server.submissions).toHaveLength(1);
  });

  it('stops a send when the account changes during the upload', async () => {
    phone.injectFault('upload', 'after', createDelay(SECOND_MS));
    await submitTake(app);
    phone.userId = 'other-parent';
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
    expect(phone.server.submissions).toEqual([]);
    expect(await app.listRecords()).toMatchObject([{ state: 'queued' }]);
  });
});

describe('refusals', () => {
  async function submitRefusedTake(refusalCode: ErrorCode) {
    phone.server.refusalCode = refusalCode;
    await submitTake(app, 'take');
    phone.server.refusalCode = null;
  }

  async function resumeWithTask(task: typeof ASSIGNMENT.task) {
    await app.resumeRefusedRecords(await app.listRecords(), [{ ...ASSIGNMENT, task }]);
    await flushPromises();
  }

  it.each(['task-ended', 'task-revised', 'attempts-exhausted', 'not-found', 'family-removed'] as const)(
    'keeps work refused with %s and does not retry it',
    async (refusalCode) => {
      await submitRefusedTake(refusalCode);
      const relaunchedApp = phone.launchApp();
      await jest.advanceTimersByTimeAsync(HOUR_MS);
      expect(await relaunchedApp.listRecords()).toMatchObject([{ state: 'refused', refusalCode }]);
      expect([...phone.files.values()]).toEqual(['take']);
    },
  );

  it('keeps work queued while the media provider is missing', async () => {
    phone.server.refusalCode = 'provider-missing';
    await submitTake(app);
    expect(await app.listRecords()).toMatchObject([{ state: 'queued' }]);
  });

  it('refuses a record whose file is missing from the phone', async () => {
    phone.setOnline(false);
    await submitTake(app);
    phone.files.clear();
    phone.setOnline(true);
    await flushPromises();
    expect(await app.listRecords()).toMatchObject([{ state: 'refused', refusalCode: 'media-missing' }]);
  });

  it('does not requeue the work of a child who is still removed', async () => {
    await submitRefusedTake('family-removed');
    await app.resumeRefusedRecords(await app.listRecords(), []);
    expect(await app.listRecords()).toMatchObject([{ state: 'refused' }]);
  });

  it('sends the work of a removed child once the removal is undone', async () => {
    await submitRefusedTake('family-removed');
    await resumeWithTask(ASSIGNMENT.task);
    expect(phone.server.submissions).toHaveLength(1);
  });

  it('does not requeue late work while the task is ended', async () => {
    await submitRefusedTake('task-ended');
    await resumeWithTask(buildReadAloudTask({ deadline: NOW - HOUR_MS }));
    expect(phone.server.submissions).toEqual([]);
  });

  it('sends late work once the deadline is extended', async () => {
    await submitRefusedTake('task-ended');
    await resumeWithTask(buildReadAloudTask({ deadline: NOW + DAY_MS }));
    expect(phone.server.submissions).toHaveLength(1);
  });

  it('requeues late work only once while the task is unchanged', async () => {
    phone.server.refusalCode = 'task-ended';
    await submitTake(app);
    const scoreSubmission = jest.spyOn(phone.server, 'scoreSubmission');
    await resumeWithTask(ASSIGNMENT.task);
    await resumeWithTask(ASSIGNMENT.task);
    expect(scoreSubmission).toHaveBeenCalledTimes(1);
  });

  it('does not requeue work made for an earlier revision', async () => {
    await submitRefusedTake('task-revised');
    await resumeWithTask(buildReadAloudTask({ revision: 2 }));
    expect(phone.server.submissions).toEqual([]);
  });
});

describe('daily logs', () => {
  it('sends a log entered online without queuedAt', async () => {
    await app.enqueueLog(ASSIGNMENT, LOG);
    await flushPromises();
    expect(phone.server.logsByDate.get(LOG.date)).toMatchObject({ ...LOG, queuedAt: null });
  });

  it('sends a log entered offline with its time of entry', async () => {
    phone.setOnline(false);
    await app.enqueueLog(ASSIGNMENT, LOG);
    await jest.advanceTimersByTimeAsync(3 * DAY_MS);
    phone.setOnline(true);
    await flushPromises();
    expect(phone.server.logsByDate.get(LOG.date)).toMatchObject({ queuedAt: NOW });
  });

  it('sends a log whose first send failed with its time of entry', async () => {
    phone.injectFault('call', 'before', 'fail');
    await app.enqueueLog(ASSIGNMENT, LOG);
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
    expect(phone.server.logsByDate.get(LOG.date)).toMatchObject({ queuedAt: NOW });
  });

  it('keeps one queued log per date', async () => {
    phone.setOnline(false);
    await app.enqueueLog(ASSIGNMENT, LOG);
    await app.enqueueLog(ASSIGNMENT, { ...LOG, minutes: 35 });
    expect(await app.listRecords()).toMatchObject([{ minutes: 35 }]);
  });

  it('sends an edit made while the earlier value was being sent', async () => {
    phone.injectFault('call', 'after', createDelay(SECOND_MS));
    await app.enqueueLog(ASSIGNMENT, LOG);
    await flushPromises();
    await app.enqueueLog(ASSIGNMENT, { ...LOG, minutes: 35 });
    await jest.advanceTimersByTimeAsync(SECOND_MS);
    expect(phone.server.logsByDate.get(LOG.date)).toMatchObject({ minutes: 35 });
  });
});
