import { useCallback, useEffect, useState } from 'react';

import { getErrorMessage } from '@/api/errorMessage';
import { useServices } from '@/hooks/useServices';
import { useAlertsStore } from '@/store/alertsStore';

type AlertLoad = { status: 'loading' | 'loaded' } | { status: 'failed'; errorMessage: string };

/** Returns the cached alert at once, then reads its trail and keeps that complete. */
export function useWatchedAlert(sosId: string | null) {
  const { alerts } = useServices();
  const alert = useAlertsStore((state) => (sosId ? state.alertsById[sosId] : undefined));
  const [load, setLoad] = useState<AlertLoad>({ status: 'loading' });

  const fetchAlert = useCallback(() => {
    if (!sosId) return;
    alerts.refreshAlert(sosId).then(
      () => setLoad({ status: 'loaded' }),
      (error: unknown) => setLoad({ status: 'failed', errorMessage: getErrorMessage(error) }),
    );
  }, [alerts, sosId]);

  useEffect(() => {
    fetchAlert();
    return sosId ? alerts.watchAlert(sosId) : undefined;
  }, [alerts, fetchAlert, sosId]);

  function retryLoad(): void {
    setLoad({ status: 'loading' });
    fetchAlert();
  }

  return { alert, load, retryLoad };
}
