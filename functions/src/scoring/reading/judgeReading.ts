import type { ReadingEvidence, UnscorableReason } from '../../../../src/domain/entities';
import { getScoredCharacters } from '../../../../src/domain/text';
import type { ReadingRequest } from '../../ports/Scorer';
import type { Recording } from '../audio/loadRecording';
import { getDurationMs } from '../audio/samples';
import { computeMatchCost, listExpectedSyllables } from '../speech/expectedSyllables';
import type { Observation } from '../speech/observation';
import type { SyllableInventory } from '../speech/syllableInventory';
import { alignSyllables } from './alignSyllables';
import { findPauses } from './findPauses';

const MAX_CORRECT_COST = 6.5;

export function judgeReading(
  { text, pinyin }: Pick<ReadingRequest, 'text' | 'pinyin'>,
  recording: Recording,
  observations: Observation[],
  inventory: SyllableInventory,
): ReadingEvidence | UnscorableReason {
  const expected = listExpectedSyllables(text, pinyin, inventory);
  const alignment = alignSyllables(expected, observations);
  const matches = expected.flatMap((syllable, index) => {
    const observation = observations[alignment[index] ?? -1];
    return observation
      ? [
          {
            index: syllable.characterIndex,
            timeMs: observation.timeMs,
            cost: computeMatchCost(syllable, observation),
          },
        ]
      : [];
  });
  if (matches.filter((match) => match.cost < 3).length < Math.min(5, expected.length / 2))
    return 'text-mismatch';
  const indexes = [...getScoredCharacters(text).keys()];
  return {
    type: 'read_aloud',
    durationMs: getDurationMs(recording.samples),
    startOffsetsMs: indexes.map(
      (index) => (matches.find((match) => match.index >= index) ?? matches.at(-1))?.timeMs ?? 0,
    ),
    wrongIndexes: matches.filter((match) => match.cost > MAX_CORRECT_COST).map((match) => match.index),
    missingIndexes: indexes.filter(
      (index) => pinyin[index] && !matches.some((match) => match.index === index),
    ),
    extraIndexes: [],
    pauses: findPauses(recording.speechIntervals, matches),
  };
}
