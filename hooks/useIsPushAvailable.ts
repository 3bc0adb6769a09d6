import { selectHasPushRelay, useConnectionStore } from '@/store/connectionStore';
import { usePushStore } from '@/store/pushStore';

/** False once it is known that no push can arrive: the server has no relay, or the phone no token. */
export function useIsPushAvailable(): boolean {
  const hasRelay = useConnectionStore(selectHasPushRelay);
  const lacksToken = usePushStore((state) => state.hasTokenReadFailed && !state.isRegistered);
  return hasRelay && !lacksToken;
}
