import { screen } from '@testing-library/react-native';

import * as ReceiptListModule from '@/components/sos/ReceiptList';
import { buildTime, LEO, MAYA } from '@/test/builders';
import { buildFailure, buildSuccess } from '@/test/fakeHttpServer';
import { pressButton } from '@/test/pressButton';
import { renderScreen } from '@/test/renderScreen';
import { BEHIND_SHEET, enterPin, openSheet } from '@/test/sheetActions';
import type { AppOptions } from '@/test/startApp';
import {
  buildOwnAlert,
  buildUserWithPin,
  PIN,
  skipTime,
  startSosApp,
  type SosTestApp,
} from '@/test/startSosApp';
import { formatClockTime } from '@/utils/time';

import { ActiveSosScreen } from './ActiveSosScreen';

async function renderAfterHold(options?: AppOptions, prepare?: (app: SosTestApp) => unknown) {
  const app = await startSosApp(options);
  await prepare?.(app);
  await app.holdSos();
  await renderScreen(app, 'ActiveSos', ActiveSosScreen);
  return app;
}

const goOffline = (app: SosTestApp) => app.setOnline(false);
const queryTextButton = () => screen.queryByRole('button', { name: 'Text my location' });

async function chooseSafe() {
  await openSheet('Cancel SOS');
  await pressButton('I’m safe');
}

afterEach(() => jest.restoreAllMocks());

test('says that nobody has been alerted until the server has the SOS', async () => {
  const app = await renderAfterHold({}, goOffline);
  expect(
    screen.getByRole('heading', { name: 'Sending… Nobody has been alerted yet' }),
  ).toBeOnTheScreen();

  await app.setOnline(true);

  expect(screen.getByRole('heading', { name: 'SOS is on' })).toBeOnTheScreen();
});

test('confirms that a second hold alerted everyone again', async () => {
  const app = await renderAfterHold();

  await app.holdSos();

  expect(screen.getByText('Your groups were alerted again')).toBeOnTheScreen();
});

test('does not call an unsent position live', async () => {
  const app = await renderAfterHold({}, goOffline);

  await app.deliverFixes(1);

  expect(screen.getByLabelText('You, not sent yet')).toBeOnTheScreen();
  expect(screen.queryByText('Sharing your location live')).toBeNull();
});

test('shows the unsent position again after a restart', async () => {
  const app = await startSosApp();
  await goOffline(app);
  await app.holdSos();
  await app.deliverFixes(2);
  await app.restart();

  await renderScreen(app, 'ActiveSos', ActiveSosScreen);

  expect(screen.getByLabelText('You, not sent yet')).toBeOnTheScreen();
});

test('offers a text with the coordinates and their time after 10 s unsent', async () => {
  const app = await renderAfterHold({}, goOffline);
  await app.deliverFixes(1);
  const fixTime = formatClockTime(Date.now());
  await skipTime(8_000);
  expect(queryTextButton()).toBeNull();

  await skipTime(2_000);
  await pressButton('Text my location');

  expect(app.adapters.launcher.openSmsComposer).toHaveBeenCalledWith(
    `SOS. I need help. At ${fixTime} I was at -34.89978, -56.16000 (within 12 m).`,
  );
});

test('says that the location is not getting through after 60 s without an upload', async () => {
  const app = await renderAfterHold();
  await app.deliverFixes(1);
  await goOffline(app);
  await app.deliverFixes(1);
  await skipTime(57_000);
  expect(screen.getByText('with Flat 4 · sent 58 s ago')).toBeOnTheScreen();

  await skipTime(3_000);

  expect(screen.getByText('Your location isn’t getting through')).toBeOnTheScreen();
  expect(queryTextButton()).toBeOnTheScreen();
});

test('names the cause when the phone gets no fix for 60 s', async () => {
  await renderAfterHold();

  await skipTime(61_000);

  expect(screen.getByText(/Your phone can’t tell where it is/)).toBeOnTheScreen();
});

test.each([
  [{ permission: 'denied', canAskAgain: false }, 'Porchlight isn’t allowed to use your location.'],
  [{ areServicesEnabled: false }, 'Location is switched off on this phone.'],
] as const)('with access %j, says why and links to system settings', async (access, message) => {
  const app = await renderAfterHold({}, (each) =>
    each.restart(() => Object.assign(each.adapters.location.access, access)),
  );
  expect(screen.getByText('No location available')).toBeOnTheScreen();
  expect(screen.getByText(message)).toBeOnTheScreen();

  await pressButton('Settings');

  expect(app.adapters.launcher.openSystemSettings).toHaveBeenCalled();
});

test('offers to try again when location updates fail to start', async () => {
  const app = await renderAfterHold({}, (each) =>
    each.adapters.location.startUpdates.mockRejectedValueOnce(new Error('Service not allowed')),
  );

  await pressButton('Try again');

  expect(app.adapters.location.isUpdating).toBe(true);
});

