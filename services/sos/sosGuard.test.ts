import { buildSosPoint, buildTime, GROUP_ID } from '@/test/builders';
import { buildSuccess } from '@/test/fakeHttpServer';
import { runAndFlush } from '@/test/startApp';
import { buildOwnAlert, buildUserWithPin, startSosApp, type SosTestApp } from '@/test/startSosApp';
import { HOUR_MS } from '@/utils/time';

type Action = (services: SosTestApp['services']) => Promise<unknown>;

test.each<[string, Action]>([
  ['setting a PIN', ({ pin }) => pin.setPin('1234')],
  ['changing the PIN', ({ pin }) => pin.setPin('1234', '4821')],
  ['removing the PIN', ({ pin }) => pin.removePin('4821')],
  ['requesting a reset code', ({ pin }) => pin.requestResetCode()],
  ['resetting the PIN', ({ pin }) => pin.resetPin('123456')],
  ['leaving a group', ({ groups }) => groups.leaveGroup(GROUP_ID)],
  ['removing pins', ({ groups }) => groups.removeMyLocations()],
  ['signing out another phone', ({ account }) => account.signOutPhone('session-2')],
  ['signing out', ({ session }) => session.signOut()],
  ['deleting the account', ({ session }) => session.deleteAccount()],
])('refuses %s during an unsent SOS', async (_, runAction) => {
  const app = await startSosApp();
  await app.setOnline(false);
  await app.holdSos();

  await expect(runAction(app.services)).rejects.toThrow('while your SOS is active');
});

function startWithSilentAlert(silenceMs: number) {
  const at = buildTime(-silenceMs);
  return startSosApp({
    alerts: [buildOwnAlert({ alertedAt: at, points: [buildSosPoint({ at })] })],
  });
}

test('allows leaving a group after 72 hours without a point', async () => {
  const app = await startWithSilentAlert(73 * HOUR_MS);
  app.server.respond('POST /groups/:id/leave', buildSuccess());

  await runAndFlush(() => app.services.groups.leaveGroup(GROUP_ID));

  expect(app.server.listRequests('POST /groups/:id/leave')).toHaveLength(1);
});

test('allows deleting the account after 72 hours without a point', async () => {
  const app = await startWithSilentAlert(73 * HOUR_MS);
  app.server.respond('DELETE /me', buildSuccess());

  await runAndFlush(() => app.services.session.deleteAccount());

  expect(app.server.listRequests('DELETE /me')).toHaveLength(1);
});

test('still needs the PIN to cancel after 72 hours without a point', async () => {
  const app = await startWithSilentAlert(73 * HOUR_MS);
  app.server.data.user = buildUserWithPin();
  await app.emitEvent('account', {});

  await expect(app.services.sos.cancelWithoutPin('safe')).rejects.toThrow('needs your PIN');
});

test('refuses leaving a group after 71 hours without a point', async () => {
  const app = await startWithSilentAlert(71 * HOUR_MS);

  await expect(app.services.groups.leaveGroup(GROUP_ID)).rejects.toThrow('SOS is active');
});

test('refuses resetting the PIN even after 72 hours without a point', async () => {
  const app = await startWithSilentAlert(73 * HOUR_MS);

  await expect(app.services.pin.requestResetCode()).rejects.toThrow('SOS is active');
});
