import { findClassic } from '../../../test/libraryFixtures';
import { EMPTY_PASSAGE } from './draft';
import { createPassage, toPassageSource } from './passage';
import { fillReadings, getKnownReadings } from './readings';

const poem = findClassic('zao-fa-bai-di-cheng');
const passage = createPassage('read_aloud', toPassageSource(poem));

describe('getKnownReadings', () => {
  it('returns the library pinyin for an unchanged text', () => {
    expect(getKnownReadings('read_aloud', passage, poem.text)).toEqual(poem.pinyin);
  });

  it('keeps the library pinyin in an excerpt', () => {
    const text = '轻舟已过万重山。';
    expect(getKnownReadings('read_aloud', { ...passage, text }, text).join(' ')).toBe(
      'qīng zhōu yǐ guò wàn chóng shān',
    );
  });

  it('leaves only an added clause unknown', () => {
    const text = `你好。${poem.text}`;
    expect(getKnownReadings('read_aloud', { ...passage, text }, text).slice(0, 3)).toEqual([
      null,
      null,
      'zhāo',
    ]);
  });

  it('ignores the source once the handwriting targets have been replaced', () => {
    const text = '重量级';
    expect(getKnownReadings('handwriting', { ...passage, text }, text)).toEqual([null, null, null]);
  });

  it('prefers a correction to the source', () => {
    const correction = { text: '朝辞白帝彩云间', pinyin: ['cháo', 'cí', 'bái', 'dì', 'cǎi', 'yún', 'jiān'] };
    expect(getKnownReadings('read_aloud', { ...passage, correction }, poem.text)[0]).toBe('cháo');
  });

  it('keeps different readings for a repeated clause', () => {
    const correction = { text: '长，长。', pinyin: ['cháng', 'zhǎng'] };
    expect(getKnownReadings('read_aloud', { ...EMPTY_PASSAGE, correction }, '长，长。')).toEqual([
      'cháng',
      'zhǎng',
    ]);
  });

  it('counts a character outside the BMP once', () => {
    const correction = { text: '𠮷，还。', pinyin: ['jí', 'huán'] };
    expect(getKnownReadings('read_aloud', { ...EMPTY_PASSAGE, correction }, '还')).toEqual(['huán']);
  });

  it('gives a handwriting target its reading in the source', () => {
    expect(getKnownReadings('handwriting', { ...passage, text: '还朝' }, '还朝')).toEqual(['huán', 'zhāo']);
  });

  it('gives 一 and 不 their citation tones as handwriting targets', () => {
    expect(getKnownReadings('handwriting', { ...passage, text: '一不' }, '一不')).toEqual(['yī', 'bù']);
  });
});

describe('fillReadings', () => {
  it('uses a derived reading only where none is known', () => {
    expect(fillReadings(['huán', null], ['hái', 'jiā'])).toEqual(['huán', 'jiā']);
  });
});
