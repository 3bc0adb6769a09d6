import { isRefusal } from '@/api/apiError';
import { VERIFICATION_CODE_INTERVAL_SECONDS } from '@/constants/signIn';
import { getServerNowMs } from '@/store/connectionStore';
import { SECOND_MS } from '@/utils/time';

/**
 * Runs `requestCode` and resolves to the server time at which the current code was sent. A refusal
 * for following the previous code too soon is no failure, since that code is in the user's inbox.
 */
export async function ensureCodeSent(requestCode: () => Promise<void>): Promise<number> {
  try {
    await requestCode();
    return getServerNowMs();
  } catch (error) {
    if (!isRefusal(error, 'verification_code_recent')) throw error;
    const { retryAfterSeconds = 0 } = error.details;
    return getServerNowMs() - (VERIFICATION_CODE_INTERVAL_SECONDS - retryAfterSeconds) * SECOND_MS;
  }
}
