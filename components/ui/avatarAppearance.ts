import { avatarColors } from '@/styles/theme';

// Hermes has no Intl.Segmenter. This matches a flag, or one code point with its combining marks,
// skin tone and tag characters, followed by any parts joined to it with U+200D.
const FIRST_GRAPHEME_PATTERN =
  /^(?:[\u{1F1E6}-\u{1F1FF}]{2}|.(?:\p{M}|[\u{1F3FB}-\u{1F3FF}]|[\u{E0020}-\u{E007F}]|\u200D.)*)/u;

/** Returns the first letter of `displayName` in upper case, or its whole first emoji. */
export function getInitial(displayName: string): string {
  return FIRST_GRAPHEME_PATTERN.exec(displayName.trim())?.[0].toUpperCase() ?? '';
}

/** Returns the same colour for `userId` on every phone. */
export function getAvatarColor(userId: string): string {
  const checksum = [...userId].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return avatarColors[checksum % avatarColors.length] ?? avatarColors[0];
}
