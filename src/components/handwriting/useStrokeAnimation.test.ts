import { act, renderHook } from '@testing-library/react-native';

import { useReducedMotion } from '../../hooks/useReducedMotion';
import { useStrokeAnimation } from './useStrokeAnimation';

jest.mock('../../hooks/useReducedMotion', () => ({ useReducedMotion: jest.fn() }));
jest.useFakeTimers();

function getProgressAfter(elapsedMs: number, isMotionReduced = false): number | null {
  jest.mocked(useReducedMotion).mockReturnValue(isMotionReduced);
  const { result } = renderHook(() => useStrokeAnimation(3, false));
  act(() => result.current.play());
  act(() => jest.advanceTimersByTime(elapsedMs));
  return result.current.progress;
}

beforeEach(() => {
  jest
    .spyOn(globalThis, 'requestAnimationFrame')
    .mockImplementation((callback) => Number(setTimeout(callback, 20)));
});

describe('useStrokeAnimation', () => {
  it('draws the strokes gradually', () => {
    expect(getProgressAfter(900)).toBe(1.5);
  });

  it('shows whole strokes when motion is reduced', () => {
    expect(getProgressAfter(900, true)).toBe(2);
  });

  it('stops after the last stroke', () => {
    expect(getProgressAfter(2000)).toBeNull();
  });
});
