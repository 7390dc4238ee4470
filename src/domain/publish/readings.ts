import { countCodePoints, getScoredCharacters } from '../text';
import type { Passage, PassageSource, PassageType } from './draft';
import { getCurrentSource, splitUnits } from './passage';

/** One entry per scored character; null where the reading is not known. */
export type PartialReadings = (string | null)[];

/** 一 and 不 change tone in context. A character copied on its own takes its citation tone. */
const CITATION_READINGS: Record<string, string> = { 一: 'yī', 不: 'bù' };

/** Looks up each unit in `reference`, after the previous match first so that repeats keep their own readings. */
function copyReadings(
  units: string[],
  reference: Pick<PassageSource, 'text' | 'pinyin'> | null,
): PartialReadings {
  const referenceText = getScoredCharacters(reference?.text ?? '').join('');
  let searchOffset = 0;
  return units.flatMap((unit) => {
    const nextOffset = referenceText.indexOf(unit, searchOffset);
    const offset = nextOffset >= 0 ? nextOffset : referenceText.indexOf(unit);
    if (offset < 0) return [...unit].map(() => null);
    searchOffset = offset + unit.length;
    const firstIndex = countCodePoints(referenceText.slice(0, offset));
    return [...unit].map((_, index) => reference?.pinyin?.[firstIndex + index] ?? null);
  });
}

/**
 * Returns the readings of `parsedText` that come from the teacher's corrections or from the source. They
 * survive trimming and edits to other clauses.
 */
export function getKnownReadings(type: PassageType, passage: Passage, parsedText: string): PartialReadings {
  const units = splitUnits(type, parsedText);
  const correctedReadings = copyReadings(units, passage.correction);
  // A whole clause carries its own context. A single target matches an unrelated source by coincidence.
  const source = type === 'read_aloud' ? passage.source : getCurrentSource(type, passage);
  const sourceReadings = copyReadings(units, source);
  return getScoredCharacters(parsedText).map((char, index) => {
    const citationReading = type === 'handwriting' ? CITATION_READINGS[char] : null;
    return correctedReadings[index] ?? citationReading ?? sourceReadings[index] ?? null;
  });
}

export function isComplete(readings: PartialReadings): readings is string[] {
  return !readings.includes(null);
}

export function fillReadings(knownReadings: PartialReadings, derivedReadings: readonly string[]): string[] {
  return derivedReadings.map((derivedReading, index) => knownReadings[index] ?? derivedReading);
}
