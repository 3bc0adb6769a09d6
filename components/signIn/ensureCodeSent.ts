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
    const retryAfterSeconds = isRefusal(error, 'rate_limited') && error.details.retryAfterSeconds;
    if (!retryAfterSeconds || retryAfterSeconds > VERIFICATION_CODE_INTERVAL_SECONDS) throw error;
    return getServerNowMs() - (VERIFICATION_CODE_INTERVAL_SECONDS - retryAfterSeconds) * SECOND_MS;
  }
}
