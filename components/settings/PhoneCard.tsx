import { format } from 'date-fns/format';
import { View } from 'react-native';
import type { Session } from '@/api/generated';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { requestConfirmation } from '@/components/ui/ConfirmDialog';
import { ListRow } from '@/components/ui/ListRow';
import { useServices } from '@/hooks/useServices';
import { useUserAction } from '@/hooks/useUserAction';
import { assertNoActiveSos } from '@/services/sos/sosGuard';
import { useSessionStore } from '@/store/sessionStore';
import { formatClockTime } from '@/utils/time';
import { useSignOut } from './useSignOut';

const DATE_FORMAT = 'd MMM yyyy';

export function PhoneCard({
  session: { id, deviceName, createdAt, lastUsedAt, isMainPhone },
}: {
  session: Session;
}) {
  const { account } = useServices();
  const isThisPhone = useSessionStore((state) => state.user?.sessionId === id);
  const signOutThisPhone = useSignOut();
  const makeMainAction = useUserAction();
  const signOutAction = useUserAction();
  // The time tells two phones of one model apart on the day of an unexpected sign-in.
  const signedInAt = `${format(createdAt, DATE_FORMAT)}, ${formatClockTime(createdAt)}`;
  const usage = isThisPhone ? 'This phone' : `Last used ${format(lastUsedAt, DATE_FORMAT)}`;

  async function signOutOtherPhone() {
    assertNoActiveSos();
    const isConfirmed = await requestConfirmation({
      icon: 'power',
      title: `Sign out ${deviceName}?`,
      message: 'It stops getting alerts, and needs a new email code to sign in again.',
      confirmLabel: 'Sign out',
    });
    if (isConfirmed) await account.signOutPhone(id);
  }

  return (
    <Card className="gap-1 pt-1.5">
      <ListRow
        icon="phone-portrait"
        tone={isThisPhone ? 'accent' : 'neutral'}
        title={deviceName}
        subtitle={`${usage}\nSigned in ${signedInAt}`}
      />
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        {isMainPhone ? (
          <Chip label="Main phone" icon="star" tone="success" />
        ) : (
          <Button
            label="Make main"
            aria-label={`Make main: ${deviceName}`}
            variant="tinted"
            size="small"
            isLoading={makeMainAction.isRunning}
            onPress={() => makeMainAction.runAction(() => account.setMainPhone(id))}
          />
        )}
        <Button
          label="Sign out"
          aria-label={`Sign out ${deviceName}`}
          variant="outline"
          size="small"
          isLoading={signOutAction.isRunning}
          onPress={() =>
            signOutAction.runAction(isThisPhone ? signOutThisPhone : signOutOtherPhone)
          }
        />
      </View>
    </Card>
  );
}
