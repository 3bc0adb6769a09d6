import { getErrorMessage } from '@/api/errorMessage';
import { logError } from '@/utils/errors';
import { showToast } from './Toast';

/**
 * Runs what a tap asked for, and shows a failure as a toast. Never rejects. `failureMessage`
 * replaces the error's own message, and the error is then logged.
 */
export async function runUserAction(
  action: () => Promise<unknown>,
  failureMessage?: string,
): Promise<void> {
  try {
    await action();
  } catch (error) {
    if (failureMessage) logError('A user action', error);
    showToast(failureMessage ?? getErrorMessage(error), 'error');
  }
}
