import { AppError } from '../domain/errors';
import { callFunction } from '../firebase/calls';
import { prefetchStrokeOutlines, strokeOutlineStore } from './strokeOutlineService';

const mockMirror = new Map<string, { data: unknown }>();

jest.mock('../firebase/calls', () => ({ callFunction: jest.fn() }));
jest.mock('./mirror', () => ({
  readMirror: async (key: string) => mockMirror.get(key) ?? null,
  writeMirror: async (key: string, data: unknown) => void mockMirror.set(key, { data }),
}));

const OUTLINE = { strokes: ['M 0 0 L 9 0 Z'], medians: [] };
const mockCall = jest.mocked(callFunction);

beforeEach(() => {
  mockMirror.clear();
  strokeOutlineStore.set({});
  mockCall.mockReset().mockResolvedValue({ 一: OUTLINE, 二: OUTLINE });
  jest.spyOn(console, 'info').mockImplementation();
});

describe('prefetchStrokeOutlines', () => {
  it('loads mirrored outlines after an offline restart', async () => {
    await prefetchStrokeOutlines('一');
    strokeOutlineStore.set({});
    mockCall.mockRejectedValue(new AppError('offline'));

    await prefetchStrokeOutlines('一二');

    expect(strokeOutlineStore.get()).toEqual({ 一: OUTLINE });
  });

  it('requests only the characters that it has not requested before', async () => {
    await prefetchStrokeOutlines('一𠮷');
    await prefetchStrokeOutlines('一𠮷二');
    expect(mockCall).toHaveBeenLastCalledWith('getStrokeOutlines', { characters: '二' });
  });

  it('shares one request between concurrent callers', async () => {
    await Promise.all([prefetchStrokeOutlines('一'), prefetchStrokeOutlines('一')]);
    expect(mockCall).toHaveBeenCalledTimes(1);
  });

  it('requests again after a failure', async () => {
    mockCall.mockRejectedValueOnce(new AppError('offline'));
    await prefetchStrokeOutlines('一');
    await prefetchStrokeOutlines('一');
    expect(strokeOutlineStore.get()).toEqual({ 一: OUTLINE });
  });
});
