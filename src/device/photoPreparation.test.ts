import { ImageManipulator } from 'expo-image-manipulator';
import { encode as encodeJpeg } from 'jpeg-js';

import { describeFile } from './files';
import { preparePhoto } from './photoPreparation';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('./files', () => ({ describeFile: jest.fn() }));

/** Returns a base64 JPEG whose upper half is a dark desk and whose lower half is paper. */
function encodeThumbnail(): string {
  const data = Buffer.alloc(240 * 320 * 4, 30).fill(230, 240 * 160 * 4);
  return encodeJpeg({ width: 240, height: 320, data }, 95).data.toString('base64');
}

function createContext(width: number, height: number) {
  const image = {
    width,
    height,
    release: jest.fn(),
    saveAsync: jest.fn(async ({ format, compress, base64 }) => ({
      uri: `file:///cache/${compress}.${format}`,
      base64: base64 && encodeThumbnail(),
    })),
  };
  return {
    image,
    crop: jest.fn().mockReturnThis(),
    resize: jest.fn().mockReturnThis(),
    release: jest.fn(),
    renderAsync: jest.fn(async () => image),
  };
}

function mockManipulator() {
  const contexts = {
    original: createContext(3000, 4000),
    thumbnail: createContext(240, 320),
    page: createContext(1600, 1120),
  };
  const manipulate = ImageManipulator.manipulate as jest.Mock;
  manipulate.mockReset();
  Object.values(contexts).forEach((context) => manipulate.mockReturnValueOnce(context));
  return contexts;
}

/** The last of `byteCounts` is the size of every later file. */
function mockFileSizes(...byteCounts: number[]): void {
  jest.mocked(describeFile).mockImplementation(async () => ({
    contentType: 'image/jpeg',
    byteCount: byteCounts.length > 1 ? byteCounts.shift()! : byteCounts[0]!,
  }));
}

describe('preparePhoto', () => {
  let contexts: ReturnType<typeof mockManipulator>;

  beforeEach(() => {
    contexts = mockManipulator();
    mockFileSizes(400_000);
  });

  it('crops the full-size bitmap to the page and its margin', async () => {
    await preparePhoto('file:///photo.heic');
    expect(contexts.page.crop).toHaveBeenCalledWith({ originX: 0, originY: 1900, width: 3000, height: 2100 });
  });

  it('shrinks the cropped page to 1600 pixels', async () => {
    await preparePhoto('file:///photo.heic');
    expect(contexts.page.resize).toHaveBeenCalledWith({ width: 1600, height: 1120 });
  });

  it('lowers the JPEG quality until the file is at most 1 MB', async () => {
    mockFileSizes(1_000_001, 1_000_000);
    expect(await preparePhoto('file:///photo.heic')).toBe('file:///cache/0.7.jpeg');
  });

  it('rejects a photo that is too large at every quality', async () => {
    mockFileSizes(1_000_001);
    await expect(preparePhoto('file:///photo.heic')).rejects.toMatchObject({ code: 'media-too-large' });
  });

  it('rejects a file that cannot be decoded', async () => {
    contexts.original.renderAsync.mockRejectedValue(new Error('Could not load the image'));
    await expect(preparePhoto('file:///notes.txt')).rejects.toMatchObject({ code: 'media-unsupported' });
  });

  it('releases every native bitmap', async () => {
    await preparePhoto('file:///photo.heic');
    for (const context of Object.values(contexts)) {
      expect(context.release).toHaveBeenCalledTimes(1);
      expect(context.image.release).toHaveBeenCalledTimes(1);
    }
  });
});
