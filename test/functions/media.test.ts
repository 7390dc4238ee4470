import { invokeCall } from '../../functions/src/invokeCall';
import { DAY_MS, MINUTE_MS } from '../../src/domain/durations';
import { LIMITS } from '../../src/domain/limits';
import { setRemoved } from './support/classes';
import { getOutcome, mapRange } from './support/outcomes';
import {
  addClassmate,
  createAssignment,
  FILE_BYTES,
  HANDWRITING_CONTENT,
  POEM_CONTENT,
  publishTask,
  submitWork,
  uploadFile,
  type Assignment,
} from './support/tasks';
import { setUpServer, START_TIME } from './support/TestServer';

const server = setUpServer('media');
let assignment: Assignment;
let key: string;

beforeEach(async () => {
  assignment = await createAssignment(server);
  key = await uploadFile(server, assignment.parentUserId);
});

function attachUpload(submitter = assignment) {
  return submitWork(server, submitter, { mediaKeys: [key] });
}

function discardUpload() {
  return server.call('discardUpload', assignment.parentUserId, { key });
}

describe('createUpload', () => {
  test.each([
    ['image/jpeg', LIMITS.maxPhotoBytes, 'ok'],
    ['image/jpeg', LIMITS.maxPhotoBytes + 1, 'media-too-large'],
    ['audio/mp4', LIMITS.maxAudioBytes, 'ok'],
    ['audio/mp4', LIMITS.maxAudioBytes + 1, 'media-too-large'],
  ] as const)('%s of %i bytes gives %s', async (contentType, byteCount, expectedOutcome) => {
    const call = server.call('createUpload', assignment.parentUserId, { contentType, byteCount });
    expect(await getOutcome(call)).toBe(expectedOutcome);
  });

  test('refuses an unlisted content type', async () => {
    const request = { contentType: 'text/html', byteCount: 1 };
    expect(
      await getOutcome(invokeCall(server.context, 'createUpload', assignment.parentUserId, request)),
    ).toBe('invalid-request');
  });

  test('limits the target to the declared type and size, for 10 minutes', async () => {
    const createUploadTarget = jest.spyOn(server.ports.mediaStore, 'createUploadTarget');
    const request = { contentType: 'image/jpeg', byteCount: 5 } as const;
    const response = await server.call('createUpload', assignment.parentUserId, request);
    expect(createUploadTarget).toHaveBeenCalledWith(response.key, {
      ...request,
      expiresAt: START_TIME + 10 * MINUTE_MS,
    });
  });

  test('names the missing provider', async () => {
    server.contextOverrides = { ports: { ...server.ports, mediaStore: undefined } };
    await expect(uploadFile(server, assignment.parentUserId)).rejects.toMatchObject({
      code: 'provider-missing',
      details: { provider: 'MediaStore' },
    });
  });
});

describe('attaching an upload', () => {
  test("is refused for another parent's file", async () => {
    expect(await getOutcome(attachUpload(await addClassmate(server, assignment)))).toBe('forbidden');
  });

  test("is refused for a file of a sibling's submission", async () => {
    await attachUpload();
    const sibling = await addClassmate(server, assignment, '小亮', assignment.parentUserId);
    expect(await getOutcome(attachUpload(sibling))).toBe('media-missing');
  });

  test('is refused for an unknown key beside a valid one', async () => {
    expect(await getOutcome(submitWork(server, assignment, { mediaKeys: ['unknown', key] }))).toBe(
      'media-missing',
    );
  });

  test('is refused for a repeated key', async () => {
    expect(await getOutcome(submitWork(server, assignment, { mediaKeys: [key, key] }))).toBe(
      'invalid-request',
    );
  });

  test('is refused when the bytes never arrived', async () => {
    server.ports.mediaStore.files.delete(key);
    expect(await getOutcome(attachUpload())).toBe('media-missing');
  });

  test('is refused when the file is truncated', async () => {
    server.ports.mediaStore.files.set(key, FILE_BYTES.slice(1));
    expect(await getOutcome(attachUpload())).toBe('media-missing');
  });

  test.each([
    ['a photo for a reading', POEM_CONTENT, ['image/jpeg']],
    ['two recordings for a reading', POEM_CONTENT, ['audio/mp4', 'audio/mp4']],
    ['a recording among handwriting photos', HANDWRITING_CONTENT, ['image/jpeg', 'audio/mp4']],
  ] as const)('is refused for %s', async (_description, content, contentTypes) => {
    const taskId = await publishTask(server, assignment, { content });
    const mediaKeys = await Promise.all(
      contentTypes.map((type) => uploadFile(server, assignment.parentUserId, type)),
    );
    expect(await getOutcome(submitWork(server, { ...assignment, taskId }, { mediaKeys }))).toBe(
      'media-unsupported',
    );
  });
});

describe('getMediaUrl', () => {
  test('asks the store for a URL that expires in 10 minutes', async () => {
    const expiresAt = START_TIME + 10 * MINUTE_MS;
    expect(await server.call('getMediaUrl', assignment.parentUserId, { key })).toEqual({
      url: `memory:${key}?expiresAt=${expiresAt}`,
      expiresAt,
    });
  });

  test('refuses the teacher a file that was not submitted', async () => {
    expect(await getOutcome(server.call('getMediaUrl', assignment.teacherId, { key }))).toBe('forbidden');
  });

  test('still serves a removed family its own work', async () => {
    await attachUpload();
    await setRemoved(server, assignment, true);
    expect(await getOutcome(server.call('getMediaUrl', assignment.parentUserId, { key }))).toBe('ok');
  });
});

describe('unattached uploads', () => {
  test('discardUpload removes the file at once', async () => {
    await discardUpload();
    expect(server.ports.mediaStore.files.size).toBe(0);
  });

  test('the tick purges them after a day', async () => {
    await server.runTick(DAY_MS);
    expect(server.ports.mediaStore.files.size).toBe(0);
    expect(await server.listDocuments('media')).toEqual([]);
  });

  test('the tick purges several pages of them, past one that cannot be removed', async () => {
    await server.writeDocuments(
      'media',
      mapRange(210, (index) => ({ id: `key-${index}`, expiresAt: START_TIME - index, shard: index % 10 })),
    );
    jest.spyOn(server.ports.mediaStore, 'remove').mockRejectedValueOnce(new Error('store unavailable'));
    await expect(server.runTick(DAY_MS)).rejects.toThrow('store unavailable');
    expect(await server.listDocuments('media')).toHaveLength(1);
  });

  test('the tick removes bytes that arrive after discardUpload', async () => {
    await discardUpload();
    server.ports.mediaStore.files.set(key, FILE_BYTES);
    await server.runTick(DAY_MS);
    expect(server.ports.mediaStore.files.size).toBe(0);
  });

  test('neither discardUpload nor the tick removes an attached file', async () => {
    await attachUpload();
    await discardUpload();
    await server.runTick(DAY_MS);
    expect(server.ports.mediaStore.files.has(key)).toBe(true);
  });
});
