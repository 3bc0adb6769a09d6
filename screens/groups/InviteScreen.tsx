import { format } from 'date-fns/format';
import { useWindowDimensions, View } from 'react-native';
import type { Group } from '@/api/generated';
import { GroupUnavailable } from '@/components/group/GroupUnavailable';
import { InviteCard } from '@/components/invite/InviteCard';
import { InviteWarning } from '@/components/invite/InviteWarning';
import { RenewingInvite } from '@/components/invite/RenewingInvite';
import { Button } from '@/components/ui/Button';
import { requestConfirmation } from '@/components/ui/ConfirmDialog';
import { Icon } from '@/components/ui/Icon';
import { runUserAction } from '@/components/ui/runUserAction';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toast';
import type { ScreenProps } from '@/constants/routes';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useServerNow } from '@/hooks/useServerNow';
import { useServices } from '@/hooks/useServices';
import { useUserAction } from '@/hooks/useUserAction';
import { useGroup } from '@/store/groupsStore';
import { buildInviteLink } from '@/utils/codes';
import { isLater } from '@/utils/time';

const STACKED_ROW_MIN_FONT_SCALE = 1.3;

// The message has no group name: one that contained a link would be parsed as the invite.
function buildInviteMessage(apiUrl: string, inviteCode: string): string {
  const link = buildInviteLink(apiUrl, inviteCode);
  return `Join my group on Porchlight, so we know we’re all OK. The code is ${inviteCode}.\n${link}`;
}

function CodeValidityRow({ group }: { group: Group }) {
  const { groups } = useServices();
  const { runAction, isRunning } = useUserAction();
  const { fontScale } = useWindowDimensions();

  async function replaceCode() {
    const isConfirmed = await requestConfirmation({
      icon: 'refresh',
      title: 'Replace the code?',
      message: 'The current code, link and picture stop working. Everyone who has joined stays.',
      confirmLabel: 'Replace',
    });
    if (!isConfirmed) return;
    await runAction(async () => {
      await groups.replaceInviteCode(group.id);
      showToast('Code replaced', 'success');
    });
  }

  return (
    <View
      className={
        fontScale >= STACKED_ROW_MIN_FONT_SCALE
          ? 'items-center'
          : '-mt-2 flex-row flex-wrap items-center justify-between gap-x-3 px-1'
      }
    >
      <Text variant="detail" color="muted">
        Works until {format(group.inviteCodeExpiresAt, 'EEE d MMM')}
      </Text>
      <Button
        label="Replace code"
        variant="plain"
        size="inline"
        isLoading={isRunning}
        onPress={replaceCode}
      />
    </View>
  );
}

export function InviteScreen({ navigation, route }: ScreenProps<'Invite'>) {
  const { groupId, isNewGroup = false } = route.params;
  const { adapters, apiUrl } = useServices();
  const group = useGroup(groupId);
  const nowMs = useServerNow();
  const isCompact = useIsCompact();

  if (!group) return <GroupUnavailable />;

  const isCodeValid = isLater(group.inviteCodeExpiresAt, nowMs);
  const shareInvite = () => adapters.share.shareText(buildInviteMessage(apiUrl, group.inviteCode));

  return (
    <Screen
      variant={isNewGroup ? 'bare' : 'stack'}
      footer={
        (isCodeValid || isNewGroup) && (
          <>
            {isCodeValid && (
              <Button
                label="Share invite"
                icon="share-outline"
                onPress={() => runUserAction(shareInvite)}
              />
            )}
            {isNewGroup && (
              <Button
                label="Go to group"
                variant="outline"
                onPress={() => navigation.replace('Group', { groupId })}
              />
            )}
          </>
        )
      }
    >
      <View className="-mb-1 gap-2">
        {isNewGroup && !isCompact && (
          <View className="mb-1 mt-2 h-14 w-14 items-center justify-center self-center rounded-full bg-success-tint">
            <Icon name="checkmark" size={30} color="success" />
          </View>
        )}
        <Text role="heading" variant="title" className="text-center">
          {isNewGroup ? `${group.name} is ready` : `Invite to ${group.name}`}
        </Text>
      </View>
      {isCodeValid ? (
        <>
          <InviteWarning />
          <InviteCard inviteCode={group.inviteCode} />
          <CodeValidityRow group={group} />
        </>
      ) : (
        <RenewingInvite groupId={groupId} />
      )}
    </Screen>
  );
}
