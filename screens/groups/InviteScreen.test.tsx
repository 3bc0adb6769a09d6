import { screen } from '@testing-library/react-native';
import Svg from 'react-native-svg';
import { buildGroup, buildTime, GROUP_ID } from '@/test/builders';
import { buildSuccess } from '@/test/fakeHttpServer';
import { pressButton } from '@/test/pressButton';
import { renderScreen } from '@/test/renderScreen';
import { startApp, type TestApp } from '@/test/startApp';
import { parseInviteCode } from '@/utils/codes';
import { DAY_MS } from '@/utils/time';
import { InviteScreen } from './InviteScreen';

const NEW_CODE_LABEL = 'Invite code N E W 2 3 4';
const buildNewCodeResponse = () => buildSuccess(buildGroup({ inviteCode: 'NEW234' }));

async function renderInvite(startedApp?: TestApp) {
  const app = startedApp ?? (await startApp());
  await renderScreen(app, 'Invite', InviteScreen, { groupId: GROUP_ID });
  return app;
}

async function startAppWithExpiredCode() {
  const app = await startApp({ groups: [buildGroup({ inviteCodeExpiresAt: buildTime(-DAY_MS) })] });
  app.server.respond('POST /groups/:id/invite-code/renew', buildNewCodeResponse());
  return app;
}

test('says that newcomers see the pins and the history', async () => {
  await renderInvite();

  expect(screen.getByText(/see everyone’s pins and past check-ins/)).toBeOnTheScreen();
});

test('copies the code', async () => {
  const { adapters } = await renderInvite();

  await pressButton('Copy code');

  expect(adapters.share.copyText).toHaveBeenCalledWith('K7M2QX');
});

test('shares a message that the Join screen accepts whole', async () => {
  const { adapters } = await renderInvite();

  await pressButton('Share invite');

  expect(parseInviteCode(adapters.share.shareText.mock.lastCall?.[0] ?? '')).toBe('K7M2QX');
});

test('shares the QR code as a PNG file', async () => {
  const { adapters } = await renderInvite();
  screen.UNSAFE_getByType(Svg).instance.toDataURL = (onData: (data: string) => void) =>
    onData('cG5n');

  await pressButton('Share picture');

  expect(adapters.share.shareFile).toHaveBeenCalledWith(
    expect.objectContaining({ mimeType: 'image/png', content: 'cG5n', encoding: 'base64' }),
  );
});

test('replaces the code only after a confirmation', async () => {
  const app = await renderInvite();
  app.server.respond('POST /groups/:id/invite-code/replace', buildNewCodeResponse());
  await pressButton('Replace code');
  expect(app.server.listRequests('POST /groups/:id/invite-code/replace')).toEqual([]);

  await pressButton('Replace');

  expect(screen.getByLabelText(NEW_CODE_LABEL)).toBeOnTheScreen();
});

test('renews an expired code on opening', async () => {
  await renderInvite(await startAppWithExpiredCode());

  expect(screen.getByLabelText(NEW_CODE_LABEL)).toBeOnTheScreen();
});

test('withholds an expired code until a retry has renewed it', async () => {
  const app = await startAppWithExpiredCode();
  app.server.respondOnce('POST /groups/:id/invite-code/renew', 'networkError');
  await renderInvite(app);
  expect(screen.queryByRole('button', { name: 'Share invite' })).toBeNull();

  await pressButton('Try again');

  expect(screen.getByLabelText(NEW_CODE_LABEL)).toBeOnTheScreen();
});

test('says so when the user has left the group', async () => {
  await renderInvite(await startApp({ groups: [] }));

  expect(screen.getByText('You’re no longer in this group')).toBeOnTheScreen();
});
