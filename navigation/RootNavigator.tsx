import { ErrorBoundary } from '@/components/shell/ErrorBoundary';
import { RenderFailure } from '@/components/shell/RenderFailure';
import type { SessionStage } from '@/hooks/useSessionStage';
import { DisplayNameScreen } from '@/screens/onboarding/DisplayNameScreen';
import { PermissionIntroScreen } from '@/screens/onboarding/PermissionIntroScreen';
import { SignInCodeScreen } from '@/screens/signIn/SignInCodeScreen';
import { SignInScreen } from '@/screens/signIn/SignInScreen';
import { renderCheckScreens } from './checkScreens';
import { renderGroupScreens } from './groupScreens';
import { renderSettingsScreens } from './settingsScreens';
import { renderSosScreens } from './sosScreens';
import { Stack } from './Stack';
import { TabNavigator } from './TabNavigator';

/** Only the screens of the current `stage` exist, so a change of stage discards the history. */
export function RootNavigator({ stage }: { stage: SessionStage }) {
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      // A screen that fails leaves the others usable, the SOS button among them.
      screenLayout={({ children, navigation }) => (
        <ErrorBoundary
          renderFallback={(retry) => (
            <RenderFailure
              onRetry={retry}
              onBack={navigation.canGoBack() ? () => navigation.goBack() : undefined}
            />
          )}
        >
          {children}
        </ErrorBoundary>
      )}
    >
      {stage === 'signIn' && (
        <>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
        </>
      )}
      {stage === 'displayName' && <Stack.Screen name="DisplayName" component={DisplayNameScreen} />}
      {stage === 'permissionIntro' && (
        <Stack.Screen name="PermissionIntro" component={PermissionIntroScreen} />
      )}
      {stage === 'main' && (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          {renderGroupScreens()}
          {renderCheckScreens()}
          {renderSosScreens()}
          {renderSettingsScreens()}
        </>
      )}
    </Stack.Navigator>
  );
}
