import { LIMITS } from '../limits';
import { normalizeTypedText } from './normalize';
import { acceptInput, rejectInput, type ParseResult } from './parseResult';

const SEPARATORS = /[\s\p{Pd}−().·]/gu;
/** A label copied with the number, such as "tel:" or "手机号". */
const LABEL_PREFIX = /^\D*[:\p{Script=Han}]/u;

/** A note such as "微信同号", or the punctuation that dictation appends. */
const NOTE_SUFFIX = /[\p{Script=Han}。,]+$/u;
const COUNTRY_PREFIX = /^(?:\+86|0086|86(?=\d{11}$))/;

/** Parses a mainland mobile number into its 11 digits. */
export function parsePhone(text: string): ParseResult<string> {
  const digits = normalizeTypedText(text)
    .replace(LABEL_PREFIX, '')
    .replace(SEPARATORS, '')
    .replace(NOTE_SUFFIX, '')
    .replace(COUNTRY_PREFIX, '');
  if (!/^\d{11}$/.test(digits)) return rejectInput('phone-length');
  if (!digits.startsWith('1')) return rejectInput('phone-prefix');
  return acceptInput(digits);
}

/** Extracts the sign-in code from typed digits or from a whole pasted SMS. */
export function parseSmsCode(text: string): ParseResult<string> {
  const normalized = normalizeTypedText(text);
  const digitRuns = [normalized, normalized.replace(SEPARATORS, '')].flatMap(
    (form) => form.match(/\d+/g) ?? [],
  );
  const code = digitRuns.find((run) => run.length === LIMITS.smsCodeLength);
  return code ? acceptInput(code) : rejectInput('sms-code-format');
}

/** "138 **** 8000". */
export function maskPhone(phone: string): string {
  return `${phone.slice(0, 3)} **** ${phone.slice(-4)}`;
}
