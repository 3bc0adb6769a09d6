import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';

const CARD_COUNT = 3;

export function GroupsSkeleton() {
  return (
    <Skeleton label="Loading your groups">
      <View className="mb-7 h-[154px] rounded-hero bg-accent-tint" />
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
