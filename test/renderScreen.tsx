import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render } from '@testing-library/react-native';
import type { ComponentType, ReactElement } from 'react';

import { UiProviders } from '@/components/ui/UiProviders';
import type { RootStackParamList, ScreenProps } from '@/constants/routes';
import { ServicesContext } from '@/hooks/useServices';

import { runAndFlush, type TestApp } from './startApp';

type RouteName = keyof RootStackParamList;

// A record, so that a new route fails the type check until it is listed.
const ROUTES: Record<RouteName, true> = {
  ActiveSos: true,
  CreateGroup: true,
  DeleteAccount: true,
  DisplayName: true,
  Group: true,
  GroupSettings: true,
  HowSharingWorks: true,
  Invite: true,
  JoinGroup: true,
  LeaveGroup: true,
  LocationCheckPrompt: true,
  LocationSettings: true,
  Member: true,
  MissedCheck: true,
  NotificationSettings: true,
  PermissionIntro: true,
  Phones: true,
  Pin: true,
  PinReset: true,
  Profile: true,
  SignIn: true,
  SignInCode: true,
  SosAlert: true,
  Tabs: true,
  TestAlert: true,
};

const Stack = createNativeStackNavigator();
const EmptyScreen = () => null;

/**
 * Renders `Screen` as the route `name`, above the tabs. Every other route is an empty screen, so a
 * test asserts on navigation with the returned `getCurrentRoute()`.
 */
export async function renderScreen<Name extends RouteName>(
  app: TestApp,
  name: Name,
  Screen: ComponentType<ScreenProps<Name>>,
  params?: RootStackParamList[Name],
) {
  const navigationRef = createNavigationContainerRef<RootStackParamList>();
  const routes = [...(name === 'Tabs' ? [] : [{ name: 'Tabs' }]), { name, params }];

  render(
    <ServicesContext value={app.services}>
      <NavigationContainer ref={navigationRef} initialState={{ routes }}>
        <UiProviders>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            {Object.keys(ROUTES).map((routeName) => (
              <Stack.Screen
                key={routeName}
                name={routeName}
                component={routeName === name ? (Screen as ComponentType) : EmptyScreen}
              />
            ))}
          </Stack.Navigator>
        </UiProviders>
      </NavigationContainer>
    </ServicesContext>,
  );
  await runAndFlush();
  return navigationRef;
}

/** Renders a component or a tab's screen with the same providers. */
export function renderElement(app: TestApp, element: ReactElement) {
  return renderScreen(app, 'Tabs', () => element);
}
