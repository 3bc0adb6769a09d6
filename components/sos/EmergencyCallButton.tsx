import type { ComponentProps } from 'react';

import { Button } from '@/components/ui/Button';
import { useEmergencyCall } from '@/hooks/useEmergencyCall';

export function EmergencyCallButton(buttonProps: Partial<ComponentProps<typeof Button>>) {
  const { callEmergencyServices } = useEmergencyCall();
  return (
    <Button
      label="Call emergency services"
      icon="call"
      variant="destructiveTinted"
      onPress={callEmergencyServices}
      {...buttonProps}
    />
  );
}
