import { useMemo } from 'react';
import { View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { useServices } from '@/hooks/useServices';
import { useLocationShareFeedStore } from '@/store/activityStore';

import { describeLocationShare } from './describeLocationShare';
import { FeedList } from './FeedList';
import { OwnPinCard } from './OwnPinCard';

export function MyLocationFeed() {
  const { activity } = useServices();
  const state = useLocationShareFeedStore();
  const rows = useMemo(() => state.items.map(describeLocationShare), [state.items]);

  return (
    <FeedList
      feed={activity.myLocation}
      state={state}
      rows={rows}
      header={
        <View className="py-3">
          <OwnPinCard />
        </View>
      }
      emptyState={
        <EmptyState
          icon="shield-checkmark"
          title="You haven’t shared your location"
          message="Each time you do, you’ll see here when, why and with which groups."
        />
      }
    />
  );
}
