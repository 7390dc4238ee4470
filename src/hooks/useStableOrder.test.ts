import { act, renderHook } from '@testing-library/react-native';

import { useStableOrder } from './useStableOrder';

/** Renders the hook with `a, b`, then again with `sortedIds` and `resetKey`. */
function renderOrderChange(sortedIds: string[], resetKey = 'initial') {
  const { result, rerender } = renderHook(
    (props: { sortedIds: string[]; resetKey: string }) => useStableOrder(props.sortedIds, props.resetKey),
    { initialProps: { sortedIds: ['a', 'b'], resetKey: 'initial' } },
  );
  rerender({ sortedIds, resetKey });
  return result;
}

describe('useStableOrder', () => {
  it('appends an id that would sort first', () => {
    expect(renderOrderChange(['c', 'a', 'b']).current).toMatchObject({
      ids: ['a', 'b', 'c'],
      addedIds: ['c'],
      isOutdated: true,
    });
  });

  it('is not outdated when the new id sorts last', () => {
    expect(renderOrderChange(['a', 'b', 'c']).current.isOutdated).toBe(false);
  });

  it('keeps the order when two ids swap', () => {
    expect(renderOrderChange(['b', 'a']).current).toMatchObject({ ids: ['a', 'b'], isOutdated: true });
  });

  it('keeps an id that left the sorted list', () => {
    expect(renderOrderChange(['b']).current).toMatchObject({ ids: ['a', 'b'], isOutdated: true });
  });

  it('adopts the sorted order when the reset key changes', () => {
    expect(renderOrderChange(['c', 'b'], 'changed').current).toMatchObject({ ids: ['c', 'b'], addedIds: [] });
  });

  it('keeps an added id recent after the reset that moves it', () => {
    const result = renderOrderChange(['c', 'a', 'b']);
    act(() => result.current.reset());
    expect(result.current.recentIds).toEqual(['c']);
  });

  it('adopts the sorted order on reset', () => {
    const result = renderOrderChange(['c', 'b']);
    act(() => result.current.reset());
    expect(result.current).toMatchObject({ ids: ['c', 'b'], addedIds: [], isOutdated: false });
  });
});
