import { findUnscorableReason } from './unscorableReason';

const TARGETS = [...'春眠不觉晓处闻啼鸟夜'];

function findReason({ clear = '', unclear = '' }) {
  const seen = [...clear, ...unclear].map((char, index) => ({ char, isClear: index < clear.length }));
  return findUnscorableReason(seen, TARGETS);
}

describe('findUnscorableReason', () => {
  it('reports a page without any target', () => {
    expect(findReason({ clear: '床前明月光' })).toBe('no-targets-found');
  });

  it('scores a clear page that is unfinished', () => {
    expect(findReason({ clear: '春春眠眠' })).toBeNull();
  });

  it('scores an unclear page on which every target was found', () => {
    expect(findReason({ unclear: TARGETS.join('') })).toBeNull();
  });

  it('refers an unclear page with many missing targets to the teacher', () => {
    expect(findReason({ clear: '春眠', unclear: '不觉晚外' })).toBe('low-confidence');
  });

  it('refers a page whose only match may be part of the grid to the teacher', () => {
    expect(findUnscorableReason([{ char: '日', isClear: true }], [...'日月水火'])).toBe('low-confidence');
  });

  it('refers a page of other homework that shares a target to the teacher', () => {
    expect(findReason({ clear: '小时不识月呼作白玉盘' })).toBe('low-confidence');
  });
});
