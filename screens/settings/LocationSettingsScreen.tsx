import { LockedPhoneSwitch } from '@/components/checks/LockedPhoneSwitch';
import { GroupTimeoutShareSwitch } from '@/components/group/GroupTimeoutShareSwitch';
import { Footnote } from '@/components/ui/Footnote';
import { GroupList } from '@/components/settings/GroupList';
import { PermissionCard } from '@/components/settings/PermissionCard';
import { describeLocationAccess } from '@/components/settings/permissionText';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useServices } from '@/hooks/useServices';
import { useGroupsStore } from '@/store/groupsStore';
import { isLocationGranted, usePermissionsStore } from '@/store/permissionsStore';

function LocationPermissionCard() {
  const { permissions } = useServices();
  const access = usePermissionsStore((state) => state.location);
  if (!access) return null;
  const canRequest = !isLocationGranted(access) && access.canAskAgain;

  return (
    <PermissionCard
      icon="location"
      text={describeLocationAccess(access)}
      request={
        canRequest ? { label: 'Allow location', run: permissions.requestLocation } : undefined
      }
    />
  );
}

export function LocationSettingsScreen() {
  const hasGroups = useGroupsStore((state) => state.groups.length > 0);
  return (
    <Screen title="Location" isScrollable={false}>
      <GroupList
        header={
          <>
            <LocationPermissionCard />
            <SectionLabel>If you miss a location check</SectionLabel>
            <ListCard>
              <LockedPhoneSwitch />
            </ListCard>
            <SectionLabel>After a missed check, share with</SectionLabel>
            {hasGroups && (
              <Footnote>
                Only you see these switches. A group that you turn off sees “No location available”.
              </Footnote>
            )}
          </>
        }
        renderGroup={(group) => <GroupTimeoutShareSwitch group={group} title={group.name} />}
        emptyState={
          <ListCard>
            <ListRow
              icon="people"
              tone="neutral"
              title="No groups yet"
              subtitle="Each group that you join appears here."
            />
          </ListCard>
        }
      />
    </Screen>
  );
}
