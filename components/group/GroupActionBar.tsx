import { useState } from 'react';
import { View } from 'react-native';

import { CheckInSheet } from '@/components/checkIn/CheckInSheet';
import { SosButton } from '@/components/sos/SosButton';
import { Button } from '@/components/ui/Button';
import { PinnedFooter } from '@/components/ui/PinnedFooter';

/** Sits outside the member sheet, whose drag gesture would otherwise compete with the SOS hold. */
export function GroupActionBar({ groupId }: { groupId: string }) {
  const [isCheckInVisible, setIsCheckInVisible] = useState(false);

  return (
    <PinnedFooter color="surface">
      <View className="flex-row items-center gap-3">
        <Button
          label="Check in"
          icon="checkmark-circle"
          size="large"
          className="flex-1"
          onPress={() => setIsCheckInVisible(true)}
        />
        <SosButton />
      </View>
      <CheckInSheet
        groupId={groupId}
        isVisible={isCheckInVisible}
        onClose={() => setIsCheckInVisible(false)}
      />
    </PinnedFooter>
  );
}
