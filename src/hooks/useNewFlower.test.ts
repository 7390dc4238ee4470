import { act, renderHook } from '@testing-library/react-native';

import { buildFlower } from '../../test/builders';
import type { Flower } from '../domain/entities';
import { useNewFlower } from './useNewFlower';

const DURATION_MS = 5000;
const olderFlower = buildFlower('a', { taskId: 'older', createdAt: 1 });
const newerFlower = buildFlower('a', { taskId: 'newer', createdAt: 2 });

/** Starts in the loading state, then delivers each of `snapshots`. */
function renderWithSnapshots(...snapshots: Flower[][]) {
  const { result, rerender } = renderHook((flowers?: Flower[]) => useNewFlower(flowers, DURATION_MS));
  snapshots.forEach((flowers) => rerender(flowers));
  return result;
}

beforeEach(() => jest.useFakeTimers());

it('ignores the flowers of the first snapshot', () => {
  expect(renderWithSnapshots([olderFlower]).current).toBeNull();
});

it('returns a flower that arrives later', () => {
  expect(renderWithSnapshots([olderFlower], [newerFlower]).current).toBe(newerFlower);
});

it('ignores an older flower that a removal uncovers', () => {
  expect(renderWithSnapshots([newerFlower], [olderFlower]).current).toBeNull();
});

it('drops a new flower as soon as it is taken back', () => {
  expect(renderWithSnapshots([], [newerFlower], []).current).toBeNull();
});

it('drops a new flower after the duration', () => {
  const result = renderWithSnapshots([], [newerFlower]);
  act(() => jest.advanceTimersByTime(DURATION_MS));
  expect(result.current).toBeNull();
});
