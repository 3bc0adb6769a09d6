const ZERO_WIDTH_SPACE = '\u200B';

/** Lets a long address wrap before its "@", not in the middle of a word. */
export function formatEmail(email: string): string {
  return email.replace('@', `${ZERO_WIDTH_SPACE}@`);
}
