import { View } from 'react-native';
import { Avatar, type AvatarPerson } from './Avatar';
import { Text } from './Text';

const AVATAR_SIZE = 30;
const RING_CLASS_NAME = '-ml-2 rounded-full border-2 border-surface';

type AvatarStackProps = { people: readonly AvatarPerson[]; maxCount?: number };

/** Overlapping avatars on a surface. Above `maxCount`, the last circle counts the rest. */
export function AvatarStack({ people, maxCount = 4 }: AvatarStackProps) {
  const visiblePeople = people.length > maxCount ? people.slice(0, maxCount - 1) : people;
  const hiddenCount = people.length - visiblePeople.length;

  return (
    <View aria-hidden className="flex-row pl-2">
      {visiblePeople.map((person) => (
        <View key={person.userId} className={RING_CLASS_NAME}>
          <Avatar person={person} size={AVATAR_SIZE} />
        </View>
      ))}
      {hiddenCount > 0 && (
        <View
          className={`${RING_CLASS_NAME} min-w-[34px] items-center justify-center bg-neutral-tint px-1`}
        >
          <Text variant="label" color="muted" allowFontScaling={false}>
            +{hiddenCount}
          </Text>
        </View>
      )}
    </View>
  );
}
