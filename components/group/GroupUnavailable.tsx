import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { runUserAction } from '@/components/ui/runUserAction';
import { Screen } from '@/components/ui/Screen';
import { SkeletonBlock, SkeletonList } from '@/components/ui/Skeleton';
import { useServices } from '@/hooks/useServices';
import { useGroupsStore } from '@/store/groupsStore';

/** The whole screen for a group that is not in the cache: still loading, unreachable, or left. */
export function GroupUnavailable({ footer }: { footer?: ReactNode }) {
  const navigation = useNavigation();
  const { groups } = useServices();
  const loadStatus = useGroupsStore((state) => state.loadStatus);

  return (
    <Screen footer={footer}>
      {loadStatus === 'loading' && (
        <>
          <SkeletonBlock className="min-h-24 grow rounded-card" />
          <SkeletonList label="Loading the group" rowCount={3} />
        </>
      )}
      {loadStatus === 'failed' && (
        <ErrorState
          title="Couldn’t load this group"
          message="Check your connection and try again."
          onRetry={() => runUserAction(groups.refresh)}
        />
      )}
      {loadStatus === 'loaded' && (
        <EmptyState
          icon="people"
          tone="neutral"
          title="You’re no longer in this group"
          message="To come back, ask a member for a new invite."
        >
          <Button
            label="Back to Groups"
            variant="tinted"
            onPress={() => navigation.dispatch(StackActions.popToTop())}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
