import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';

const CARD_COUNT = 3;

export function GroupsSkeleton() {
  return (
    <Skeleton label="Loading your groups">
      <View className="gap-3 rounded-hero bg-accent-tint p-[18px]">
        <View className="h-3 w-1/2 rounded-full bg-surface" />
        <View className="h-6 w-3/4 rounded-full bg-surface" />
        <View className="mt-1.5 h-control rounded-card bg-surface" />
      </View>
      <SkeletonBlock className="mb-1 ml-1 mt-3 h-3 w-1/4 rounded-full" />
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index} className="gap-2.5">
          <SkeletonBlock className="h-4 w-2/5 rounded-full" />
          <SkeletonBlock className="h-3 w-1/4 rounded-full" />
          <SkeletonBlock className="mt-4 h-3 w-3/5 rounded-full" />
        </Card>
      ))}
    </Skeleton>
  );
}
