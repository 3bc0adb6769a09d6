import { useState } from 'react';
import { useIsConfirmationOpen } from '@/components/ui/ConfirmDialog';
import { runUserAction } from '@/components/ui/runUserAction';

/** Returns `runUserAction` limited to one action at a time, and whether one is running. */
export function useUserAction() {
  const [isRunning, setIsRunning] = useState(false);
  const isConfirmationOpen = useIsConfirmationOpen();

  async function runAction(action: () => Promise<unknown>): Promise<void> {
    if (isRunning) return;
    setIsRunning(true);
    await runUserAction(action);
    setIsRunning(false);
  }

  // An action that waits for the user's answer shows no spinner behind the dialog.
  return { runAction, isRunning: isRunning && !isConfirmationOpen };
}
