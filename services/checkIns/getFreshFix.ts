import type { LocationAdapter, LocationFix } from '@/adapters/types';
import { getServerNowMs } from '@/store/connectionStore';
import { isLocationGranted } from '@/store/permissionsStore';
import { isValidFix } from '@/utils/coordinates';
import { logError, UserFacingError } from '@/utils/errors';
import { SECOND_MS } from '@/utils/time';

const FIX_MAX_AGE_MS = 30 * SECOND_MS;
const FIX_TIMEOUT_MS = 15 * SECOND_MS;
const MAX_ATTEMPT_COUNT = 2;

const MESSAGES_BY_REASON = {
  permissionDenied: 'Porchlight isn’t allowed to use your location. You can allow it in Settings.',
  servicesDisabled: 'Location is turned off on this phone. Turn it on and try again.',
  unavailable: 'Couldn’t find your location. Try again, or check in without it.',
};

export class FixError extends UserFacingError {
  readonly reason: keyof typeof MESSAGES_BY_REASON;

  constructor(reason: FixError['reason']) {
    super(MESSAGES_BY_REASON[reason]);
    this.reason = reason;
  }
}

/** A provider stamps a fix with the phone's clock or with satellite time, which is the server's. */
function isFresh({ capturedAtMs }: LocationFix): boolean {
  return [Date.now(), getServerNowMs()].some(
    (nowMs) => Math.abs(nowMs - capturedAtMs) <= FIX_MAX_AGE_MS,
  );
}

/** Takes one valid fix at most 30 s old, within 15 s. Rejects with `FixError`. Requests no permission. */
export async function getFreshFix(
  location: LocationAdapter,
  options: { isInteractive: boolean },
): Promise<LocationFix> {
  const access = await location.getAccess();
  if (!isLocationGranted(access)) throw new FixError('permissionDenied');

  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<null>((resolve) => {
    timer = setTimeout(() => resolve(null), FIX_TIMEOUT_MS);
  });
  try {
    for (let attemptCount = 0; attemptCount < MAX_ATTEMPT_COUNT; attemptCount += 1) {
      const fix = await Promise.race([location.getCurrentFix(options), timeout]);
      if (fix === null) break;
      if (isValidFix(fix) && isFresh(fix)) return fix;
    }
  } catch (error) {
    logError('Taking a location fix', error);
  } finally {
    clearTimeout(timer);
  }
  throw new FixError(access.areServicesEnabled ? 'unavailable' : 'servicesDisabled');
}
