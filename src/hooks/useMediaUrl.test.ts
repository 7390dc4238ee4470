import { act, renderHookAsync } from '@testing-library/react-native';

import { MINUTE_MS } from '../domain/durations';
import { AppError } from '../domain/errors';
import { useRenewedMediaUrl } from './useMediaUrl';

const mockGetUrl = jest.fn();
jest.mock('../services/mediaService', () => ({ getMediaStore: () => ({ getUrl: mockGetUrl }) }));

const renderUrl = () => renderHookAsync(useRenewedMediaUrl, { initialProps: 'key' });
const advanceOneMinute = () => act(() => jest.advanceTimersByTimeAsync(MINUTE_MS));

beforeEach(() => {
  jest.useFakeTimers();
  mockGetUrl.mockResolvedValue('initial-url');
});

it('replaces the URL when the store issues a new one', async () => {
  const { result } = await renderUrl();
  mockGetUrl.mockResolvedValue('renewed-url');
  await advanceOneMinute();
  expect(result.current).toEqual({ status: 'ready', data: 'renewed-url' });
});

it('keeps the URL when a renewal fails', async () => {
  jest.spyOn(console, 'info').mockImplementation();
  const { result } = await renderUrl();
  mockGetUrl.mockRejectedValue(new AppError('offline'));
  await advanceOneMinute();
  expect(result.current).toEqual({ status: 'ready', data: 'initial-url' });
});

it('does not return the renewed URL of a previous key', async () => {
  const { result, rerenderAsync } = await renderUrl();
  await advanceOneMinute();
  mockGetUrl.mockResolvedValue('other-url');
  await rerenderAsync('other-key');
  expect(result.current).toEqual({ status: 'ready', data: 'other-url' });
});
