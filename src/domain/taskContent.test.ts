import { hasEnoughKeyTerms, validateChapterRange } from './taskContent';

const RANGE_TERMS = ['孙悟空', '花果山', '水帘洞'];

test('the terms of the range and of the book count together', () => {
  expect(hasEnoughKeyTerms({ rangeTerms: RANGE_TERMS, bookTerms: ['唐僧', '猪八戒', '取经'] })).toBe(true);
});

test('a term in both lists counts once', () => {
  expect(hasEnoughKeyTerms({ rangeTerms: RANGE_TERMS, bookTerms: RANGE_TERMS })).toBe(false);
});

test('a range of one chapter is valid', () => {
  expect(validateChapterRange(3, 3)).toBeNull();
});
