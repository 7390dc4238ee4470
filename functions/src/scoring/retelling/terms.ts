import type { KeyTerms } from '../../../../src/domain/entities';
import { getScoredCharacters } from '../../../../src/domain/text';
import { deriveReadings } from '../../tasks/readings';

export interface Term {
  text: string;
  pinyin: string[];
  /** Whether the term belongs to the assigned chapters, and not only to the book. */
  isInRange: boolean;
}

/** Words that a child uses on any topic. The list is model-labelled. */
const EVERYDAY_WORDS = new Set(
  [
    '爸爸 妈妈 爷爷 奶奶 外公 外婆 哥哥 姐姐 弟弟 妹妹 叔叔 阿姨 孩子 男孩 女孩 朋友 老师 同学',
    '学校 上学 放学 教室 作业 考试 读书 学习 比赛 游戏 足球 唱歌 故事 问题 时间 生活 中国',
    '早上 晚上 春天 夏天 秋天 冬天 天上 太阳 下雨 公园 回家 吃饭 睡觉 面包 牛奶 生日 礼物 快乐 开心',
  ].flatMap((line) => line.split(' ')),
);
const EVERYDAY_WORD_WEIGHT = 0.4;

/** Returns the distinct terms that have a Chinese reading. */
export async function prepareTerms({ rangeTerms, bookTerms }: KeyTerms): Promise<Term[]> {
  const texts = [...new Set([...rangeTerms, ...bookTerms])];
  const readings = await deriveReadings(texts.join('、'));
  return texts
    .map((text) => ({
      text,
      pinyin: readings.splice(0, getScoredCharacters(text).length),
      isInRange: rangeTerms.includes(text),
    }))
    .filter((term) => term.pinyin.length > 0);
}

/** Counts `terms`, with less for an everyday word and nothing for a part of another term (悟空 beside 孙悟空). */
export function countWeightedTerms(terms: readonly Term[]): number {
  return terms
    .filter((term) => !terms.some((other) => other !== term && other.text.includes(term.text)))
    .reduce((sum, { text }) => sum + (EVERYDAY_WORDS.has(text) ? EVERYDAY_WORD_WEIGHT : 1), 0);
}
