import { z } from 'zod';

export const VERIFICATION_CODE_LENGTH = 6;
export const INVITE_CODE_LENGTH = 6;
export const PIN_MIN_LENGTH = 4;
export const PIN_MAX_LENGTH = 6;

const DECIMAL_DIGIT = /\p{Nd}/u;
const SEPARATORS = /[\s\p{Dash}\p{Cf}\p{Cc}]/gu;
const INVITE_LINK = /\/join\/([A-Za-z0-9]{6})(?![A-Za-z0-9])/i;
// An invite code has no 0, O, 1, I or L, which keeps most words from matching these two.
const LABELLED_INVITE_CODE = /\bcode(?: is)?\W+([2-9A-HJKMNP-Z]{6})\b/i;
const UPPER_CASE_INVITE_CODE = /\b([2-9A-HJKMNP-Z]{3}[ -]?[2-9A-HJKMNP-Z]{3})\b/;
const EMBEDDED_VERIFICATION_CODE = /\b\d{3}[\s-]?\d{3}\b/;

// Unicode encodes every set of decimal digits as a contiguous run from 0 to 9.
function convertToAsciiDigit(digit: string): string {
  const codePoint = digit.codePointAt(0) ?? 0;
  let runStart = codePoint;
  while (DECIMAL_DIGIT.test(String.fromCodePoint(runStart - 1))) runStart -= 1;
  return String((codePoint - runStart) % 10);
}

/** Removes spaces and hyphens, and converts to upper case and ASCII digits. */
export function normalizeCode(text: string): string {
  return text
    .normalize('NFKC')
    .replace(SEPARATORS, '')
    .replace(/\p{Nd}/gu, convertToAsciiDigit)
    .toUpperCase();
}

/** Returns the code in an invite link, or null if `text` holds no such link. */
export function parseInviteLink(text: string): string | null {
  return INVITE_LINK.exec(text)?.[1]?.toUpperCase() ?? null;
}

/** Accepts a code, an invite link or a whole invite message. Returns null for anything else. */
export function parseInviteCode(text: string): string | null {
  const embeddedCode =
    parseInviteLink(text) ??
    LABELLED_INVITE_CODE.exec(text)?.[1] ??
    UPPER_CASE_INVITE_CODE.exec(text)?.[1];
  const code = normalizeCode(embeddedCode ?? text);
  return code.length === INVITE_CODE_LENGTH && /^[A-Z0-9]+$/.test(code) ? code : null;
}

/**
 * Returns the digits entered so far, or the code in a pasted message. Returns null for other text,
 * whose digits may belong to a date or a duration.
 */
export function extractVerificationDigits(text: string): string | null {
  const digits = normalizeCode(EMBEDDED_VERIFICATION_CODE.exec(text)?.[0] ?? text);
  return /^\d*$/.test(digits) ? digits.slice(0, VERIFICATION_CODE_LENGTH) : null;
}

export function buildInviteLink(apiUrl: string, inviteCode: string): string {
  return `${apiUrl}/join/${inviteCode}`;
}

function createDigitsSchema(minLength: number, maxLength: number, message: string) {
  return z
    .string()
    .overwrite(normalizeCode)
    .regex(new RegExp(`^[0-9]{${minLength},${maxLength}}$`), message);
}

export const VERIFICATION_CODE_HINT = `Enter the ${VERIFICATION_CODE_LENGTH} digits from the email.`;

export const verificationCodeSchema = createDigitsSchema(
  VERIFICATION_CODE_LENGTH,
  VERIFICATION_CODE_LENGTH,
  VERIFICATION_CODE_HINT,
);

export const pinSchema = createDigitsSchema(
  PIN_MIN_LENGTH,
  PIN_MAX_LENGTH,
  `Use ${PIN_MIN_LENGTH} to ${PIN_MAX_LENGTH} digits.`,
);

export const inviteCodeSchema = z
  .string()
  .overwrite((text) => parseInviteCode(text) ?? '')
  .min(1, `Enter the ${INVITE_CODE_LENGTH}-character code, or paste the invite link.`);
