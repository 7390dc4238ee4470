import fc from 'fast-check';

import { buildSpeech } from '../../../../test/scoring/buildSpeech';
import { judgeReading } from './judgeReading';

const LINE_1 = 'chuang qian ming yue guang';
const LINE_2 = 'yi shi di shang shuang';
const LINE_3 = 'ju tou wang ming yue';
const LINE_4 = 'di tou si gu xiang';
const CLEAN = `${LINE_1} ${LINE_2} ${LINE_3} ${LINE_4}`;
const POEM = { text: '床前明月光，疑是地上霜。\n举头望明月，低头思故乡。', pinyin: CLEAN.split(' ') };
const NO_ERRORS = { wrongIndexes: [], missingIndexes: [], extraIndexes: [], pauses: [] };

function judgePoem(...speech: Parameters<typeof buildSpeech>) {
  return judgeReading(POEM, buildSpeech(...speech));
}

function misreadPoem(indexes: number[]): string {
  return POEM.pinyin.map((syllable, index) => (indexes.includes(index) ? 'kan' : syllable)).join(' ');
}

describe('errors', () => {
  it.each([[[0]], [[12]], [[19]], [[6, 7]], [[1, 3, 5, 7, 9, 11, 13, 15, 17, 19]]])(
    'marks the misread characters %j wrong',
    (wrongIndexes) => {
      expect(judgePoem(misreadPoem(wrongIndexes))).toMatchObject({ ...NO_ERRORS, wrongIndexes });
    },
  );

  it.each([
    ['one character', CLEAN.replace('wang ', ''), [12]],
    ['a skipped line', `${LINE_1} ${LINE_3} ${LINE_4}`, [5, 6, 7, 8, 9]],
    [
      'a skipped first line after the title',
      `jing ye si li bai ${LINE_2} ${LINE_3} ${LINE_4}`,
      [0, 1, 2, 3, 4],
    ],
    [
      'the rest after stopping halfway',
      `${LINE_1} ${LINE_2} wo bu hui le`,
      [10, 11, 12, 13, 14, 15, 16, 17, 18, 19],
    ],
  ])('marks %s missing', (_, transcript, missingIndexes) => {
    expect(judgePoem(transcript)).toMatchObject({ ...NO_ERRORS, missingIndexes });
  });

  it('marks the character after an added word', () => {
    expect(judgePoem(CLEAN.replace('wang', 'wang zhe'))).toMatchObject({ ...NO_ERRORS, extraIndexes: [13] });
  });
});

describe('what costs nothing', () => {
  it.each([
    ['a clean reading', CLEAN],
    ['a greeting, the title and the author', `lao shi hao 3000 jing ye si tang li bai 3000 ${CLEAN}`],
    ['a closing remark', `${CLEAN} 3000 xie xie lao shi`],
    ['a repeated syllable', CLEAN.replace('wang', 'wang wang')],
    ['a repeated word', CLEAN.replace('ju tou', 'ju tou ju tou')],
    ['a repeated line', `${LINE_1} ${LINE_2} ${LINE_2} ${LINE_3} ${LINE_4}`],
    ['a hesitation sound', CLEAN.replace('wang', 'en wang')],
    ['a corrected syllable', CLEAN.replace('wang', 'kan 400 wang')],
    ['a corrected word', CLEAN.replace('ju tou', 'tai tou ju tou')],
    ['a corrected last line', `${LINE_1} ${LINE_2} ${LINE_3} di tou nian gu xiang bu dui ${LINE_4}`],
    ['a new start after a mistake', `${misreadPoem([7])} ${CLEAN}`],
    ['a silence of exactly 2 s', CLEAN.replace('ju', '2000 ju')],
  ])('finds no error in %s', (_, transcript) => {
    expect(judgePoem(transcript)).toMatchObject(NO_ERRORS);
  });

  it.each([
    [
      'a disputed reading',
      '远上寒山石径斜',
      'yuǎn,shàng,hán,shān,shí,jìng,xié',
      'yuan shang han shan shi jing xia',
    ],
    [
      'another reading of a polyphonic character',
      '明月何时照我还',
      'míng,yuè,hé,shí,zhào,wǒ,hái',
      'ming yue he shi zhao wo huan',
    ],
    [
      'a syllable that the model has no token for',
      '光持石击瓮破之',
      'guāng,chí,shí,jī,wèng,pò,zhī',
      'guang chi shi ji wo po zhi',
    ],
    ['a number', '我有20本书', 'wǒ,yǒu,èr shí,,běn,shū', 'wo you er shi ben shu'],
    ['两 for the digit 2', '我有200本书', 'wǒ,yǒu,èr bǎi,,,běn,shū', 'wo you liang bai ben shu'],
    ['a merged 儿', '再等一会儿吧', 'zài,děng,yí,huì,er,ba', 'zai deng yi hui ba'],
    ['a separate 儿', '小鸟儿飞走了', 'xiǎo,niǎo,ér,fēi,zǒu,le', 'xiao niao er fei zou le'],
    ['a text of one character', '鹅', 'é', 'e'],
  ])('accepts %s', (_, text, pinyin, transcript) => {
    expect(judgeReading({ text, pinyin: pinyin.split(',') }, buildSpeech(transcript))).toMatchObject(
      NO_ERRORS,
    );
  });
});

describe('timing', () => {
  it('reports a silence over 2 s at the character that follows it', () => {
    expect(judgePoem(CLEAN.replace('ju', '2100 ju'))).toMatchObject({
      pauses: [{ index: 10, durationMs: 2100 }],
    });
  });

  it('gives every character an offset, in order and within the recording, whatever is skipped', () => {
    fc.assert(
      fc.property(fc.subarray(POEM.pinyin, { minLength: 14 }), (syllables) => {
        const evidence = judgePoem(syllables.join(' '));
        if (typeof evidence === 'string') throw new Error(`Unexpected reason ${evidence}`);
        const offsetsMs = [0, ...evidence.startOffsetsMs, evidence.durationMs];
        expect(evidence.startOffsetsMs).toHaveLength(20);
        expect(offsetsMs).toEqual([...offsetsMs].sort((a, b) => a - b));
      }),
    );
  });
});

describe('work for the teacher', () => {
  const manyErrors = misreadPoem([2, 7, 12, 17]);

  it('gives no score when no syllable was heard', () => {
    expect(judgePoem('5000')).toBe('no-speech');
  });

  it('gives no score to another poem that shares a word', () => {
    expect(judgePoem('chun feng you lv jiang nan an ming yue he shi zhao wo huan')).toBe('text-mismatch');
  });

  it('gives no score when there are many errors and the model is unsure', () => {
    expect(judgePoem(manyErrors, { probability: 0.3 })).toBe('low-confidence');
  });

  it('scores a reading without errors even when the model is unsure', () => {
    expect(judgePoem(CLEAN, { probability: 0.3 })).toMatchObject(NO_ERRORS);
  });

  it('scores many errors by an indistinct voice in a quiet room', () => {
    expect(judgePoem(manyErrors, { probability: 0.5 })).toMatchObject({ wrongIndexes: [2, 7, 12, 17] });
  });

  it('gives no score to many errors by an indistinct voice over noise', () => {
    expect(judgePoem(manyErrors, { probability: 0.5, signalToNoiseDb: 10 })).toBe('low-confidence');
  });
});
