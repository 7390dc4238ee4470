import { act, renderHook } from '@testing-library/react-native';

import { AppError } from '../domain/errors';
import { useAction } from './useAction';

test('runs the action once for a double tap', async () => {
  const perform = jest.fn().mockResolvedValue('done');
  const { result } = renderHook(() => useAction(perform));
  await act(() => Promise.all([result.current.run(), result.current.run()]));
  expect(perform).toHaveBeenCalledTimes(1);
});

test('exposes a rejection as its error', async () => {
  const { result } = renderHook(() => useAction(() => Promise.reject(new AppError('offline'))));
  await act(() => result.current.run());
  expect(result.current).toMatchObject({ isPending: false, error: { code: 'offline' } });
});

test('clears the error when a retry succeeds', async () => {
  const perform = jest.fn().mockRejectedValueOnce(new AppError('offline')).mockResolvedValue('done');
  const { result } = renderHook(() => useAction(perform));
  await act(() => result.current.run());
  await act(() => result.current.run());
  expect(result.current.error).toBeNull();
});
