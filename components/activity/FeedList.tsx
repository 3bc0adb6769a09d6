import { useFocusEffect } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ErrorState } from '@/components/ui/ErrorState';
import { useScreenContentStyle } from '@/components/ui/Screen';
import { SkeletonList } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useServerNow } from '@/hooks/useServerNow';
import type { PagedFeed } from '@/services/activity/createPagedFeed';
import type { Feed } from '@/store/activityStore';
import { useConnectionStore } from '@/store/connectionStore';
import { formatDay, formatTimeAgo, MINUTE_MS } from '@/utils/time';

import type { ActivityRow } from './activityRow';
import { DayRow } from './DayRow';

type FeedListProps = {
  feed: PagedFeed;
  state: Pick<Feed<unknown>, 'loadStatus' | 'loadedAtMs' | 'nextPageStatus'>;
  rows: ActivityRow[];
  header?: ReactElement;
  emptyState: ReactElement;
};

/** A paged list of rows grouped by day, which follows events while its screen has focus. */
export function FeedList({ feed, state, rows, header, emptyState }: FeedListProps) {
  const { loadStatus, loadedAtMs, nextPageStatus } = state;
  const contentStyle = useScreenContentStyle('tab');
  const nowMs = useServerNow(MINUTE_MS);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const isAgeInBanner = useConnectionStore(
    ({ status, cacheUpdatedAtMs }) =>
      status === 'offline' && (cacheUpdatedAtMs ?? Infinity) - (loadedAtMs ?? 0) < MINUTE_MS,
  );
  useFocusEffect(feed.watch);

  async function refreshFeed() {
    setIsRefreshing(true);
    await feed.refresh();
    setIsRefreshing(false);
  }

  function renderRow({ item, index }: { item: ActivityRow; index: number }) {
    const [previousDay, day, nextDay] = [rows[index - 1], item, rows[index + 1]].map(
      (row) => row && formatDay(row.at, nowMs),
    );
    return (
      <DayRow
        row={item}
        dayLabel={day && day !== previousDay ? day : null}
        isLastOfDay={day !== nextDay}
      />
    );
  }

  const placeholdersByStatus = {
    loading: <SkeletonList label="Loading activity" rowCount={5} />,
    loaded: emptyState,
    failed: (
      <ErrorState
        title="Couldn’t load your activity"
        message="Check your connection and try again."
        onRetry={feed.refresh}
      />
    ),
  };

  return (
    <FlatList
      data={rows}
      keyExtractor={(row) => row.id}
      renderItem={renderRow}
      tabIndex={0}
      contentContainerStyle={[contentStyle, { gap: 0 }]}
      refreshing={isRefreshing}
      onRefresh={refreshFeed}
      onEndReached={nextPageStatus === 'idle' ? feed.loadNextPage : undefined}
      ListHeaderComponent={
        <>
          {header}
          {loadStatus === 'failed' && loadedAtMs !== null && !isAgeInBanner && (
            <View className="flex-row items-center gap-3 px-1 pt-2">
              <Text variant="detail" color="muted" className="flex-1">
                {`Couldn’t refresh. This list is from ${formatTimeAgo(loadedAtMs, nowMs)}.`}
              </Text>
              <Button
                label="Try again"
                variant="plain"
                size="inline"
                isLoading={isRefreshing}
                onPress={refreshFeed}
              />
            </View>
          )}
        </>
      }
      ListEmptyComponent={
        <View className="grow pt-3">
          {placeholdersByStatus[loadedAtMs === null ? loadStatus : 'loaded']}
        </View>
      }
      ListFooterComponent={
        <>
          {nextPageStatus === 'loading' && (
            <SkeletonList label="Loading older activity" rowCount={1} />
          )}
          {nextPageStatus === 'failed' && (
            <Button
              label="Couldn’t load more. Try again"
              icon="refresh"
              variant="plain"
              onPress={feed.loadNextPage}
            />
          )}
        </>
      }
    />
  );
}
