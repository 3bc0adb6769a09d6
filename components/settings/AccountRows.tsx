import { useNavigation } from '@react-navigation/native';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { usePhones } from '@/hooks/usePhones';
import { useServices } from '@/hooks/useServices';
import { useUserAction } from '@/hooks/useUserAction';
import { useSignOut } from './useSignOut';

export function AccountRows() {
  const navigation = useNavigation();
  const { account } = useServices();
  const { sessions } = usePhones();
  const signOut = useSignOut();
  const exportAction = useUserAction();
  const signOutAction = useUserAction();

  return (
    <ListCard>
      <ListRow
        icon="exit"
        tone="accent"
        title="Leave a group"
        onPress={() => navigation.navigate('LeaveGroup')}
      />
      <ListRow
        icon="phone-portrait"
        tone="neutral"
        title="Signed-in phones"
        value={sessions?.length.toString()}
        onPress={() => navigation.navigate('Phones')}
      />
      <ListRow
        icon="download"
        tone="neutral"
        title="Download my data"
        value={exportAction.isRunning ? 'Preparing…' : undefined}
        onPress={() => exportAction.runAction(account.shareExport)}
      />
      <ListRow
        icon="power"
        tone="neutral"
        title="Sign out"
        onPress={() => signOutAction.runAction(signOut)}
      />
      <ListRow
        icon="trash"
        title="Delete account"
        isDestructive
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </ListCard>
  );
}
