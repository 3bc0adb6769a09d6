import { StackActions } from '@react-navigation/native';
import { useEffect } from 'react';

import { useHoldStore } from '@/components/sos/useSosHold';
import { useChecksStore } from '@/store/checksStore';

import { navigationRef } from './navigationRef';
import { isSosRoute } from './urgentRoutes';

const CHECK_ROUTE_NAMES = ['LocationCheckPrompt', 'MissedCheck'];

function getDueScreen() {
  const { openChecks, missedChecks } = useChecksStore.getState();
  if (openChecks.length > 0)
    return { routeName: 'LocationCheckPrompt', checks: openChecks } as const;
  if (missedChecks.length > 0) return { routeName: 'MissedCheck', checks: missedChecks } as const;
  return null;
}

/**
 * Opens the prompt or the missed-check screen over any screen but an SOS, and closes it when it no
 * longer applies. Each opens once per check and launch, so that the user can go back from it.
 */
export function useCheckNavigation(): void {
  useEffect(() => {
    const openedKeys = new Set<string>();

    function showDueScreen() {
      const currentName = navigationRef.isReady() && navigationRef.getCurrentRoute()?.name;
      if (!currentName || isSosRoute(currentName)) return;
      // A change of screen would cancel the touch of an SOS hold in progress.
      if (useHoldStore.getState().hold) return;

      const due = getDueScreen();
      const dueKeys = due?.checks.map(({ id }) => `${due.routeName}/${id}`) ?? [];
      const hasNewCheck = dueKeys.some((key) => !openedKeys.has(key));
      dueKeys.forEach((key) => openedKeys.add(key));
      if (currentName === due?.routeName) return;

      if (CHECK_ROUTE_NAMES.includes(currentName)) {
        navigationRef.dispatch(due ? StackActions.replace(due.routeName) : StackActions.pop());
      } else if (due && hasNewCheck) {
        navigationRef.navigate(due.routeName);
      }
    }

    showDueScreen();
    const unsubscribers = [
      navigationRef.addListener('state', showDueScreen),
      useChecksStore.subscribe(showDueScreen),
      useHoldStore.subscribe(showDueScreen),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, []);
}
