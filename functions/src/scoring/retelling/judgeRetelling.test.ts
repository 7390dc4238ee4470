import { getRetellingKeyTerms } from '../../../../dev/clips/keyTerms';
import type { KeyTerms } from '../../../../src/domain/entities';
import { toTonelessPinyin } from '../../../../src/domain/library/pinyin';
import { buildSpeech } from '../../../../test/scoring/buildSpeech';
import { deriveReadings } from '../../tasks/readings';
import { judgeRetelling } from './judgeRetelling';
import { prepareTerms } from './terms';

const FAIR = '花果山上有只石猴，他发现了水帘洞，大家叫他美猴王。后来他学会了筋斗云，还从龙宫拿走了金箍棒。';
const OFF_TOPIC = '今天早上妈妈带我去公园，我和朋友一起放风筝，晚上回家写作业。';
const THREE_CHAPTERS = getRetellingKeyTerms(1, 3);

async function judgeText(text: string, keyTerms: KeyTerms, probability?: number) {
  const transcript = toTonelessPinyin((await deriveReadings(text)).join(' '));
  return judgeRetelling(await prepareTerms(keyTerms), buildSpeech(transcript, { probability }));
}

async function getRelevance(text: string, keyTerms: KeyTerms): Promise<number> {
  const evidence = await judgeText(text, keyTerms);
  if (typeof evidence === 'string') throw new Error(`Unexpected reason ${evidence}`);
  return evidence.relevance;
}

describe.each([
  [
    'six terms',
    { rangeTerms: ['石猴', '水帘洞', '金箍棒', '菩提祖师', '生死簿', '混世魔王'], bookTerms: [] },
  ],
  ['only terms of the whole book', { rangeTerms: [], bookTerms: THREE_CHAPTERS.rangeTerms }],
  ['the terms of three chapters', THREE_CHAPTERS],
  ['hundreds of terms', getRetellingKeyTerms(1, 35)],
])('with %s', (_, keyTerms) => {
  it('gives a fair retelling at least 75', async () => {
    expect(await getRelevance(FAIR, keyTerms)).toBeGreaterThanOrEqual(75);
  });

  it('gives an off-topic retelling at most 20', async () => {
    expect(await getRelevance(OFF_TOPIC, keyTerms)).toBeLessThanOrEqual(20);
  });

  it('gives one name repeated for a minute at most 20', async () => {
    expect(await getRelevance('菩提祖师'.repeat(38), keyTerms)).toBeLessThanOrEqual(20);
  });
});

it('reports each heard term once, in the order heard', async () => {
  expect(await judgeText('龙王怕石猴，龙王送了金箍棒。', THREE_CHAPTERS)).toMatchObject({
    heardTerms: ['龙王', '石猴', '金箍棒'],
  });
});

it('gives other chapters of the book the points for the book but not for the range', async () => {
  const relevance = await getRelevance('唐僧带着猪八戒和沙僧去西天取经，路上遇到了白骨精。', THREE_CHAPTERS);
  expect(relevance).toBeGreaterThan(20);
  expect(relevance).toBeLessThanOrEqual(40);
});

it('gives little credit for everyday words among the terms', async () => {
  const rangeTerms = [...THREE_CHAPTERS.rangeTerms, '妈妈', '朋友', '晚上', '回家'];
  expect(await getRelevance(OFF_TOPIC, { rangeTerms, bookTerms: [] })).toBeLessThanOrEqual(20);
});

it('counts a name and its short form once', async () => {
  const rangeTerms = ['孙悟空', '悟空', '水帘洞', '金箍棒', '生死簿', '龙宫'];
  expect(await getRelevance('孙悟空，悟空，孙悟空，悟空', { rangeTerms, bookTerms: [] })).toBeLessThanOrEqual(
    20,
  );
});

it('gives no low score when the model is unsure', async () => {
  expect(await judgeText(OFF_TOPIC, THREE_CHAPTERS, 0.2)).toBe('low-confidence');
});
