import { LIMITS } from '../limits';
import { normalizeTypedText } from './normalize';
import { acceptInput, rejectInput, type ParseResult } from './parseResult';

/** Uppercase letters and digits without O, 0, I and 1. */
export const INVITE_CODE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';

const CODE_CHARACTER = `[${INVITE_CODE_ALPHABET}]`;
const CODE = `${CODE_CHARACTER}{${LIMITS.inviteCodeLength}}`;

/** A code in groups of equal size: "AB3 K7M", "AB-3K-7M" or "A B 3 K 7 M". */
const GROUPED_CODE = [3, 2, 1]
  .map((size) =>
    Array(LIMITS.inviteCodeLength / size)
      .fill(`${CODE_CHARACTER}{${size}}`)
      .join('[ -]'),
  )
  .join('|');

const LABEL = '(?:(?:邀请|邀請|班级)[码碼][是为]?|code(?: is|\\s*:))';
/** A message that announces a reset often quotes the old code or link too. */
const REPLACEMENT_LABEL = `(?:新的?${LABEL}|${LABEL}已?[改换][成为])`;
const LABEL_SEPARATOR = '[^\\p{L}\\p{N}]*';
const CODE_AFTER_LABEL = `${LABEL_SEPARATOR}(${CODE}|${GROUPED_CODE})(?![A-Z0-9])`;

const EXACT_CODE = new RegExp(`^${CODE}$`, 'i');
const LINKED_CODE = new RegExp(`(?:join|invite)(?:/|%2F)(${CODE})(?![A-Z0-9])`, 'gi');
const REPLACEMENT_CODE = new RegExp(REPLACEMENT_LABEL + CODE_AFTER_LABEL, 'giu');
const LABELLED_CODE = new RegExp(LABEL + CODE_AFTER_LABEL, 'giu');
const LABELLED_WORD = new RegExp(`${LABEL}${LABEL_SEPARATOR}(?=[A-Z]*\\d)[A-Z0-9]{5,}`, 'iu');
const URLS = /[a-z]+:\/\/[!-~]*/gi;
const SEPARATORS = /[\s\p{P}]/gu;

function captureAll(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].flatMap((match) => match[1] ?? []);
}

/** Returns the words outside URLs, except plain numbers and ordinary words such as "parent". */
function listCodeLikeWords(text: string): string[] {
  const words = text.replace(URLS, ' ').match(/[a-z0-9]+/gi) ?? [];
  return words.filter((word) => !/^(?:\d+|[A-Z]?[a-z]+|WeChat)$/.test(word));
}

function listDistinctCodes(candidates: string[]): string[] {
  const codes = candidates
    .map((candidate) => candidate.replace(SEPARATORS, ''))
    .filter((candidate) => EXACT_CODE.test(candidate))
    .map((code) => code.toUpperCase());
  return [...new Set(codes)];
}

/**
 * Returns the invite code in a typed code, a link or a whole pasted message.
 * Returns null when `text` holds no code, or several different codes of equal precedence.
 */
export function findInviteCode(text: string): string | null {
  const normalized = normalizeTypedText(text);
  const candidatesByPrecedence = [
    [normalized],
    captureAll(normalized, REPLACEMENT_CODE),
    captureAll(normalized, LINKED_CODE),
    captureAll(normalized, LABELLED_CODE),
    // When the labelled code is mistyped, another word, such as a WeChat id, must not replace it.
    LABELLED_WORD.test(normalized) ? [] : listCodeLikeWords(normalized),
  ];
  for (const candidates of candidatesByPrecedence) {
    const [code, ...otherCodes] = listDistinctCodes(candidates);
    if (code !== undefined) return otherCodes.length === 0 ? code : null;
  }
  return null;
}

export function parseInviteCode(text: string): ParseResult<string> {
  const code = findInviteCode(text);
  return code === null ? rejectInput('invite-code-format') : acceptInput(code);
}
