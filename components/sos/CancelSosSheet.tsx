import { useState } from 'react';

import type { SosCancelReason } from '@/api/generated';
import { PinEntry } from '@/components/pin/PinEntry';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FontScaleLimitContext } from '@/components/ui/FontScaleLimitContext';
import { runUserAction } from '@/components/ui/runUserAction';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/hooks/useServices';
import { useConnectionStore } from '@/store/connectionStore';
import { useSessionStore } from '@/store/sessionStore';
import { PINNED_FONT_SCALE_LIMIT } from '@/styles/theme';

type Step = { name: 'reason' } | { name: 'pin' | 'help'; cancelReason: SosCancelReason };

const TITLES_BY_STEP = {
  reason: 'Cancel your SOS?',
  pin: 'Enter your PIN to cancel',
  help: 'Can’t cancel?',
};
const STILL_ON_MESSAGE = 'Your SOS is still on.';

export function CancelSosSheet({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }) {
  const { permissions, sos } = useServices();
  const hasPin = useSessionStore((state) => Boolean(state.user?.pinSalt));
  const isOffline = useConnectionStore((state) => state.status === 'offline');
  const [step, setStep] = useState<Step>({ name: 'reason' });

  function chooseReason(cancelReason: SosCancelReason): void {
    if (hasPin) setStep({ name: 'pin', cancelReason });
    else
      void runUserAction(
        () => sos.cancelWithoutPin(cancelReason),
        `${STILL_ON_MESSAGE} Try again.`,
      );
  }

  function handleClosed(): void {
    setStep({ name: 'reason' });
    onClose();
  }

  return (
    <Sheet isOpen={isOpen} onClose={handleClosed} title={TITLES_BY_STEP[step.name]} isTitleCentered>
      <FontScaleLimitContext value={PINNED_FONT_SCALE_LIMIT}>
        {step.name === 'reason' && (
          <>
            <Text color="muted" className="pb-1 text-center">
              Your location stops being shared. Your groups see the reason you choose.
            </Text>
            <Button label="I’m safe" icon="checkmark-circle" onPress={() => chooseReason('safe')} />
            <Button
              label="Sent by mistake"
              variant="tinted"
              onPress={() => chooseReason('mistake')}
            />
          </>
        )}
        {step.name === 'pin' && (
          <>
            {isOffline && (
              <Banner
                tone="offline"
                icon="cloud-offline"
                title="You’re offline"
                message="Cancelling with a PIN needs a connection."
              />
            )}
            <PinEntry
              onSubmit={(pin) => sos.cancelWithPin(pin, step.cancelReason)}
              failureNote={STILL_ON_MESSAGE}
            />
            <Button
              label="Can’t cancel?"
              variant="plain"
              size="inline"
              className="-my-1.5"
              onPress={() => setStep({ ...step, name: 'help' })}
            />
          </>
        )}
        {step.name === 'help' && (
          <>
            <Text color="muted">
              Only your PIN ends an SOS, and it can’t be reset while one is on. That way nobody else
              can silence it.
            </Text>
            <Text color="muted" className="pb-1">
              To stop sharing your location, withdraw Porchlight’s location permission in your
              phone’s settings. The alert stays on, so tell your groups that you’re safe.
            </Text>
            <Button label="Enter my PIN" onPress={() => setStep({ ...step, name: 'pin' })} />
            <Button
              label="Open phone settings"
              variant="tinted"
              onPress={() =>
                runUserAction(() => permissions.openSettings(), 'Couldn’t open the settings.')
              }
            />
          </>
        )}
        <Button label="Keep SOS on" variant="outline" onPress={onClose} />
      </FontScaleLimitContext>
    </Sheet>
  );
}
