import { screen } from '@testing-library/react-native';
import type { LocationAccess } from '@/adapters/types';
import { createFakeAdapters } from '@/test/fakeAdapters';
import { pressButton } from '@/test/pressButton';
import { renderScreen } from '@/test/renderScreen';
import { startApp } from '@/test/startApp';
import { LocationSettingsScreen } from './LocationSettingsScreen';

async function renderWithAccess(access: Partial<LocationAccess>) {
  const adapters = createFakeAdapters();
  Object.assign(adapters.location.access, access);
  await renderScreen(await startApp({ adapters }), 'LocationSettings', LocationSettingsScreen);
  return adapters;
}

test('shows the system prompt while it can still be shown', async () => {
  await renderWithAccess({ permission: 'undetermined' });

  await pressButton('Allow location');

  expect(screen.getByText('While using')).toBeOnTheScreen();
});

test('opens the system settings after a denial', async () => {
  const adapters = await renderWithAccess({ permission: 'denied', canAskAgain: false });

  await pressButton('Open phone settings');

  expect(adapters.launcher.openSystemSettings).toHaveBeenCalled();
});

test('says when location is off for the whole phone', async () => {
  await renderWithAccess({ areServicesEnabled: false });

  expect(screen.getByText('Off on this phone')).toBeOnTheScreen();
});

test('explains approximate location', async () => {
  await renderWithAccess({ isPrecise: false });

  expect(screen.getByText(/Precise location is off/)).toBeOnTheScreen();
});

test('has a timeout-share switch for each group', async () => {
  await renderWithAccess({});

  expect(screen.getByRole('switch', { name: 'Flat 4' })).toBeChecked();
});
