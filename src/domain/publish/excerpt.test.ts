import { EMPTY_PASSAGE } from './draft';
import { findSentenceIndexes, getSelectedSentenceIndexes, splitSentences, trimPassage } from './excerpt';

const passage = { ...EMPTY_PASSAGE, text: '春天来了。花开了！\n鸟叫了。' };

describe('splitSentences', () => {
  it.each([
    ['春天来了。花开了！\n鸟叫了', ['春天来了。', '花开了！\n', '鸟叫了']],
    ['曰：“非然也。”众人笑。', ['曰：“非然也。”', '众人笑。']],
    ['静夜思\n\n李白', ['静夜思\n\n', '李白']],
    [' \n', []],
  ])('splits %j', (text, expected) => {
    expect(splitSentences(text)).toEqual(expected);
  });
});

describe('trimPassage', () => {
  it('keeps the selected sentences in text order', () => {
    expect(trimPassage(passage, [2, 1]).text).toBe('花开了！\n鸟叫了。');
  });

  it('remembers which sentences were selected', () => {
    expect(getSelectedSentenceIndexes(trimPassage(passage, [0, 2]))).toEqual([0, 2]);
  });

  it('restores the passage when every sentence is selected again', () => {
    expect(trimPassage(trimPassage(passage, [1]), [0, 1, 2])).toEqual(passage);
  });
});

describe('findSentenceIndexes', () => {
  it('lists each sentence once and ignores indexes beyond the text', () => {
    expect(findSentenceIndexes(passage.text, [0, 3, 7, 99])).toEqual([0, 2]);
  });
});
