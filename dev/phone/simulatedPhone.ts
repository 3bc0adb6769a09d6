import { getErrorMessage } from '@/api/errorMessage';
import { tapNotification } from '@/dev/adapters/browserNotifications';
import { openedUrls } from '@/dev/adapters/createBrowserAdapters';
import type { Services } from '@/services/createServices';
import { useSessionStore } from '@/store/sessionStore';
import { phoneStore } from './phoneStore';

/** What the preview's controls and the browser tests can do to the phone from outside the app. */
export function createSimulatedPhone({ session, permissions }: Services) {
  // A real phone changes permissions in the system settings, and the app rereads them on return.
  phoneStore.subscribe(
    (state) =>
      [
        state.locationPermission,
        state.notificationPermission,
        state.areLocationServicesEnabled,
      ].join(),
    () => permissions.refresh(),
  );

  return {
    store: phoneStore,
    sessionStore: useSessionStore,
    tapNotification,
    openUrl: openedUrls.emit,
    getErrorMessage,
    requestCode: session.requestCode,
    /** Signs in, accepts the permission prompts that have not been answered, and skips onboarding. */
    async signIn(email: string, code: string) {
      await session.verifyCode(email, code);
      await permissions.requestLocation();
      await permissions.requestNotifications();
      await session.completeOnboarding();
    },
    signOut: session.signOut,
  };
}

export type SimulatedPhone = ReturnType<typeof createSimulatedPhone>;

declare global {
  interface Window {
    simulatedPhone: SimulatedPhone;
  }
}
