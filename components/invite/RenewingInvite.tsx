import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { getErrorMessage } from '@/api/errorMessage';
import { Card } from '@/components/ui/Card';
import { ErrorState } from '@/components/ui/ErrorState';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { useServices } from '@/hooks/useServices';
import { useQrSize } from './InviteCard';
import { InviteWarning } from './InviteWarning';

/** Renews the expired invite code of `groupId`. The parent unmounts it once the new code arrives. */
export function RenewingInvite({ groupId }: { groupId: string }) {
  const { groups } = useServices();
  const qrSize = useQrSize();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  useEffect(() => {
    if (errorMessage !== null) return;
    groups
      .renewInviteCode(groupId)
      .catch((error: unknown) => setErrorMessage(getErrorMessage(error)));
  }, [groups, groupId, errorMessage]);

  if (errorMessage !== null) {
    return (
      <ErrorState
        title="Couldn’t get a new code"
        message={`The last one has expired. ${errorMessage}`}
        onRetry={() => setErrorMessage(null)}
      />
    );
  }
  return (
    <>
      <InviteWarning />
      <Skeleton label="Getting a new code">
        <Card className="items-center gap-3 pb-16">
          <View style={{ width: qrSize, height: qrSize }}>
            <SkeletonBlock className="flex-1 rounded-field" />
          </View>
          <SkeletonBlock className="h-[58px] w-full rounded-field" />
        </Card>
      </Skeleton>
    </>
  );
}
