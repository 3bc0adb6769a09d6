import { useState } from 'react';
import { runUserAction } from '@/components/ui/runUserAction';

/** Returns `runUserAction` limited to one action at a time, and whether one is running. */
export function useUserAction() {
  const [isRunning, setIsRunning] = useState(false);

  async function runAction(action: () => Promise<unknown>): Promise<void> {
    if (isRunning) return;
    setIsRunning(true);
    await runUserAction(action);
    setIsRunning(false);
  }

  return { runAction, isRunning };
}
