import { screen } from '@testing-library/react-native';
import { StatusBanners } from '@/components/banners/StatusBanners';

import { buildSosAlert, buildSosPoint, LEO } from '@/test/builders';
import { pressButton } from '@/test/pressButton';
import { renderElement } from '@/test/renderScreen';
import { openSheet } from '@/test/sheetActions';
import { runAndFlush, type AppOptions } from '@/test/startApp';
import { buildUserWithPin, startSosApp } from '@/test/startSosApp';

import { SignedOutSosNotice } from './SignedOutSosNotice';

async function renderExpiredSos(options?: AppOptions) {
  const app = await startSosApp(options);
  await app.holdSos();
  await app.expireSession();
  await renderElement(
    app,
    <>
      <StatusBanners />
      <SignedOutSosNotice />
    </>,
  );
  return app;
}

test('the sharing banner leads back to the user’s SOS', async () => {
  const app = await startSosApp();
  await app.holdSos();
  await app.deliverFixes(1);
  const navigation = await renderElement(app, <StatusBanners />);

  await pressButton(/Sharing your location live/);

  expect(navigation.getCurrentRoute()?.name).toBe('ActiveSos');
});

test('each received alert has a way back to it', async () => {
  const app = await startSosApp({
    alerts: [buildSosAlert(), buildSosAlert({ ...LEO, id: 'sos-2' })],
  });
  const navigation = await renderElement(app, <StatusBanners />);
  expect(screen.getByText('Maya needs help')).toBeOnTheScreen();

  await pressButton(/Leo needs help/);

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'SosAlert',
    params: { sosId: 'sos-2' },
  });
});

test('three alerts share one banner that lists them', async () => {
  const alerts = ['Ana', 'Ben', 'Cy'].map((name) =>
    buildSosAlert({ id: `sos-${name}`, userId: name, displayName: name }),
  );
  const navigation = await renderElement(await startSosApp({ alerts }), <StatusBanners />);

  await openSheet(/3 people need help/);
  await pressButton('Ben');

  expect(navigation.getCurrentRoute()?.params).toEqual({ sosId: 'sos-Ben' });
});

test('a queued cancel is marked "Sending…"', async () => {
  const app = await startSosApp();
  await app.holdSos();
  await app.setOnline(false);
  await renderElement(app, <StatusBanners />);

  await runAndFlush(() => app.services.sos.cancelWithoutPin('safe'));

  expect(screen.getByText(/doesn’t know yet that it has ended/)).toBeOnTheScreen();
});

test('after a 401 the banner stays, and "Stop sharing" stops location updates', async () => {
  const app = await renderExpiredSos();
  expect(screen.getByText('Your SOS is still on. Sign in again.')).toBeOnTheScreen();

  await pressButton('Stop sharing');

  expect(app.adapters.location.isUpdating).toBe(false);
});

test('after a 401 an SOS with a PIN has no "Stop sharing"', async () => {
  await renderExpiredSos({ user: buildUserWithPin() });

  expect(screen.getByText(/protected by a PIN/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Stop sharing' })).toBeNull();
});

test('after a 401 an SOS still offers the emergency call', async () => {
  const app = await renderExpiredSos();

  await pressButton('Call emergency services');

  expect(app.adapters.launcher.openDialler).toHaveBeenCalledWith('911');
});

test('offline, a received alert’s banner does not promise a live location', async () => {
  const app = await startSosApp({ alerts: [buildSosAlert({ points: [buildSosPoint()] })] });
  await renderElement(app, <StatusBanners />);
  expect(screen.getByText('See where they are, live')).toBeOnTheScreen();

  await app.setOnline(false);

  expect(screen.getByText('See where they last were')).toBeOnTheScreen();
});
