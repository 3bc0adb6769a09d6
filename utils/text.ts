import { z } from 'zod';

const DISPLAY_NAME_MAX_LENGTH = 40;
const GROUP_NAME_MAX_LENGTH = 50;
const PLACE_LABEL_MAX_LENGTH = 40;
const EMAIL_MAX_LENGTH = 254;

const REMOVED_CHARACTERS = /[\p{Cc}\u202A-\u202E\u2066-\u2069]/gu;
const VISIBLE_CHARACTER = /[^\s\p{Cf}\p{M}\p{Default_Ignorable_Code_Point}\u2800]/u;
const EMAIL_ATOM = String.raw`[^\s@.,;:"<>()[\]\\]+`;
const EMAIL_PATTERN = new RegExp(
  `^${EMAIL_ATOM}(\\.${EMAIL_ATOM})*@${EMAIL_ATOM}(\\.${EMAIL_ATOM})+$`,
);

/** Applies the server's normalization: no control or bidirectional overrides, NFC, trimmed. */
function normalizeText(text: string): string {
  return text.replace(REMOVED_CHARACTERS, '').normalize('NFC').trim();
}

function countCodePoints(text: string): number {
  return Array.from(text).length;
}

function createTextSchema(maxLength: number) {
  return z
    .string()
    .overwrite(normalizeText)
    .refine((text) => countCodePoints(text) <= maxLength, `Use ${maxLength} characters or fewer.`);
}

function hasVisibleCharacter(text: string): boolean {
  return VISIBLE_CHARACTER.test(text);
}

export const displayNameSchema = createTextSchema(DISPLAY_NAME_MAX_LENGTH).refine(
  hasVisibleCharacter,
  'Enter your name.',
);

export const groupNameSchema = createTextSchema(GROUP_NAME_MAX_LENGTH).refine(
  hasVisibleCharacter,
  'Enter a name for the group.',
);

/** A blank or invisible label becomes the empty string. */
export const placeLabelSchema = createTextSchema(PLACE_LABEL_MAX_LENGTH).overwrite((text) =>
  hasVisibleCharacter(text) ? text : '',
);

export const emailSchema = z
  .string()
  .overwrite((text) => normalizeText(text.replace(/\p{Cf}/gu, '')).toLowerCase())
  .min(1, 'Enter your email address.')
  .max(EMAIL_MAX_LENGTH, 'That email address is too long.')
  .regex(EMAIL_PATTERN, 'Enter an address like name@example.com.');
