import { avatarColors } from '@/styles/theme';

/** Returns the same colour for `userId` on every phone. */
export function getAvatarColor(userId: string): string {
  const checksum = [...userId].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return avatarColors[checksum % avatarColors.length] ?? avatarColors[0];
}
