import { z } from 'zod';

export const VERIFICATION_CODE_LENGTH = 6;
export const INVITE_CODE_LENGTH = 6;
export const PIN_MIN_LENGTH = 4;
export const PIN_MAX_LENGTH = 6;

const DECIMAL_DIGIT = /\p{Nd}/u;
const SEPARATORS = /[\s\p{Dash}\p{Cf}\p{Cc}]/gu;
const INVITE_LINK = /\/join\/([A-Za-z0-9]{6})(?![A-Za-z0-9])/i;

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
  const code = parseInviteLink(text) ?? normalizeCode(text);
  return code.length === INVITE_CODE_LENGTH && /^[A-Z0-9]+$/.test(code) ? code : null;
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

export const verificationCodeSchema = createDigitsSchema(
  VERIFICATION_CODE_LENGTH,
  VERIFICATION_CODE_LENGTH,
  `Enter the ${VERIFICATION_CODE_LENGTH} digits from the e-mail.`,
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
