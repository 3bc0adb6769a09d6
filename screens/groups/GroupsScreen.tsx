import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { FlatList, View } from 'react-native';
import type { Group } from '@/api/generated';
import { CheckInSheet } from '@/components/checkIn/CheckInSheet';
import { CheckInHero } from '@/components/home/CheckInHero';
import { GroupCard } from '@/components/home/GroupCard';
import { GroupsSkeleton } from '@/components/home/GroupsSkeleton';
import { NoGroupsState } from '@/components/home/NoGroupsState';
import { Button } from '@/components/ui/Button';
import { ErrorState } from '@/components/ui/ErrorState';
import { Screen, useScreenContentStyle } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useServices } from '@/hooks/useServices';
import { useUserAction } from '@/hooks/useUserAction';
import { useGroupsStore } from '@/store/groupsStore';

/** Moves groups with an active SOS to the top. The others stay where the user expects them. */
function sortSosFirst(groups: Group[]): Group[] {
  const hasSos = (group: Group) => group.members.some((member) => member.safetyStatus === 'sos');
  return [...groups.filter(hasSos), ...groups.filter((group) => !hasSos(group))];
}

function HeaderButtons() {
  const navigation = useNavigation();
  return (
    <>
      <Button
        label="Join"
        variant="tinted"
        size="small"
        onPress={() => navigation.navigate('JoinGroup')}
      />
      <Button
        label="Create"
        icon="add"
        variant="tinted"
        size="small"
        onPress={() => navigation.navigate('CreateGroup')}
      />
    </>
  );
}

export function GroupsScreen() {
  const services = useServices();
  const groups = useGroupsStore((state) => state.groups);
  const loadStatus = useGroupsStore((state) => state.loadStatus);
  const sortedGroups = useMemo(() => sortSosFirst(groups), [groups]);
  const contentStyle = useScreenContentStyle('tab');
  const { runAction, isRunning: isRefreshing } = useUserAction();
  const [isCheckInVisible, setIsCheckInVisible] = useState(false);

  const refreshGroups = () => runAction(() => services.groups.refresh());

  if (groups.length === 0) {
    return (
      <Screen variant="tab" title="Groups">
        {loadStatus === 'loading' && <GroupsSkeleton />}
        {loadStatus === 'loaded' && <NoGroupsState />}
        {loadStatus === 'failed' && (
          <ErrorState
            title="Couldn’t load your groups"
            message="Check your connection and try again. If you hold SOS now, it’s sent once you’re back online."
            isRetrying={isRefreshing}
            onRetry={refreshGroups}
          />
        )}
      </Screen>
    );
  }

  return (
    <Screen variant="tab" title="Groups" headerTrailing={<HeaderButtons />} isScrollable={false}>
      <FlatList
        data={sortedGroups}
        keyExtractor={(group) => group.id}
        renderItem={({ item }) => <GroupCard group={item} />}
        contentContainerStyle={contentStyle}
        refreshing={isRefreshing}
        onRefresh={refreshGroups}
        ListHeaderComponent={
          <View className="gap-3">
            <CheckInHero groups={groups} onCheckIn={() => setIsCheckInVisible(true)} />
            <SectionLabel>Your groups</SectionLabel>
          </View>
        }
      />
      <CheckInSheet isVisible={isCheckInVisible} onClose={() => setIsCheckInVisible(false)} />
    </Screen>
  );
}
