import { screen } from '@testing-library/react-native';

import type { PinRequest } from '@/api/generated';
import { buildFailure, buildSuccess } from '@/test/fakeHttpServer';
import { pressButton } from '@/test/pressButton';
import { renderScreen } from '@/test/renderScreen';
import { BEHIND_SHEET, enterPin, openSheet } from '@/test/sheetActions';
import type { AppOptions } from '@/test/startApp';
import { buildUserWithPin, computePinDigest, PIN, PIN_SALT, startSosApp } from '@/test/startSosApp';

import { PinScreen } from './PinScreen';

async function renderPinScreen(options?: AppOptions) {
  const app = await startSosApp(options);
  app.server.respond('PUT /me/pin', buildSuccess());
  app.server.respond('POST /me/pin/:action', buildSuccess());
  const navigation = await renderScreen(app, 'Pin', PinScreen);
  const getSavedPin = () => app.server.listRequests<PinRequest>('PUT /me/pin').at(-1)?.body;
  return Object.assign(app, { getSavedPin, navigation });
}

async function changePin(currentPin: string, newPin: string) {
  await openSheet('Change PIN');
  for (const pin of [currentPin, newPin, newPin]) await enterPin(pin);
}

test('set-up warns that "Forgot PIN" does not work during an SOS', async () => {
  await renderPinScreen();

  expect(
    screen.getByText(/doesn’t work during an SOS.*withdraw location permission/),
  ).toBeOnTheScreen();
});

test('a PIN entered twice is sent as a salted digest and is not stored', async () => {
  const app = await renderPinScreen();

  await openSheet('Set a PIN');
  await enterPin('907153');
  await enterPin('907153');

  const { pinSalt = '' } = app.getSavedPin() ?? {};
  const pinDigest = computePinDigest(pinSalt, '907153');
  expect(app.getSavedPin()).toEqual({ pinSalt, pinDigest });
  expect(app.adapters.storage.dumpContents()).not.toContain(pinDigest);
  expect(screen.getByText('Your PIN is on', BEHIND_SHEET)).toBeOnTheScreen();
});

test('two different entries save nothing and start again', async () => {
  const app = await renderPinScreen();

  await openSheet('Set a PIN');
  await enterPin('1234');
  await enterPin('1235');

  expect(screen.getByText('The two PINs didn’t match. Choose it again.')).toBeOnTheScreen();
  expect(app.getSavedPin()).toBeUndefined();
});

test.each([
  { digits: '123', expectedLabel: '3 digits entered', isDisabled: true },
  { digits: '1234567', expectedLabel: '6 digits entered', isDisabled: false },
])('pressing $digits gives $expectedLabel', async ({ digits, expectedLabel, isDisabled }) => {
  await renderPinScreen();
  await openSheet('Set a PIN');

  for (const digit of digits) await pressButton(digit);

  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Confirm PIN', disabled: isDisabled }),
  ).toBeOnTheScreen();
});

test('changing sends the current PIN’s digest and a new salt', async () => {
  const app = await renderPinScreen({ user: buildUserWithPin() });

  await changePin(PIN, '5555');

  expect(app.getSavedPin()?.currentPinDigest).toBe(computePinDigest(PIN_SALT, PIN));
  expect(app.getSavedPin()?.pinSalt).not.toBe(PIN_SALT);
});

test('changing refuses a wrong current PIN before it asks for a new one', async () => {
  const app = await renderPinScreen({ user: buildUserWithPin() });
  const refusal = buildFailure(403, 'pin_incorrect', { attemptsRemaining: 4 });
  app.server.respond('POST /me/pin/:action', refusal);

  await openSheet('Change PIN');
  await enterPin('0000');

  expect(screen.getByRole('heading', { name: 'Enter your current PIN' })).toBeOnTheScreen();
  expect(screen.getByText(/Wrong PIN/)).toBeOnTheScreen();
});

test('a lock met while changing shows its countdown at the current PIN', async () => {
  const app = await renderPinScreen({ user: buildUserWithPin() });
  app.server.respond('PUT /me/pin', buildFailure(429, 'pin_locked', { retryAfterSeconds: 42 }));

  await changePin(PIN, '5555');

  expect(screen.getByRole('heading', { name: 'Enter your current PIN' })).toBeOnTheScreen();
  expect(screen.getByText('Too many wrong tries. Try again in 0:42.')).toBeOnTheScreen();
});

test('removing takes the current PIN', async () => {
  const app = await renderPinScreen({ user: buildUserWithPin() });

  await openSheet('Remove PIN');
  await enterPin(PIN);

  expect(app.server.listRequests('POST /me/pin/remove')).toMatchObject([
    { body: { currentPinDigest: computePinDigest(PIN_SALT, PIN) } },
  ]);
  expect(screen.getByText('Set a PIN', BEHIND_SHEET)).toBeOnTheScreen();
});

test('"Forgot PIN" continues with a code that was sent seconds ago', async () => {
  const app = await renderPinScreen({ user: buildUserWithPin() });
  const refusal = buildFailure(429, 'verification_code_recent', { retryAfterSeconds: 20 });
  app.server.respond('POST /me/pin/:action', refusal);

  await pressButton(/Forgot PIN/);

  expect(app.navigation.getCurrentRoute()).toMatchObject({
    name: 'PinReset',
    params: { sentAtMs: Date.now() - 10_000 },
  });
});

test('during an SOS it offers no way to change, remove or reset the PIN', async () => {
  const app = await renderPinScreen({ user: buildUserWithPin() });

  await app.holdSos();

  expect(screen.getByText('Not while your SOS is on')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /(Change|Remove|Forgot) PIN/ })).toBeNull();
});
