import { useState } from 'react';
import { View } from 'react-native';

import { CheckInSheet } from '@/components/checkIn/CheckInSheet';
import { SosButton } from '@/components/sos/SosButton';
import { Button } from '@/components/ui/Button';
import { useBottomInset } from '@/components/ui/useBottomInset';

/** Sits outside the member sheet, whose drag gesture would otherwise compete with the SOS hold. */
export function GroupActionBar({ groupId }: { groupId: string }) {
  const bottomInset = useBottomInset();
  const [isCheckInVisible, setIsCheckInVisible] = useState(false);

  return (
    <View
      className="flex-row items-center gap-3 bg-surface px-gutter pt-2"
      style={{ paddingBottom: bottomInset }}
    >
      <Button
        label="Check in"
        icon="checkmark-circle"
        size="large"
        className="flex-1"
        onPress={() => setIsCheckInVisible(true)}
      />
      <SosButton />
      <CheckInSheet
        groupId={groupId}
        isVisible={isCheckInVisible}
        onClose={() => setIsCheckInVisible(false)}
      />
    </View>
  );
}
