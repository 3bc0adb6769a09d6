import { screen } from '@testing-library/react-native';

import type { SosAlert } from '@/api/generated';
import * as AlertActionsModule from '@/components/sos/AlertActions';
import * as AlertHeadlineModule from '@/components/sos/AlertHeadline';
import { buildSosAlert, buildSosPoint, buildTime, LEO, SAM } from '@/test/builders';
import { pressButton } from '@/test/pressButton';
import { renderScreen } from '@/test/renderScreen';
import { runAndFlush } from '@/test/startApp';
import { skipTime, startSosApp, type SosTestApp } from '@/test/startSosApp';
import { HOUR_MS, MINUTE_MS } from '@/utils/time';

import { SosAlertScreen } from './SosAlertScreen';

const sosId = 'sos-1';

const openAlert = (app: SosTestApp) => renderScreen(app, 'SosAlert', SosAlertScreen, { sosId });
const listReceipts = (app: SosTestApp) => app.server.listRequests('POST /sos/:id/receipts');

async function renderAlert(overrides: Partial<SosAlert> = {}) {
  const app = await startSosApp({
    alerts: [buildSosAlert({ points: [buildSosPoint()], ...overrides })],
  });
  await openAlert(app);
  return app;
}

afterEach(() => jest.restoreAllMocks());

test('shows the newest point’s age, accuracy and battery level', async () => {
  await renderAlert({ points: [buildSosPoint({ accuracyM: 2_000, batteryPercent: 23 })] });

  expect(screen.getByLabelText('Maya, live')).toBeOnTheScreen();
  expect(screen.getByText(/^\d+ s ago$/)).toBeOnTheScreen();
  expect(screen.getByText('2.0 km')).toBeOnTheScreen();
  expect(screen.getByText('23%')).toBeOnTheScreen();
});

