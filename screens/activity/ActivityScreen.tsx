import { useState } from 'react';
import { View } from 'react-native';

import { EverythingFeed } from '@/components/activity/EverythingFeed';
import { MyLocationFeed } from '@/components/activity/MyLocationFeed';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';

const FEED_OPTIONS = [
  { value: 'everything', label: 'Everything' },
  { value: 'myLocation', label: 'My location' },
] as const;

export function ActivityScreen() {
  const [feedName, setFeedName] = useState<'everything' | 'myLocation'>('everything');

  return (
    <Screen variant="tab" title="Activity" isScrollable={false}>
      <View className="px-gutter pb-1">
        <SegmentedControl
          label="Activity"
          options={FEED_OPTIONS}
          value={feedName}
          onChange={setFeedName}
        />
      </View>
      {feedName === 'everything' ? <EverythingFeed /> : <MyLocationFeed />}
    </Screen>
  );
}
