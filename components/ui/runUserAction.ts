import { getErrorMessage } from '@/api/errorMessage';
import { showToast } from './Toast';

/** Runs what a tap asked for, and shows a failure as a toast. Never rejects. */
export async function runUserAction(action: () => Promise<unknown>): Promise<void> {
  try {
    await action();
  } catch (error) {
    showToast(getErrorMessage(error), 'error');
  }
}
