import { findSpokenIndex, getCharacterSpan, getRangeSpan } from './audioSpans';

/** A pause follows the third character. */
const TIMING = { startOffsetsMs: [100, 600, 1100, 5000, 5500, 6000], durationMs: 6400 };

describe('getRangeSpan', () => {
  it('stays within the recording', () => {
    expect(getRangeSpan(TIMING, 0, 5)).toEqual({ startMs: 0, endMs: 6400 });
  });

  it('ends where the next character starts', () => {
    expect(getRangeSpan(TIMING, 3, 3).endMs).toBe(5500);
  });

  it('leaves out a pause after the last character', () => {
    expect(getRangeSpan(TIMING, 2, 2).endMs).toBe(2000);
  });

  it('has audio for missing characters, which share one offset', () => {
    const timing = { startOffsetsMs: [500, 1000, 1000, 1000, 1500], durationMs: 2000 };
    expect(getRangeSpan(timing, 1, 2)).toEqual({ startMs: 750, endMs: 1500 });
  });
});

describe('getCharacterSpan', () => {
  it('includes one character on each side', () => {
    expect(getCharacterSpan(TIMING, 4)).toEqual(getRangeSpan(TIMING, 3, 5));
  });
});

describe('findSpokenIndex', () => {
  it('returns the character that started last', () => {
    expect(findSpokenIndex({ ...TIMING, missingIndexes: [] }, 700)).toBe(1);
  });

  it('returns null during a pause', () => {
    expect(findSpokenIndex({ ...TIMING, missingIndexes: [] }, 3000)).toBeNull();
  });

  it('skips a missing character', () => {
    expect(findSpokenIndex({ startOffsetsMs: [0, 500, 500], missingIndexes: [2] }, 600)).toBe(1);
  });
});
