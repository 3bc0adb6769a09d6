import { Button } from '@/components/ui/Button';
import { requestConfirmation } from '@/components/ui/ConfirmDialog';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { showToast } from '@/components/ui/Toast';
import { useOwnPinGroupNames } from '@/hooks/useOwnPinGroupNames';
import { useServices } from '@/hooks/useServices';
import { useUserAction } from '@/hooks/useUserAction';
import { assertNoActiveSos } from '@/services/sos/sosGuard';
import { useGroupsStore } from '@/store/groupsStore';
import { formatCount, formatNameList } from '@/utils/names';

/** Says on which groups' maps the user's pin is, and removes it from all of them. */
export function OwnPinCard() {
  const services = useServices();
  const hasGroupData = useGroupsStore((state) => state.loadStatus === 'loaded');
  const groupNames = useOwnPinGroupNames();
  const { runAction, isRunning } = useUserAction();

  async function removePin() {
    assertNoActiveSos();
    const isConfirmed = await requestConfirmation({
      icon: 'location',
      title: 'Remove your pin?',
      message:
        'This erases your pin and every location you’ve shared, in all your groups. Your check-in times stay, and nobody is notified.',
      confirmLabel: 'Remove my pin',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await services.groups.removeMyLocations();
    showToast('Your pin was removed', 'success');
  }

  if (!hasGroupData) return null;
  return (
    <ListCard>
      {groupNames.length === 0 ? (
        <ListRow
          icon="eye-off"
          tone="neutral"
          title="Your pin isn’t on any map"
          subtitle="Nobody can see where you are"
        />
      ) : (
        <ListRow
          icon="location"
          tone="sharing"
          title={`Your pin is on ${formatCount(groupNames.length, 'map')}`}
          subtitle={formatNameList(groupNames)}
          trailing={
            <Button
              label="Remove"
              variant="plain"
              size="inline"
              isLoading={isRunning}
              onPress={() => runAction(removePin)}
            />
          }
        />
      )}
    </ListCard>
  );
}
