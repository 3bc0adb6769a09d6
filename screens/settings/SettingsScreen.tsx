import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { AccountRows } from '@/components/settings/AccountRows';
import { SafetyRows } from '@/components/settings/SafetyRows';
import { FontScaleLimitContext } from '@/components/ui/FontScaleLimitContext';
import { formatEmail } from '@/components/ui/formatEmail';
import { UserAvatar } from '@/components/ui/UserAvatar';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useSessionStore } from '@/store/sessionStore';
import { PINNED_FONT_SCALE_LIMIT } from '@/styles/theme';

export function SettingsScreen() {
  const navigation = useNavigation();
  const user = useSessionStore((state) => state.user);
  if (!user) return null;

  return (
    <Screen variant="tab" title="Settings">
      <FontScaleLimitContext value={PINNED_FONT_SCALE_LIMIT}>
        <ListCard>
          <ListRow
            leading={
              <View className="py-1.5">
                <UserAvatar user={user} size={52} />
              </View>
            }
            title={user.displayName ?? ''}
            subtitle={formatEmail(user.email)}
            aria-label={`Profile: ${user.displayName}, ${user.email}`}
            onPress={() => navigation.navigate('Profile')}
          />
        </ListCard>
      </FontScaleLimitContext>
      <SectionLabel>Safety</SectionLabel>
      <SafetyRows />
      <SectionLabel>Account</SectionLabel>
      <AccountRows />
      <SectionLabel>About</SectionLabel>
      <ListCard>
        <ListRow
          icon="shield-checkmark"
          tone="accent"
          title="How sharing works"
          onPress={() => navigation.navigate('HowSharingWorks')}
        />
      </ListCard>
    </Screen>
  );
}
