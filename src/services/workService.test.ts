import { QueuePhone, type QueueModules } from '../../test/app/queuePhone';
import { ASSIGNMENT, buildTake, submitDrafts, submitTake } from '../../test/app/queueSteps';
import { buildStudent, NOW } from '../../test/builders';
import type { SubmissionRecord } from './queue/schema';

const SIBLING_ASSIGNMENT = { ...ASSIGNMENT, student: buildStudent('hong') };
const OTHER_ACCOUNT_ASSIGNMENT = {
  ...ASSIGNMENT,
  student: buildStudent('gang', { parentUserId: 'other-parent' }),
};

let phone: QueuePhone;
let app: QueueModules;

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  phone = new QueuePhone();
  app = phone.launchApp();
});

const listFileContents = () => [...phone.files.values()];

describe('drafts', () => {
  it('keeps a draft across a restart without sending it', async () => {
    await app.saveTake(ASSIGNMENT, buildTake('take'));
    const relaunchedApp = phone.launchApp();
    await relaunchedApp.syncQueue();
    expect(await relaunchedApp.listRecords()).toMatchObject([{ state: 'draft', durationMs: 8000 }]);
  });

  it('replaces the previous take and deletes its file', async () => {
    await app.saveTake(ASSIGNMENT, buildTake('first'));
    await app.saveTake(ASSIGNMENT, buildTake('second'));
    expect(listFileContents()).toEqual(['second']);
  });

  it.each([
    ['silent', { peakDb: -70 }],
    ['too-short', { durationMs: 400 }],
  ])('keeps the previous take when the new one is %s', async (expectedDefect, overrides) => {
    await app.saveTake(ASSIGNMENT, buildTake('first'));
    expect(await app.saveTake(ASSIGNMENT, buildTake('second', overrides))).toBe(expectedDefect);
    expect(listFileContents()).toEqual(['first']);
  });

  it('keeps the previous take when the new file is empty', async () => {
    await app.saveTake(ASSIGNMENT, buildTake('first'));
    await expect(app.saveTake(ASSIGNMENT, buildTake(''))).rejects.toMatchObject({ code: 'media-missing' });
    expect(listFileContents()).toEqual(['first']);
  });

  it('keeps the previous take when the record cannot be written', async () => {
    await app.saveTake(ASSIGNMENT, buildTake('first'));
    phone.injectFault('disk', 'before', 'fail');
    await expect(app.saveTake(ASSIGNMENT, buildTake('second'))).rejects.toThrow();
    await submitDrafts(app);
    expect(phone.server.submissions).toMatchObject([{ contents: ['first'] }]);
  });

  it('keeps separate drafts for siblings with the same task', async () => {
    await app.saveTake(ASSIGNMENT, buildTake('ming'));
    await app.saveTake(SIBLING_ASSIGNMENT, buildTake('hong'));
    expect(listFileContents()).toEqual(['ming', 'hong']);
  });

  it('keeps the order of photos through a retake and a removal', async () => {
    await Promise.all(['a', 'b', 'c'].map((uri) => app.addPhoto(ASSIGNMENT, uri)));
    await app.recomputePhotoLayout(ASSIGNMENT, 0, 'retake');
    await app.removePhoto(ASSIGNMENT, 1);
    await submitDrafts(app);
    expect(phone.server.submissions).toMatchObject([{ contents: ['retake', 'c'] }]);
  });

  it('deletes the draft with its last photo', async () => {
    await app.addPhoto(ASSIGNMENT, 'photo');
    await app.removePhoto(ASSIGNMENT, 0);
    expect([...phone.storage, ...phone.files]).toEqual([]);
  });

  it('submits a restored draft for the new revision', async () => {
    phone.server.refusalCode = 'task-revised';
    await submitTake(app, 'take');
    phone.server.refusalCode = null;
    const [refusedRecord] = await app.listRecords();
    await app.restoreDraft(refusedRecord as SubmissionRecord, { ...ASSIGNMENT.task, revision: 2 });
    await submitDrafts(app);
    expect(phone.server.submissions).toMatchObject([{ taskRevision: 2, contents: ['take'] }]);
  });
});

describe('unreadable records', () => {
  it.each([
    ['truncated JSON', (json: string) => json.slice(0, 20)],
    ['a newer version', (json: string) => JSON.stringify({ ...JSON.parse(json), version: 2 })],
  ])('leaves a record with %s and its file untouched', async (_description, corruptJson) => {
    await app.saveTake(ASSIGNMENT, buildTake('old'));
    phone.storage.forEach((json, key) => phone.storage.set(key, corruptJson(json)));
    const expectedEntries = [...phone.storage];

    await submitTake(phone.launchApp(), 'new');

    expect(phone.server.submissions).toMatchObject([{ contents: ['new'] }]);
    expect([...phone.storage]).toEqual(expectedEntries);
    expect(listFileContents()).toEqual(['old']);
  });
});

describe('deleting', () => {
  beforeEach(async () => {
    phone.setOnline(false);
    await submitTake(app, 'ming', ASSIGNMENT);
    await submitTake(app, 'hong', SIBLING_ASSIGNMENT);
    await submitTake(app, 'gang', OTHER_ACCOUNT_ASSIGNMENT);
  });

  it('never sends discarded work', async () => {
    await Promise.all((await app.listRecords()).map(app.discardRecord));
    phone.setOnline(true);
    await app.syncQueue();
    expect(phone.server.uploadCount).toBe(0);
    expect(listFileContents()).toEqual([]);
  });

  it('clears only the withdrawn child', async () => {
    await app.clearStudentWork('parent', 'ming');
    expect(listFileContents()).toEqual(['hong', 'gang']);
    expect(await phone.launchApp().listRecords()).toMatchObject([
      { studentId: 'hong' },
      { studentId: 'gang' },
    ]);
  });

  it('clears only the deleted account, including its unreadable records', async () => {
    phone.storage.set('work/parent/ming/task/unreadable', '{');
    await app.clearAccountWork('parent');
    expect(listFileContents()).toEqual(['gang']);
    expect([...phone.storage.keys()]).toEqual([expect.stringContaining('other-parent')]);
  });
});
