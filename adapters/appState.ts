import { AppState } from 'react-native';

import type { AppStateAdapter } from './types';

/** iOS's `inactive` state (app switcher, system dialog, locking) does not count as on screen. */
export function createAppStateAdapter(): AppStateAdapter {
  return {
    isOnScreen: () => AppState.currentState === 'active',
    subscribeToVisibility(listener) {
      let wasOnScreen = AppState.currentState === 'active';
      const subscription = AppState.addEventListener('change', (state) => {
        const isOnScreen = state === 'active';
        if (isOnScreen === wasOnScreen) return;
        wasOnScreen = isOnScreen;
        listener(isOnScreen);
      });
      return () => subscription.remove();
    },
  };
}
