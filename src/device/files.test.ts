import { File, Paths } from 'expo-file-system';

import { deleteFile, describeFile, getFileUri, storeFile } from './files';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

function createCacheFile(name: string, content = 'audio'): File {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(content);
  return file;
}

describe('storeFile', () => {
  it('moves the file from the cache into the documents directory', async () => {
    const source = createCacheFile('take.m4a');
    const fileName = await storeFile(source.uri);
    expect(await new File(Paths.document, 'work', fileName).text()).toBe('audio');
    expect(source.exists).toBe(false);
  });

  it('returns a relative name that keeps the extension', async () => {
    expect(await storeFile(createCacheFile('take.m4a').uri)).toMatch(/^[\w-]+\.m4a$/);
  });
});

describe('getFileUri', () => {
  it('resolves a name against the documents directory', async () => {
    const fileName = await storeFile(createCacheFile('page.jpg').uri);
    expect(await getFileUri(fileName)).toBe(`${Paths.document.uri}work/${fileName}`);
  });

  it('returns null after the file is deleted', async () => {
    const fileName = await storeFile(createCacheFile('page.jpg').uri);
    await deleteFile(fileName);
    expect(await getFileUri(fileName)).toBeNull();
  });
});

describe('deleteFile', () => {
  it('ignores a missing file', async () => {
    await expect(deleteFile('missing.m4a')).resolves.toBeUndefined();
  });
});

describe('describeFile', () => {
  it.each([
    ['take.m4a', 'audio/mp4'],
    ['page.jpg', 'image/jpeg'],
    ['PAGE.JPEG', 'image/jpeg'],
  ])('describes %s as %s', async (name, contentType) => {
    expect(await describeFile(createCacheFile(name, '12345').uri)).toEqual({ contentType, byteCount: 5 });
  });

  it('rejects an empty file', async () => {
    await expect(describeFile(createCacheFile('empty.m4a', '').uri)).rejects.toMatchObject({
      code: 'media-missing',
    });
  });

  it('rejects an unknown type', async () => {
    await expect(describeFile(createCacheFile('page.heic').uri)).rejects.toMatchObject({
      code: 'media-unsupported',
    });
  });
});
