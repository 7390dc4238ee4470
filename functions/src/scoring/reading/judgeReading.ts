import type { ReadingEvidence, UnscorableReason, Verdict } from '../../../../src/domain/entities';
import { getScoredCharacters } from '../../../../src/domain/text';
import type { ReadingRequest } from '../../ports/Scorer';
import { listExpectedSyllables, type ExpectedSyllable } from '../speech/expectedSyllables';
import type { RecognizedSpeech } from '../speech/recognizeSpeech';
import { findExtraIndexes } from './findExtras';
import { findPauses } from './findPauses';
import { findUnscorableReason } from './findUnscorableReason';
import { matchSyllables, type SyllableMatch } from './matchSyllables';

type ReadingText = Pick<ReadingRequest, 'text' | 'pinyin'>;

/** The model's peak comes about this far into a syllable. */
const PEAK_POSITION = 0.6;
const MAX_PEAK_DELAY_MS = 350;

export function judgeReading(
  reading: ReadingText,
  speech: RecognizedSpeech,
): ReadingEvidence | UnscorableReason {
  const expected = listExpectedSyllables(reading.text, reading.pinyin, speech.inventory);
  const matches = matchSyllables(expected, speech.observations);
  const unscorableReason = findUnscorableReason(matches, expected.length, speech);
  if (unscorableReason) return unscorableReason;

  const verdicts = judgeCharacters(reading.text, expected, matches);
  const listIndexes = (verdict: Verdict) =>
    [...verdicts.keys()].filter((index) => verdicts[index] === verdict);
  return {
    type: 'read_aloud',
    durationMs: speech.durationMs,
    startOffsetsMs: estimateStartOffsets(matches, verdicts.length, speech.durationMs),
    wrongIndexes: listIndexes('wrong'),
    missingIndexes: listIndexes('missing'),
    extraIndexes: findExtraIndexes(matches, speech.inventory),
    pauses: findPauses(
      speech.speechIntervals,
      matches.map((match) => ({ index: match.expected.characterIndex, timeMs: match.timeMs })),
    ),
  };
}

function judgeCharacters(
  text: string,
  expected: readonly ExpectedSyllable[],
  matches: readonly SyllableMatch[],
): Verdict[] {
  const verdicts = new Map(
    expected.map(({ characterIndex }): [number, Verdict] => [characterIndex, 'missing']),
  );
  // A digit can have several syllables. One correct syllable is enough, as numbers are read in several ways.
  for (const match of matches) {
    const index = match.expected.characterIndex;
    if (verdicts.get(index) !== 'correct') verdicts.set(index, match.isCorrect ? 'correct' : 'wrong');
  }
  // A character with no syllable of its own, such as the 0 of "20", shares the verdict of the one before it.
  let verdict: Verdict = 'correct';
  return getScoredCharacters(text).map((_, index) => {
    verdict = verdicts.get(index) ?? verdict;
    return verdict;
  });
}

/** A character without a match gets the offset of the next match, or the end of the last one. */
function estimateStartOffsets(
  matches: readonly SyllableMatch[],
  characterCount: number,
  durationMs: number,
): number[] {
  const offsetsMs: number[] = [];
  let previousPeakMs = -Infinity;
  for (const { expected, timeMs } of matches) {
    const peakDelayMs = Math.min(MAX_PEAK_DELAY_MS, PEAK_POSITION * (timeMs - previousPeakMs), timeMs);
    while (offsetsMs.length <= expected.characterIndex) offsetsMs.push(Math.round(timeMs - peakDelayMs));
    previousPeakMs = timeMs;
  }
  while (offsetsMs.length < characterCount)
    offsetsMs.push(Math.min(previousPeakMs + MAX_PEAK_DELAY_MS, durationMs));
  return offsetsMs;
}
