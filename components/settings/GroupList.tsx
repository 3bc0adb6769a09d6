import type { ReactElement, ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import type { Group } from '@/api/generated';
import { ListCard } from '@/components/ui/ListCard';
import { useScreenContentStyle } from '@/components/ui/Screen';
import { useGroupsStore } from '@/store/groupsStore';

type GroupListProps = {
  header: ReactNode;
  renderGroup: (group: Group) => ReactElement;
  emptyState: ReactElement;
};

/** The scrolling content of a settings screen that has one row for each of the user's groups. */
export function GroupList({ header, renderGroup, emptyState }: GroupListProps) {
  const groups = useGroupsStore((state) => state.groups);

  return (
    <FlatList
      data={groups}
      keyExtractor={(group) => group.id}
      renderItem={({ item }) => <ListCard>{renderGroup(item)}</ListCard>}
      ListHeaderComponent={<View className="gap-3">{header}</View>}
      ListEmptyComponent={emptyState}
      contentContainerStyle={useScreenContentStyle('stack')}
    />
  );
}
