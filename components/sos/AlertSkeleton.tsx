import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { PageIntro } from '@/components/ui/PageIntro';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';

/** Has the shape of the alert's map and figures. */
export function AlertSkeleton() {
  return (
    <>
      <PageIntro icon="alert-circle" tone="danger" title="Opening the SOS…" />
      <Skeleton label="Loading the SOS">
        <Card className="gap-2.5">
          <SkeletonBlock className="h-44 rounded-field" />
          <View className="flex-row gap-1.5">
            <SkeletonBlock className="h-16 flex-1 rounded-field" />
            <SkeletonBlock className="h-16 flex-1 rounded-field" />
            <SkeletonBlock className="h-16 flex-1 rounded-field" />
          </View>
        </Card>
      </Skeleton>
    </>
  );
}
