import { CommonActions } from '@react-navigation/native';
import { useEffect } from 'react';

import type { NotificationPayload } from '@/adapters/types';
import { getErrorMessage } from '@/api/errorMessage';
import { showToast } from '@/components/ui/Toast';
import { useServices } from '@/hooks/useServices';
import { usePushStore } from '@/store/pushStore';

import { navigationRef } from './navigationRef';

/** Opens the screen of each tapped notification, including the tap that launched the app. */
export function useNotificationTaps(): void {
  const { push } = useServices();
  const pendingTap = usePushStore((state) => state.pendingTap);

  useEffect(() => {
    async function openDestination(payload: NotificationPayload) {
      try {
        const destination = await push.resolveTap(payload);
        if (destination === null) return;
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
