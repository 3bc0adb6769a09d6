import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { ErrorBoundary } from '@/components/shell/ErrorBoundary';
import { RenderFailure } from '@/components/shell/RenderFailure';
import { SosHoldOverlay } from '@/components/sos/SosHoldOverlay';
import { cancelConfirmation } from '@/components/ui/ConfirmDialog';
import { UiProviders } from '@/components/ui/UiProviders';
import type { SessionStage } from '@/hooks/useSessionStage';
import { useThemeColors } from '@/styles/useThemeColors';
import { navigationRef } from './navigationRef';
import { RootNavigator } from './RootNavigator';
import { useCheckNavigation } from './useCheckNavigation';
import { useNotificationTaps } from './useNotificationTaps';
import { usePendingInvite } from './usePendingInvite';
import { useSosNavigation } from './useSosNavigation';

/** Runs the hooks that open screens by themselves. The most urgent runs last, to end up on top. */
function AutomaticNavigation() {
  usePendingInvite();
  useNotificationTaps();
  useCheckNavigation();
  useSosNavigation();
  return null;
}

export function AppNavigation({ stage }: { stage: SessionStage }) {
  const { background } = useThemeColors();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
    [background],
  );
  // The navigator accepts a main screen only after it has applied the change of stage.
  const [areMainScreensReady, setAreMainScreensReady] = useState(false);

  function handleStateChange() {
    setAreMainScreensReady(navigationRef.getRootState()?.routeNames.includes('Tabs') ?? false);
    // The dialog is a native modal, and would otherwise cover an alert that has just opened.
    cancelConfirmation();
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      onReady={handleStateChange}
      onStateChange={handleStateChange}
    >
      <UiProviders>
        <ErrorBoundary renderFallback={(retry) => <RenderFailure onRetry={retry} />}>
          <RootNavigator stage={stage} />
          {stage === 'main' && areMainScreensReady && <AutomaticNavigation />}
          <SosHoldOverlay />
        </ErrorBoundary>
      </UiProviders>
    </NavigationContainer>
  );
}
