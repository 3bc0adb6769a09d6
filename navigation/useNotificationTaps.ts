import { CommonActions } from '@react-navigation/native';
import { useEffect } from 'react';

import type { NotificationPayload } from '@/adapters/types';
import { getErrorMessage } from '@/api/errorMessage';
import { showToast } from '@/components/ui/Toast';
import { useServices } from '@/hooks/useServices';
import { usePushStore } from '@/store/pushStore';

import { navigationRef } from './navigationRef';
import { isUrgentRoute } from './urgentRoutes';

/** Opens the screen of each tapped notification, including the tap that launched the app. */
export function useNotificationTaps(): void {
  const { push } = useServices();
  const pendingTap = usePushStore((state) => state.pendingTap);

  useEffect(() => {
    async function openDestination(payload: NotificationPayload) {
      const routeKeyAtTap = navigationRef.getCurrentRoute()?.key;
      try {
        const destination = await push.resolveTap(payload);
        const route = navigationRef.getCurrentRoute();
        if (!destination || !route) return;
        // An SOS or a prompt that opened by itself since the tap, as at a cold start, stays on top.
        const isSuperseded = route.key !== routeKeyAtTap && isUrgentRoute(route.name);
        if (isSuperseded && destination.name !== 'SosAlert') return;
        navigationRef.dispatch(CommonActions.navigate(destination.name, destination.params));
      } catch (error) {
        showToast(getErrorMessage(error));
      }
    }

    if (pendingTap === null) return;
    usePushStore.setState({ pendingTap: null });
    void openDestination(pendingTap);
  }, [push, pendingTap]);
}
