import { Button, type ButtonVariant } from '@/components/ui/Button';
import { runUserAction } from '@/components/ui/runUserAction';
import { useServices } from '@/hooks/useServices';
import { shouldOfferText } from '@/services/sos/sharingStatus';

import { useSharingFacts } from './useSharingFacts';

/** Appears once the alert or its points are stuck. A text often gets through where data does not. */
export function TextLocationButton({ variant }: { variant: ButtonVariant }) {
  const { sos } = useServices();
  if (!shouldOfferText(useSharingFacts())) return null;

  return (
    <Button
      label="Text my location"
      icon="chatbubble"
      variant={variant}
      onPress={() =>
        runUserAction(() => sos.textLocation(), 'This phone can’t send texts. Try calling.')
      }
    />
  );
}
