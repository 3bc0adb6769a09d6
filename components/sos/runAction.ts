import { showToast } from '@/components/ui/Toast';
import { logError } from '@/utils/errors';

/** Shows `failureMessage` if the task behind a button rejects. */
export function runAction(task: Promise<unknown>, failureMessage: string): void {
  task.catch((error: unknown) => {
    logError('An SOS action', error);
    showToast(failureMessage, 'error');
  });
}
