import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { requestConfirmation } from '@/components/ui/ConfirmDialog';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useOwnPinGroupNames } from '@/hooks/useOwnPinGroupNames';
import { useQueuedPayloads } from '@/hooks/useQueuedPayloads';
import { useServices } from '@/hooks/useServices';
import { useUserAction } from '@/hooks/useUserAction';
import { SOS_CANCEL_KIND } from '@/services/sos/sosFormats';

export function SosEndedSummary() {
  const navigation = useNavigation();
  const { groups } = useServices();
  const isCancelQueued = useQueuedPayloads(SOS_CANCEL_KIND).length > 0;
  const { runAction, isRunning } = useUserAction();
  const [isRemovedHere, setIsRemovedHere] = useState(false);
  const hasPin = useOwnPinGroupNames().length > 0;
  // A pin that disappears was removed on another phone. One that is absent may only be uncached.
  const [hadPin, setHadPin] = useState(hasPin);
  if (hasPin && !hadPin) setHadPin(true);
  const isRemoved = isRemovedHere || (hadPin && !hasPin);
  const title = isCancelQueued ? 'Sharing has stopped' : 'Your SOS has ended';
  useAnnouncement(title);

  async function removePinAndTrail(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Remove your pin and trail?',
      message: 'This also erases the locations of your earlier check-ins, in every group.',
      confirmLabel: 'Remove',
      icon: 'trash',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await groups.removeMyLocations();
    setIsRemovedHere(true);
  }

  const message = isCancelQueued
    ? 'Once there’s a connection, anyone who was alerted will be told, and you can remove your map pin and trail.'
    : `Anyone who was alerted has been told. ${
        isRemoved
          ? 'Your map pin and trail are removed.'
          : 'Your location is no longer live. Any map pin and trail from this SOS stay visible to your groups.'
      }`;

  return (
    <Screen
      variant="bare"
      footer={
        <>
          <Button label="Done" onPress={() => navigation.goBack()} />
          {!isRemoved && (
            <Button
              label="Remove my pin and trail"
              variant="destructivePlain"
              isDisabled={isCancelQueued}
              isLoading={isRunning}
              onPress={() => runAction(removePinAndTrail)}
            />
          )}
        </>
      }
    >
      <EmptyState
        icon={isCancelQueued ? 'time' : 'checkmark-circle'}
        tone={isCancelQueued ? 'neutral' : 'success'}
        title={title}
        message={message}
      />
    </Screen>
  );
}
