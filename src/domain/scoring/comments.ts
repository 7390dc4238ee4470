import { getScoreBand } from '../bands';
import type {
  BookSubScores,
  CharacterError,
  CharacterMatch,
  HandwritingEvidence,
  HandwritingSubScores,
  ReadingEvidence,
  ReadingSubScores,
  RetellingEvidence,
} from '../entities';
import { getScoredCharacters, tokenizeText } from '../text';
import { computeHandwritingScore } from './formulas';

// A comment is addressed to the child and is Chinese in every UI language. It states only what was measured,
// in this order: one thing done well, one to practise, and what improved since the previous attempt.

type AllSubScores = ReadingSubScores & HandwritingSubScores & BookSubScores;
type PartialSubScores = Partial<AllSubScores>;

const MAX_QUOTED_ITEM_COUNT = 3;
const MAX_QUOTED_PHRASE_LENGTH = 10;

/** `minGain` keeps the variation between two takes of the same work from being reported as progress. */
const IMPROVEMENTS: { key: keyof AllSubScores; minGain: number; phrase: string }[] = [
  { key: 'completeness', minGain: 1, phrase: '读得更完整了' },
  { key: 'accuracy', minGain: 1, phrase: '读对的字更多了' },
  { key: 'fluency', minGain: 1, phrase: '停顿更少了' },
  { key: 'stroke', minGain: 4, phrase: '笔画写得更到位了' },
  { key: 'structure', minGain: 4, phrase: '字的结构更匀称了' },
  { key: 'neatness', minGain: 4, phrase: '写得更整齐了' },
  { key: 'relevance', minGain: 5, phrase: '讲到的内容更多了' },
];

const HANDWRITING_TIPS = [
  { key: 'stroke', tip: '把每一笔都写到位' },
  { key: 'structure', tip: '看清每一笔在格子里的位置' },
  { key: 'neatness', tip: '写端正，和旁边的字一样大' },
] as const;

export function composeReadingComment(
  text: string,
  evidence: ReadingEvidence,
  subScores: ReadingSubScores,
  previousSubScores: PartialSubScores | null,
): string {
  return (
    describeReadingStrength(text, evidence) +
    describeReadingPractice(text, evidence) +
    describeImprovement(subScores, previousSubScores)
  );
}

export function composeHandwritingComment(input: {
  targets: string[];
  evidence: HandwritingEvidence;
  errors: CharacterError[];
  subScores: HandwritingSubScores;
  previousSubScores: PartialSubScores | null;
}): string {
  const { targets, evidence, errors, subScores, previousSubScores } = input;
  if (evidence.looksPrinted) return '照片里的字很像印刷的字。如果拍错了，请重新拍一张你自己写的吧。';
  const [best, ...others] = [...evidence.matches].sort(
    (a, b) => computeHandwritingScore(b) - computeHandwritingScore(a),
  );
  const strength = best
    ? `“${targets[best.index]}”字${others.length > 0 ? '写得最好' : '已经写出来了'}！`
    : '';
  return (
    strength +
    describeHandwritingPractice(targets, errors, others.at(-1) ?? best) +
    describeImprovement(subScores, previousSubScores)
  );
}

export function composeRetellingComment(
  { relevance, heardTerms }: RetellingEvidence,
  previousSubScores: PartialSubScores | null,
): string {
  const strength =
    heardTerms.length > 0 ? `你讲到了书里的${quoteItems(heardTerms)}！` : '谢谢你开口讲给我们听！';
  const isThorough = ['excellent', 'good'].includes(getScoreBand(relevance));
  const practice = isThorough
    ? '下次再说说你最喜欢哪一段，为什么喜欢。'
    : '再翻一翻这几章，试着按顺序多讲一些：书里有谁，发生了什么？';
  return strength + practice + describeImprovement({ relevance }, previousSubScores);
}

function describeReadingStrength(
  text: string,
  { wrongIndexes, missingIndexes, pauses }: ReadingEvidence,
): string {
  const errorCount = wrongIndexes.length + missingIndexes.length;
  if (errorCount === 0)
    return pauses.length === 0 ? '每个字都读对了，还读得很连贯，真棒！' : '每个字都读对了，真棒！';
  const correctCount = getScoredCharacters(text).length - errorCount;
  return `你${missingIndexes.length === 0 ? '从头读到了尾，' : ''}读对了 ${correctCount} 个字！`;
}

function describeReadingPractice(text: string, evidence: ReadingEvidence): string {
  const { wrongIndexes, missingIndexes, extraIndexes, pauses } = evidence;
  const characters = getScoredCharacters(text);
  const [firstMissingIndex] = missingIndexes;
  if (firstMissingIndex !== undefined && missingIndexes.length > wrongIndexes.length) {
    return missingIndexes.includes(firstMissingIndex + 1)
      ? `没有听到${quotePhrase(text, firstMissingIndex)}这里，用手指着字再读一遍吧。`
      : `没有听到“${characters[firstMissingIndex]}”字，用手指着字再读一遍吧。`;
  }
  if (wrongIndexes.length > 0) {
    return `看着拼音，把${quoteItems(wrongIndexes.map((index) => characters[index] ?? ''))}再读几遍吧。`;
  }
  const [firstPause] = pauses;
  if (firstPause) return `在${quotePhrase(text, firstPause.index)}前面停得有点久，多读几遍就更顺了。`;
  const [firstExtraIndex] = extraIndexes;
  if (firstExtraIndex !== undefined)
    return `${quotePhrase(text, firstExtraIndex)}前面多读了字，下次看仔细一点。`;
  return '下次试着读给家人听一听吧。';
}

function describeHandwritingPractice(
  targets: string[],
  errors: CharacterError[],
  weakestMatch: CharacterMatch | undefined,
): string {
  if (errors.length > 0 || !weakestMatch) {
    return `照片里没有认出${quoteItems(errors.map((error) => error.char))}，看看是漏写了，还是没拍清楚。`;
  }
  const { tip } = HANDWRITING_TIPS.reduce((a, b) => (weakestMatch[b.key] < weakestMatch[a.key] ? b : a));
  return `“${targets[weakestMatch.index]}”字可以对着范字再练一练，${tip}。`;
}

/** Names the sub-score with the largest gain, or returns "" when none gained. */
function describeImprovement(current: PartialSubScores, previous: PartialSubScores | null): string {
  const [largest] = IMPROVEMENTS.flatMap(({ key, minGain, phrase }) => {
    const [currentScore, previousScore] = [current[key], previous?.[key]];
    if (currentScore === undefined || previousScore === undefined) return [];
    const gain = currentScore - previousScore;
    return gain >= minGain ? [{ gain, phrase }] : [];
  }).sort((a, b) => b.gain - a.gain);
  return largest ? `和上一次比，${largest.phrase}！` : '';
}

function quoteItems(items: string[]): string {
  return [...new Set(items)]
    .slice(0, MAX_QUOTED_ITEM_COUNT)
    .map((item) => `“${item}”`)
    .join('');
}

/** Quotes `text` from the scored character at `startIndex` to the next punctuation mark. */
function quotePhrase(text: string, startIndex: number): string {
  const tokens = tokenizeText(text);
  const startOffset = tokens.findIndex((token) => token.index === startIndex);
  const phraseTokens = tokens
    .slice(startOffset, startOffset + MAX_QUOTED_PHRASE_LENGTH)
    .filter((token, offset) => token.index === startIndex + offset);
  return `“${phraseTokens.map((token) => token.char).join('')}”`;
}
