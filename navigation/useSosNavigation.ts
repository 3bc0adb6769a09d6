import { useEffect } from 'react';

import { useHoldStore } from '@/components/sos/useSosHold';
import { cancelConfirmation } from '@/components/ui/ConfirmDialog';
import { findReceipt, selectActiveAlerts, useAlertsStore } from '@/store/alertsStore';
import { getUserId } from '@/store/sessionStore';
import { isSosActive, useSosStore } from '@/store/sosStore';

import { navigationRef } from './navigationRef';

/**
 * Opens the user's own SOS, and each received alert that they have not seen, over any screen. Each
 * hold opens its screen once, and a received alert waits while the user's own SOS is in view.
 */
export function useSosNavigation(): void {
  useEffect(() => {
    let presentedOwnKey: string | null = null;
    const presentedAlertKeys = new Set<string>();

    function presentOwnSos(): boolean {
      const { localSos, ownAlertId } = useSosStore.getState();
      const ownKey = localSos?.holdId ?? ownAlertId;
      const isNew = ownKey !== null && ownKey !== presentedOwnKey;
      presentedOwnKey = ownKey;
      if (!isNew) return false;
      cancelConfirmation();
      navigationRef.navigate('ActiveSos', undefined, { pop: true });
      return true;
    }

    function presentReceivedAlert(): void {
      // A new screen would cancel the touch of a hold in progress.
      if (useHoldStore.getState().hold) return;
      if (isSosActive() && navigationRef.getCurrentRoute()?.name === 'ActiveSos') return;
      const userId = getUserId();
      const newAlerts = selectActiveAlerts(useAlertsStore.getState()).filter(
        (alert) =>
          alert.userId !== userId &&
          !findReceipt(alert, userId) &&
          !presentedAlertKeys.has(alert.id + alert.alertedAt),
      );
      const [newestAlert] = newAlerts;
      if (!newestAlert) return;
      // The others are one tap away, in the banners of the newest.
      newAlerts.forEach((alert) => presentedAlertKeys.add(alert.id + alert.alertedAt));
      cancelConfirmation();
      navigationRef.navigate('SosAlert', { sosId: newestAlert.id }, { pop: true });
    }

    function presentScreens(): void {
      if (navigationRef.isReady() && !presentOwnSos()) presentReceivedAlert();
    }

    presentScreens();
    const subscriptions = [
      useSosStore.subscribe(presentScreens),
      useAlertsStore.subscribe(presentScreens),
      useHoldStore.subscribe(presentScreens),
      navigationRef.addListener('state', presentScreens),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, []);
}
