import { getScoreBand } from './bands';
import type { CharacterMatch, PhotoGeometry, Report, Student } from './entities';
import { computeHandwritingScore } from './scoring/formulas';
import { computeAverage } from './statistics/aggregates';

export interface TargetCharacter {
  index: number;
  char: string;
  pinyin: string;
}

/** A match, with all that is needed to cut it out of its photo. */
export interface WrittenCharacter extends CharacterMatch {
  score: number;
  photo: PhotoGeometry;
  mediaKey: string | null;
}

export interface CharacterResult extends TargetCharacter {
  /** Null when the character is illegible. */
  written: WrittenCharacter | null;
}

export type CharacterGroupName = 'best' | 'practice' | 'others' | 'illegible';

export interface HandwritingEntry {
  student: Pick<Student, 'id' | 'name'>;
  report: Report;
  mediaKeys: readonly string[];
}

export interface ClassSample extends HandwritingEntry {
  written: WrittenCharacter | null;
}

export interface ClassCharacter extends TargetCharacter {
  /** An illegible character counts 0, as it does in a student's score. */
  averageScore: number;
  illegibleCount: number;
  /** One per student, best first. */
  samples: ClassSample[];
}

const MAX_HIGHLIGHT_COUNT = 3;
const MAX_HARDEST_COUNT = 5;

function getScore({ written }: Pick<CharacterResult, 'written'>): number {
  return written?.score ?? 0;
}

export function listTargetCharacters(targetChars: string, pinyin: readonly string[]): TargetCharacter[] {
  return [...targetChars].map((char, index) => ({ index, char, pinyin: pinyin[index] ?? '' }));
}

/** Returns one result per target, or none when no model scored the report. */
export function listCharacterResults(
  { text, pinyin, evidence }: Pick<Report, 'text' | 'pinyin' | 'evidence'>,
  mediaKeys: readonly string[],
): CharacterResult[] {
  if (evidence?.type !== 'handwriting') return [];
  return listTargetCharacters(text, pinyin).map((target) => {
    const match = evidence.matches.find(({ index }) => index === target.index);
    const photo = match && evidence.photos[match.photoIndex];
    if (!match || !photo) return { ...target, written: null };
    const mediaKey = mediaKeys[match.photoIndex] ?? null;
    return { ...target, written: { ...match, score: computeHandwritingScore(match), photo, mediaKey } };
  });
}

/** Puts each result in one group. An excellent character needs no practice, even when it is the weakest. */
export function groupCharacterResults(
  results: readonly CharacterResult[],
): Record<CharacterGroupName, CharacterResult[]> {
  const legible = results.filter((result) => result.written);
  const ranked = [...legible].sort((a, b) => getScore(b) - getScore(a));
  const best = ranked.slice(0, Math.min(MAX_HIGHLIGHT_COUNT, Math.ceil(ranked.length / 2)));
  const practice = ranked
    .slice(best.length)
    .filter((result) => getScoreBand(getScore(result)) !== 'excellent')
    .slice(-MAX_HIGHLIGHT_COUNT)
    .reverse();
  return {
    best,
    practice,
    others: legible.filter((result) => !best.includes(result) && !practice.includes(result)),
    illegible: results.filter((result) => !result.written),
  };
}

/** Returns the targets, hardest first. Pages that look printed, and work that no model scored, are left out. */
export function summarizeClassCharacters(
  targets: readonly TargetCharacter[],
  entries: readonly HandwritingEntry[],
): ClassCharacter[] {
  const measuredEntries = entries
    .filter(({ report: { evidence } }) => evidence?.type === 'handwriting' && !evidence.looksPrinted)
    .map((entry) => ({ entry, results: listCharacterResults(entry.report, entry.mediaKeys) }));
  return targets
    .flatMap((target) => {
      const samples = measuredEntries
        .map(({ entry, results }) => ({ ...entry, written: results[target.index]?.written ?? null }))
        .sort((a, b) => getScore(b) - getScore(a));
      const average = computeAverage(samples.map(getScore));
      if (average === null) return [];
      const illegibleCount = samples.filter((sample) => !sample.written).length;
      return [{ ...target, averageScore: Math.round(average), illegibleCount, samples }];
    })
    .sort((a, b) => a.averageScore - b.averageScore);
}

/** Returns the characters worth a follow-up task. `characters` is sorted hardest first. */
export function selectHardestCharacters(characters: readonly ClassCharacter[]): ClassCharacter[] {
  return characters
    .filter(({ averageScore }) => getScoreBand(averageScore) !== 'excellent')
    .slice(0, MAX_HARDEST_COUNT);
}
