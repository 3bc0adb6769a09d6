import { render, screen } from '@testing-library/react-native';

import { App } from '@/App';
import { useHoldStore } from '@/components/sos/useSosHold';
import { buildLocationCheck, buildSosAlert, buildTime, LEO, SAM } from '@/test/builders';
import { pressButton } from '@/test/pressButton';
import { runAndFlush } from '@/test/startApp';
import { startSosApp, type SosTestApp } from '@/test/startSosApp';

import { navigationRef } from './navigationRef';

async function renderApp(app: SosTestApp) {
  render(<App services={app.services} />);
  await runAndFlush();
}

async function receiveAlert(app: SosTestApp, alert = buildSosAlert()) {
  app.server.data.alerts.push(alert);
  await app.emitEvent('sos:start', { sosId: alert.id });
}

const getRouteName = () => navigationRef.getCurrentRoute()?.name;

test('a cold start with no network returns to the user’s SOS', async () => {
  const app = await startSosApp();
  await app.setOnline(false);
  await app.holdSos();
  await app.restart();

  await renderApp(app);

  expect(getRouteName()).toBe('ActiveSos');
});

test('a cold start opens the newest unseen alert, with a way to the other', async () => {
  const earlier = buildSosAlert({ ...LEO, id: 'sos-2', alertedAt: buildTime(-5_000) });

  await renderApp(await startSosApp({ alerts: [earlier, buildSosAlert()] }));

  expect(screen.getByRole('heading', { name: 'Maya needs help' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Leo needs help/ })).toBeOnTheScreen();
});

test('an alert that the user has seen does not open by itself', async () => {
  const receipts = [{ sosId: 'sos-1', viewerId: SAM.userId, seenAt: buildTime() }];

  await renderApp(await startSosApp({ alerts: [buildSosAlert({ receipts })] }));

  expect(getRouteName()).toBe('Groups');
});

test('a minimised alert stays closed until the sender alerts again', async () => {
  const app = await startSosApp({ alerts: [buildSosAlert()] });
  await renderApp(app);
  await pressButton('Minimise');
  await app.emitEvent('sos:start', { sosId: 'sos-1' });
  expect(getRouteName()).toBe('Groups');

  app.server.data.alerts = [];
  await receiveAlert(app, buildSosAlert({ alertedAt: buildTime(1_000) }));

  expect(getRouteName()).toBe('SosAlert');
});

test('an alert opens over a location-check prompt', async () => {
  const app = await startSosApp();
  await renderApp(app);
  await app.emitEvent('locationCheck', buildLocationCheck());
  expect(getRouteName()).toBe('LocationCheckPrompt');

  await receiveAlert(app);

  expect(getRouteName()).toBe('SosAlert');
});

test('an alert does not cover the user’s own SOS, and is not marked as seen there', async () => {
  const app = await startSosApp();
  await renderApp(app);
  await app.holdSos();

  await receiveAlert(app);

  expect(getRouteName()).toBe('ActiveSos');
  expect(app.listSosWrites()).toEqual(['sos']);
});

test('an alert waits until a hold in progress has ended', async () => {
  const app = await startSosApp();
  await renderApp(app);
  await runAndFlush(() => useHoldStore.setState({ hold: { buttonId: 'button', x: 300, y: 700 } }));
  await receiveAlert(app);
  expect(getRouteName()).toBe('Groups');

  await runAndFlush(() => useHoldStore.setState({ hold: null }));

  expect(getRouteName()).toBe('SosAlert');
});
