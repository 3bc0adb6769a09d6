import { useNavigation } from '@react-navigation/native';
import { useWindowDimensions, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { UserAvatar } from '@/components/ui/UserAvatar';
import { useSessionStore } from '@/store/sessionStore';

const MAX_DIAMETER = 220;
// The height of the header, text, buttons and tab bar, which must all fit before the illustration.
const RESERVED_HEIGHT = 470;
const MIN_DIAMETER = 96;
const INVITEE_POSITIONS = [
  { left: '3%', top: '15%' },
  { left: '79%', top: '20%' },
  { left: '58%', top: '80%' },
] as const;

function InviteesIllustration() {
  const user = useSessionStore((state) => state.user);
  const { height, fontScale } = useWindowDimensions();
  const availableHeight = height - RESERVED_HEIGHT * fontScale;
  const diameter = Math.min(MAX_DIAMETER, Math.max(MIN_DIAMETER, availableHeight));

  return (
    <View className="items-center justify-center" style={{ width: diameter, height: diameter }}>
      <View className="absolute inset-0 rounded-full bg-primary opacity-[0.08]" />
      <View className="absolute h-2/3 w-2/3 rounded-full bg-primary opacity-[0.12]" />
      {user && <UserAvatar user={user} size={diameter / 3} />}
      {INVITEE_POSITIONS.map((position) => (
        <View
          key={position.left}
          className="absolute h-1/5 w-1/5 items-center justify-center rounded-full border border-dashed border-outline bg-surface"
          style={position}
        >
          <Icon name="person" size={diameter / 12} color="accent" />
        </View>
      ))}
    </View>
  );
}

export function NoGroupsState() {
  const navigation = useNavigation();
  return (
    <EmptyState
      illustration={<InviteesIllustration />}
      title="Create or join a group"
      message="Family, flatmates or friends. Everyone has the same tools, and nobody is tracked."
    >
      <Button label="Create" icon="add" onPress={() => navigation.navigate('CreateGroup')} />
      <Button
        label="Join"
        icon="enter-outline"
        variant="tinted"
        onPress={() => navigation.navigate('JoinGroup')}
      />
    </EmptyState>
  );
}
