import { screen } from '@testing-library/react-native';
import { useSessionStore } from '@/store/sessionStore';
import { buildConfig, GROUP_ID } from '@/test/builders';
import { createFakeAdapters } from '@/test/fakeAdapters';
import { pressButton } from '@/test/pressButton';
import { renderElement } from '@/test/renderScreen';
import { advanceTime, runAndFlush, startApp, type AppOptions, type TestApp } from '@/test/startApp';
import { startSosApp } from '@/test/startSosApp';
import { MINUTE_MS, SECOND_MS } from '@/utils/time';
import { StatusBanners } from './StatusBanners';

async function renderBanners(options?: AppOptions) {
  const app = await startApp(options);
  await renderElement(app, <StatusBanners isTabScreen />);
  return app;
}

function checkIn(app: TestApp, isWithLocation: boolean) {
  return runAndFlush(() => app.services.checkIns.checkIn({ groupIds: [GROUP_ID], isWithLocation }));
}

function createAdaptersWithoutNotifications() {
  const adapters = createFakeAdapters();
  adapters.notifications.access = { permission: 'denied', canAskAgain: false };
  return adapters;
}

test('a check-in with location shows the sharing banner until 5 s after delivery', async () => {
  const app = await renderBanners();

  await checkIn(app, true);
  await advanceTime(4 * SECOND_MS);
  expect(screen.getByText('Your location was shared once')).toBeOnTheScreen();

  await advanceTime(SECOND_MS);
  expect(screen.queryByText(/your location/i)).not.toBeOnTheScreen();
});

test('an undelivered check-in with location does not read as shared', async () => {
  const app = await renderBanners();
  await app.setOnline(false);

  await checkIn(app, true);

  expect(screen.getByText('with Flat 4 · Sending…')).toBeOnTheScreen();
  expect(screen.queryByText(/was shared/)).not.toBeOnTheScreen();
});

test('a check-in without location shows no sharing banner', async () => {
  const app = await renderBanners();

  await checkIn(app, false);

  expect(screen.queryByText(/your location/i)).not.toBeOnTheScreen();
});

test('the sharing banner of an SOS shows during onboarding, with no link to its screen', async () => {
  const app = await startSosApp();
  await app.holdSos();
  await app.deliverFixes(1);
  useSessionStore.setState({ hasCompletedOnboarding: false });

  await renderElement(app, <StatusBanners />);

  expect(screen.getByText('Sharing your location live')).toBeOnTheScreen();
  expect(screen.queryByRole('button')).toBeNull();
});

test('the offline banner gives the age of the cached data', async () => {
  const app = await renderBanners();

  await app.setOnline(false);
  await advanceTime(2.5 * MINUTE_MS);

  expect(screen.getByText('You’re offline · last synced 2 min ago')).toBeOnTheScreen();
});

test('the warning about denied notifications opens the system settings', async () => {
  const { adapters } = await renderBanners({ adapters: createAdaptersWithoutNotifications() });

  await pressButton('Turn on');

  expect(adapters.launcher.openSystemSettings).toHaveBeenCalled();
});

test('that warning goes when the user returns with notifications allowed', async () => {
  const app = await renderBanners({ adapters: createAdaptersWithoutNotifications() });
  expect(screen.getByText('You may miss alerts.')).toBeOnTheScreen();

  await app.setOnScreen(false);
  app.adapters.notifications.access.permission = 'granted';
  await app.setOnScreen(true);

  expect(screen.queryByText('You may miss alerts.')).not.toBeOnTheScreen();
});

test('warns when the server has no push relay', async () => {
  await renderBanners({ config: buildConfig({ isPushEnabled: false }) });

  expect(screen.getByText(/only while Porchlight is open/)).toBeOnTheScreen();
});

test('warns when the phone gives no push token', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const adapters = createFakeAdapters();
  adapters.notifications.getPushToken.mockRejectedValue(new Error('injected token failure'));

  await renderBanners({ adapters });

  expect(screen.getByText('Notifications can’t reach this phone')).toBeOnTheScreen();
});
