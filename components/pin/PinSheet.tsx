import { useState } from 'react';

import { isRefusal } from '@/api/apiError';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { showToast } from '@/components/ui/Toast';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useServices } from '@/hooks/useServices';
import { UserFacingError } from '@/utils/errors';

import { PinEntry } from './PinEntry';
import type { PinTask } from './PinOverview';

/** What has been entered so far, and the error that sent the user back a step. */
type Progress = { currentPin?: string; newPin?: string; error?: unknown };

const TITLES_BY_STEP = {
  current: 'Enter your current PIN',
  new: 'Choose a PIN',
  repeat: 'Enter it again',
};

function getStep(task: PinTask, { currentPin, newPin }: Progress): keyof typeof TITLES_BY_STEP {
  if (task !== 'set' && currentPin === undefined) return 'current';
  return newPin === undefined ? 'new' : 'repeat';
}

type PinSheetProps = { task: Exclude<PinTask, 'reset'>; isOpen: boolean; onClose: () => void };

/** The keypad steps that set, change or remove the PIN. */
export function PinSheet({ task, isOpen, onClose }: PinSheetProps) {
  const { pin: pinService } = useServices();
  const [progress, setProgress] = useState<Progress>({});
  const step = getStep(task, progress);
  useAnnouncement(isOpen ? TITLES_BY_STEP[step] : null);

  function finishTask(message: string): void {
    showToast(message, 'success');
    onClose();
  }

  async function submitCurrentPin(currentPin: string): Promise<void> {
    if (task === 'change') {
      await pinService.verifyPin(currentPin);
      return setProgress({ currentPin });
    }
    await pinService.removePin(currentPin);
    finishTask('PIN removed');
  }

  async function submitRepeatedPin(repeatedPin: string): Promise<void> {
    const { currentPin, newPin } = progress;
    if (repeatedPin !== newPin) {
      const error = new UserFacingError('The two PINs didn’t match. Choose it again.');
      return setProgress({ currentPin, error });
    }
    try {
      await pinService.setPin(repeatedPin, currentPin);
      finishTask(task === 'set' ? 'PIN set' : 'PIN changed');
    } catch (error) {
      if (!isRefusal(error, 'pin_incorrect', 'pin_locked')) throw error;
      setProgress({ error });
    }
  }

  const submitHandlersByStep = {
    current: submitCurrentPin,
    new: (newPin: string) => setProgress({ currentPin: progress.currentPin, newPin }),
    repeat: submitRepeatedPin,
  };

  function handleClosed(): void {
    setProgress({});
    onClose();
  }

  return (
    <Sheet isOpen={isOpen} onClose={handleClosed} title={TITLES_BY_STEP[step]} isTitleCentered>
      <PinEntry key={step} onSubmit={submitHandlersByStep[step]} initialError={progress.error} />
      <Button label="Cancel" variant="outline" onPress={onClose} />
    </Sheet>
  );
}
