import { isInRange, LIMITS, type Range } from '../limits';
import { normalizeTypedText } from './normalize';
import { acceptInput, rejectInput, type ParseResult } from './parseResult';

export function parseInteger(text: string, range: Range): ParseResult<number> {
  const digits = normalizeTypedText(text);
  const isValid = /^\d+(?:\.0+)?$/.test(digits) && isInRange(Number(digits), range);
  return isValid ? acceptInput(Number(digits)) : rejectInput('number-range', range);
}

/** Accepts the unit suffix, as in "85分". */
export function parseScore(text: string): ParseResult<number> {
  return parseInteger(text.replace(/分\s*$/, ''), LIMITS.score);
}