test('"live" becomes "No update for N min" after 60 s without a point', async () => {
  await renderAlert();

  await skipTime(3 * MINUTE_MS + 1_000);

  expect(screen.getByText('No update for 3 min')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Maya, live')).toBeNull();
});

test('reads "Lost contact" after 72 hours without a point', async () => {
  const at = buildTime(-73 * HOUR_MS);

  await renderAlert({ alertedAt: at, points: [buildSosPoint({ at })] });

  expect(screen.getByText('Lost contact')).toBeOnTheScreen();
});

test('ages are right when the viewer’s clock is 10 minutes slow', async () => {
  const app = await startSosApp();
  app.server.clockOffsetMs = 10 * MINUTE_MS;
  app.server.data.alerts = [
    buildSosAlert({ points: [buildSosPoint({ at: buildTime(8 * MINUTE_MS) })] }),
  ];

  await openAlert(app);

  expect(screen.getByText('No update for 2 min')).toBeOnTheScreen();
});

test('keeps the accuracy and the battery level beside an overdue update', async () => {
  const at = buildTime(-2 * MINUTE_MS);

  await renderAlert({ points: [buildSosPoint({ at, accuracyM: 8, batteryPercent: 23 })] });

  expect(screen.getByText('Accuracy 8 m · Battery 23%')).toBeOnTheScreen();
});

test('says "No location available" for an alert without points', async () => {
  await renderAlert({ points: [] });

  expect(screen.getByText('No location available')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open in Maps' })).toBeDisabled();
});

test('records the receipt only once the screen is visible', async () => {
  const app = await startSosApp({ alerts: [buildSosAlert()] });
  await app.setOnScreen(false);
  await openAlert(app);
  expect(listReceipts(app)).toHaveLength(0);

  await app.setOnScreen(true);

  expect(listReceipts(app)).toHaveLength(1);
});

test('records a new receipt after the sender alerts again', async () => {
  const app = await renderAlert();
  app.server.data.alerts = [buildSosAlert({ alertedAt: buildTime(1_000) })];

  await app.emitEvent('sos:start', { sosId });

  expect(listReceipts(app)).toHaveLength(2);
});

test('says that the sender has alerted again', async () => {
  const app = await renderAlert();
  app.server.data.alerts = [buildSosAlert({ alertedAt: buildTime(1_000) })];

  await app.emitEvent('sos:start', { sosId });

  expect(screen.getByText('Maya alerted everyone again')).toBeOnTheScreen();
});

test('"On my way" reads "Sending…" until the server has it', async () => {
  const app = await renderAlert();
  await app.setOnline(false);

  await pressButton('I’m on my way');

  expect(screen.getByRole('button', { name: 'Sending…' })).toBeOnTheScreen();
  expect(screen.queryByText(/on your way/)).toBeNull();
});

test('a reply queued before a resume leaves "On my way" available', async () => {
  const app = await renderAlert();
  await app.setOnline(false);
  await pressButton('I’m on my way');

  await runAndFlush(() =>
    app.services.alerts.applyAlert(buildSosAlert({ alertedAt: buildTime(1_000) })),
  );

  expect(screen.getByRole('button', { name: 'I’m on my way' })).toBeEnabled();
});

test('names the others who are on the way', async () => {
  await renderAlert({
    recipients: [SAM, LEO],
    receipts: [{ sosId, viewerId: LEO.userId, seenAt: buildTime(), replyType: 'on_my_way' }],
  });

  expect(screen.getByText('Marked as seen. Leo is on the way.')).toBeOnTheScreen();
});

test('hands the newest coordinates to the clipboard and to the maps app', async () => {
  const app = await renderAlert();
  await app.emitEvent('sos:point', {
    sosId,
    point: buildSosPoint({ sequenceNumber: 1, lat: 51.48, lng: 0 }),
  });

  await pressButton('Copy coordinates');
  await pressButton('Open in Maps');

  expect(app.adapters.share.copyText).toHaveBeenCalledWith('51.48000, 0.00000');
  expect(app.adapters.launcher.openMaps).toHaveBeenCalledWith({
    lat: 51.48,
    lng: 0,
    label: 'Maya',
  });
});

test('a new point re-renders only the map and its figures', async () => {
  const renderSpies = [
    jest.spyOn(AlertHeadlineModule, 'AlertHeadline'),
    jest.spyOn(AlertActionsModule, 'AlertActions'),
    jest.spyOn(AlertActionsModule, 'AlertLinks'),
  ];
  const app = await renderAlert();
  const getRenderCounts = () => renderSpies.map((spy) => spy.mock.calls.length);
  const countsBefore = getRenderCounts();
  const { markers } = app.adapters.map.getViewProps();

  await app.emitEvent('sos:point', {
    sosId,
    point: buildSosPoint({ sequenceNumber: 1, lat: -34.8, batteryPercent: 9 }),
  });

  expect(screen.getByText('9%')).toBeOnTheScreen();
  expect(app.adapters.map.getViewProps().markers).not.toBe(markers);
  expect(countsBefore).not.toContain(0);
  expect(getRenderCounts()).toEqual(countsBefore);
});

test('shows the sender’s reason when the alert ends', async () => {
  const app = await renderAlert();
  app.server.data.alerts = [
    buildSosAlert({ state: 'cancelled', cancelledAt: buildTime(), cancelReason: 'mistake' }),
  ];

  await app.emitEvent('sos:cancel', { sosId });

  expect(screen.getByRole('heading', { name: 'Maya’s SOS has ended' })).toBeOnTheScreen();
  expect(screen.getByText('“Sent by mistake”')).toBeOnTheScreen();
});

test('an alert opened after its cancel shows as ended, not live, and records no receipt', async () => {
  const app = await renderAlert({ state: 'cancelled', cancelledAt: buildTime() });

  expect(screen.getByRole('heading', { name: 'Maya’s SOS has ended' })).toBeOnTheScreen();
  expect(screen.queryByLabelText('Maya, live')).toBeNull();
  expect(listReceipts(app)).toEqual([]);
});

test('offers a retry when an uncached alert cannot be loaded', async () => {
  const app = await startSosApp();
  app.server.data.alerts = [buildSosAlert()];
  app.server.respondOnce('GET /sos/:id', 'networkError');
  await openAlert(app);

  await pressButton('Try again');

  expect(screen.getByRole('heading', { name: 'Maya needs help' })).toBeOnTheScreen();
});

test('says when the alert is no longer shared with the viewer', async () => {
  await openAlert(await startSosApp());

  expect(screen.getByText('This SOS is no longer available')).toBeOnTheScreen();
});
