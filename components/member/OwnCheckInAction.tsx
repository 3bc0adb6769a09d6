import { useState } from 'react';

import { CheckInSheet } from '@/components/checkIn/CheckInSheet';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';

type OwnCheckInActionProps = { groupId: string; groupName: string };

/** Takes the position of the check and the nudge, which nobody can send to themselves. */
export function OwnCheckInAction({ groupId, groupName }: OwnCheckInActionProps) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <Button label="Check in" icon="checkmark-circle" onPress={() => setIsSheetVisible(true)} />
      <Text variant="detail" color="muted" className="text-center">
        This is what everyone in {groupName} sees about you.
      </Text>
      <CheckInSheet
        groupId={groupId}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
