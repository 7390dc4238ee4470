import fc from 'fast-check';

import { getScoredCharacters } from '../../../src/domain/text';
import { deriveNamePinyin, deriveReadings, listAlternativeReadings } from './readings';

describe('deriveReadings', () => {
  test.each([
    ['skips punctuation and Latin letters', 'A. 明月，\n光！', ['míng', 'yuè', 'guāng']],
    ['reads a polyphonic character by its phrase', '长大，长江', ['zhǎng', 'dà', 'cháng', 'jiāng']],
    ['reads a phrase in traditional characters', '銀行', ['yín', 'háng']],
    ['puts the syllables of a number on its digits', '20人', ['èr shí', '', 'rén']],
    ['leaves a character without a known reading empty', '𠮷田', ['', 'tián']],
  ])('%s', async (_description, text, expectedReadings) => {
    expect(await deriveReadings(text)).toEqual(expectedReadings);
  });

  test('stays aligned with the scored characters of any text', async () => {
    const unit = fc.constantFrom(...'乾坤頭髮著𠮷〇々一不儿0129５.%年个，\n a😀\u0301');
    await fc.assert(
      fc.asyncProperty(fc.string({ unit, maxLength: 30, size: 'max' }), async (prefix) => {
        const readings = await deriveReadings(`${prefix}月`);
        expect(readings.slice(getScoredCharacters(prefix).length)).toEqual(['yuè']);
      }),
      { seed: 1, numRuns: 40 },
    );
  });
});

test('listAlternativeReadings gives a traditional character the readings of its simplified form', async () => {
  expect(await listAlternativeReadings('長月')).toEqual({ 長: ['cháng', 'zhǎng'] });
});

test.each([
  ['曾小明', 'zeng xiao ming'],
  ['吕子涵(大)', 'lv zi han da'],
  ['Anna·李', 'anna li'],
])('deriveNamePinyin spells %s as "%s"', async (name, expectedPinyin) => {
  expect(await deriveNamePinyin(name)).toBe(expectedPinyin);
});
