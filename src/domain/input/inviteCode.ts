import { LIMITS } from '../limits';
import { normalizeTypedText } from './normalize';
import { acceptInput, rejectInput, type ParseResult } from './parseResult';

/** Uppercase letters and digits without O, 0, I and 1. */
export const INVITE_CODE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';

const CODE = `([${INVITE_CODE_ALPHABET}]{${LIMITS.inviteCodeLength}})(?![A-Z0-9])`;
const LINKED_CODE = new RegExp(`(?:JOIN|INVITE)/${CODE}`);
const BARE_CODE = new RegExp(`^${CODE}$`);

/** Returns the invite code in a typed code, a link or a whole pasted message. */
export function findInviteCode(text: string): string | null {
  const normalized = normalizeTypedText(text).toUpperCase();
  return (LINKED_CODE.exec(normalized) ?? BARE_CODE.exec(normalized.replace(/\s/g, '')))?.[1] ?? null;
}

export function parseInviteCode(text: string): ParseResult<string> {
  const code = findInviteCode(text);
  return code === null ? rejectInput('invite-code-format') : acceptInput(code);
}
