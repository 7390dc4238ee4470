import { act, renderHook } from '@testing-library/react-native';

import { useIsServerReachable, useTrackServerReachability } from './useServerReachability';

function renderUnconfirmedFor(durationMs: number) {
  const hook = renderHook(
    (isConfirmed: boolean) => {
      useTrackServerReachability(isConfirmed);
      return useIsServerReachable();
    },
    { initialProps: false },
  );
  act(() => jest.advanceTimersByTime(durationMs));
  return hook;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('stays reachable during a short reconnection', () => {
  expect(renderUnconfirmedFor(4000).result.current).toBe(true);
});

test('is unreachable after five seconds without confirmation', () => {
  expect(renderUnconfirmedFor(5000).result.current).toBe(false);
});

test('is reachable again once the server confirms', () => {
  const { result, rerender } = renderUnconfirmedFor(5000);
  rerender(true);
  expect(result.current).toBe(true);
});