test('lists who has seen it with the time and reply, and who has not', async () => {
  const seenAt = buildTime();
  const receipt = {
    sosId: 'sos-own',
    viewerId: MAYA.userId,
    seenAt,
    replyType: 'on_my_way',
  } as const;
  const app = await startSosApp({
    alerts: [buildOwnAlert({ recipients: [MAYA, LEO], receipts: [receipt] })],
  });

  await renderScreen(app, 'ActiveSos', ActiveSosScreen);

  expect(screen.getByText('Seen by 1 of 2')).toBeOnTheScreen();
  expect(screen.getByText(`Seen ${formatClockTime(seenAt)}`)).toBeOnTheScreen();
  expect(screen.getByText('On my way')).toBeOnTheScreen();
  expect(screen.getByText('Not seen yet: Leo')).toBeOnTheScreen();
});

test('a new point moves the trail without re-rendering the receipts', async () => {
  const renderReceipts = jest.spyOn(ReceiptListModule, 'ReceiptList');
  const app = await renderAfterHold();
  await app.deliverFixes(1);
  const { markers } = app.adapters.map.getViewProps();
  const renderCount = renderReceipts.mock.calls.length;

  await app.deliverFixes(3);

  expect(app.adapters.map.getViewProps().markers).not.toBe(markers);
  expect(renderCount).toBeGreaterThan(0);
  expect(renderReceipts).toHaveBeenCalledTimes(renderCount);
});

test('keeps its buttons when the map fails to render', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const app = await renderAfterHold();
  app.adapters.map.MapView = () => {
    throw new Error('No graphics context');
  };

  await app.deliverFixes(1);

  expect(screen.getByText('The map couldn’t be shown')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Cancel SOS' })).toBeOnTheScreen();
});

test('opens the dialler with the region’s number, and says that it calls nobody itself', async () => {
  const app = await renderAfterHold({}, (each) =>
    each.adapters.device.getRegionCode.mockReturnValue('GB'),
  );

  await pressButton(/Call emergency services|Emergency call/);

  expect(app.adapters.launcher.openDialler).toHaveBeenCalledWith('999');
  expect(screen.getByText('Porchlight doesn’t contact emergency services.')).toBeOnTheScreen();
});

test('after cancelling, offers to remove the pin and trail', async () => {
  const app = await renderAfterHold();
  app.server.respond('DELETE /me/locations', buildSuccess());
  await chooseSafe();

  await pressButton('Remove my pin and trail');
  await pressButton('Remove');

  expect(screen.getByText(/Your map pin and trail are removed/)).toBeOnTheScreen();
});

test('after cancelling with no point shared, does not claim that a pin is visible', async () => {
  await renderAfterHold();

  await chooseSafe();

  expect(screen.getByText(/Any map pin and trail from this SOS/)).toBeOnTheScreen();
});

test('after cancelling offline, does not claim that the groups were told', async () => {
  const app = await renderAfterHold();
  await goOffline(app);

  await chooseSafe();

  expect(
    screen.getByText(/Once there’s a connection, anyone who was alerted will be told/),
  ).toBeOnTheScreen();
});

describe('with a PIN', () => {
  async function openKeypad() {
    const app = await renderAfterHold({ user: buildUserWithPin() });
    await chooseSafe();
    return app;
  }

  test('a wrong PIN says how many tries are left', async () => {
    await openKeypad();

    await enterPin('0000');

    expect(screen.getByText('Wrong PIN. 4 tries left.')).toBeOnTheScreen();
  });

  test('the lock counts down from 60 s, and then the right PIN ends the SOS', async () => {
    const app = await openKeypad();
    app.server.respondOnce(
      'POST /sos/:id/cancel',
      buildFailure(403, 'pin_incorrect', { attemptsRemaining: 0, retryAfterSeconds: 60 }),
    );
    await enterPin('0000');
    await skipTime(8_000);
    expect(screen.getByText(/^Too many wrong tries. Try again in 0:5[23].$/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: '4' })).toBeDisabled();

    await skipTime(53_000);
    await enterPin(PIN);

    expect(screen.getByText('Your SOS has ended', BEHIND_SHEET)).toBeOnTheScreen();
  });

  test('offline, it says that cancelling needs a connection and keeps the digits', async () => {
    const app = await openKeypad();
    await goOffline(app);

    await enterPin(PIN);

    expect(screen.getByText('Cancelling with a PIN needs a connection.')).toBeOnTheScreen();
    expect(screen.getByLabelText('4 digits entered')).toBeOnTheScreen();
  });

  test('the connection error disappears on reconnecting', async () => {
    const app = await openKeypad();
    await goOffline(app);
    await enterPin(PIN);
    expect(screen.getByText(/Can’t reach Porchlight/)).toBeOnTheScreen();

    await app.setOnline(true);

    expect(screen.queryByText(/Can’t reach Porchlight/)).toBeNull();
  });

  test('"Can’t cancel?" explains withdrawing location permission', async () => {
    await openKeypad();

    await pressButton('Can’t cancel?');

    expect(screen.getByText(/withdraw Porchlight’s location permission/)).toBeOnTheScreen();
  });
});
