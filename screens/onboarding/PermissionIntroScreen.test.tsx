import { screen } from '@testing-library/react-native';
import type { LocationAccess } from '@/adapters/types';
import { useSessionStore } from '@/store/sessionStore';
import { createFakeAdapters } from '@/test/fakeAdapters';
import { pressButton } from '@/test/pressButton';
import { renderScreen } from '@/test/renderScreen';
import { startApp } from '@/test/startApp';
import { PermissionIntroScreen } from './PermissionIntroScreen';

async function renderIntro(locationPermission: LocationAccess['permission'] = 'undetermined') {
  const adapters = createFakeAdapters();
  adapters.location.access.permission = locationPermission;
  adapters.notifications.access.permission = 'undetermined';
  const app = await startApp({ adapters, isSignedIn: false });
  await app.signIn();
  await renderScreen(app, 'PermissionIntro', PermissionIntroScreen);
  return adapters;
}

const hasCompletedOnboarding = () => useSessionStore.getState().hasCompletedOnboarding;

test('"Continue" asks for foreground location and notifications only', async () => {
  const { location, notifications } = await renderIntro();

  await pressButton('Continue');

  expect(location.access.permission).toBe('whileInUse');
  expect(notifications.access.permission).toBe('granted');
});

test('"Not now" completes onboarding without a system prompt', async () => {
  const { location, notifications } = await renderIntro();

  await pressButton('Not now');

  expect(hasCompletedOnboarding()).toBe(true);
  expect(location.requestForegroundPermission).not.toHaveBeenCalled();
  expect(notifications.requestPermission).not.toHaveBeenCalled();
});

test('offers sharing from a locked phone, switched off, once location is granted', async () => {
  await renderIntro();

  await pressButton('Continue');

  expect(screen.getByRole('switch')).not.toBeChecked();
});

test('skips the locked-phone offer when location is denied', async () => {
  await renderIntro('denied');

  await pressButton('Continue');

  expect(hasCompletedOnboarding()).toBe(true);
});
