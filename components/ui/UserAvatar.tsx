import type { User } from '@/api/generated';
import { Avatar } from './Avatar';

export function UserAvatar({
  user: { id, displayName, photoId },
  size,
}: {
  user: User;
  size: number;
}) {
  return <Avatar person={{ userId: id, displayName: displayName ?? '', photoId }} size={size} />;
}
