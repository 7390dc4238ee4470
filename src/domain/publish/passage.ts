import type { Classic } from '../entities';
import { extractTargetCharacters, parseTargetCharacters, parseTaskText } from '../input/freeText';
import type { ParseResult } from '../input/parseResult';
import { LIMITS } from '../limits';
import { tokenizeText } from '../text';
import { EMPTY_PASSAGE, type Passage, type PassageSource, type PassageType } from './draft';

export function toPassageSource(classic: Classic): PassageSource {
  const { id, title, author, dynasty, text, pinyin } = classic;
  return { libraryItemId: id, title, author: author || null, dynasty, text, pinyin };
}

/** Returns the distinct characters of `text`, up to the limit of a handwriting task. */
export function toTargetCharacters(text: string): string {
  return extractTargetCharacters(text).slice(0, LIMITS.targetCharacterCount.max).join('');
}

export function createPassage(type: PassageType, source: PassageSource): Passage {
  return {
    ...EMPTY_PASSAGE,
    source,
    text: type === 'read_aloud' ? source.text : toTargetCharacters(source.text),
  };
}

export function parsePassageText(type: PassageType, text: string): ParseResult<string> {
  return type === 'read_aloud' ? parseTaskText(text) : parseTargetCharacters(text);
}

/** Splits `text` into the units that are matched against a source: clauses to read, characters to write. */
export function splitUnits(type: PassageType, text: string): string[] {
  if (type === 'handwriting') return extractTargetCharacters(text);
  const clauses = tokenizeText(text).map((token) => (token.index === null ? ' ' : token.char));
  return clauses.join('').split(' ').filter(Boolean);
}

/** Returns `passage.source`, or null once the teacher has replaced more than half of the text. */
export function getCurrentSource(type: PassageType, { source, text }: Passage): PassageSource | null {
  const units = splitUnits(type, text);
  const sourceUnitCount = units.filter((unit) => source?.text.includes(unit)).length;
  return sourceUnitCount > 0 && 2 * sourceUnitCount >= units.length ? source : null;
}
