import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import type { ActivityEntry } from '@/api/generated';
import { EmptyState } from '@/components/ui/EmptyState';
import { useServices } from '@/hooks/useServices';
import { useActivityFeedStore } from '@/store/activityStore';
import { useGroupsStore } from '@/store/groupsStore';
import { useUserId } from '@/store/sessionStore';

import { describeActivityEntry } from './describeActivityEntry';
import { FeedList } from './FeedList';

export function EverythingFeed() {
  const navigation = useNavigation();
  const { activity } = useServices();
  const state = useActivityFeedStore();
  const groups = useGroupsStore((groupsState) => groupsState.groups);
  const userId = useUserId();

  const rows = useMemo(() => {
    function openEntry({ type, actor, counterpart, sosId, groupIds: [groupId] }: ActivityEntry) {
      // The subject of a check or a nudge is its target, unless that is the viewer.
      const isAboutCounterpart =
        (type === 'location_check' || type === 'nudge') && counterpart?.userId !== userId;
      const subjectId = (isAboutCounterpart && counterpart ? counterpart : actor).userId;

      if (!groupId) navigation.navigate('Phones');
      else if (sosId && actor.userId !== userId) navigation.navigate('SosAlert', { sosId });
      else if (type === 'join' || type === 'sos') navigation.navigate('Group', { groupId });
      else navigation.navigate('Member', { groupId, userId: subjectId });
    }

    return state.items.flatMap((entry) => {
      const row = describeActivityEntry(entry, { userId, groups });
      const hasDestination = entry.type === 'sign_in' || entry.groupIds.length > 0;
      return row ? { ...row, onPress: hasDestination ? () => openEntry(entry) : undefined } : [];
    });
  }, [groups, navigation, state.items, userId]);

  return (
    <FeedList
      feed={activity.everything}
      state={state}
      rows={rows}
      emptyState={
        <EmptyState
          icon="pulse"
          title="Nothing yet"
          message="Check-ins, location checks, nudges and alerts from your groups will show up here."
        />
      }
    />
  );
}
