import { screen } from '@testing-library/react-native';
import { buildGroup, GROUP_ID } from '@/test/builders';
import { buildFailure, buildSuccess } from '@/test/fakeHttpServer';
import { enterText } from '@/test/enterText';
import { pressButton } from '@/test/pressButton';
import { renderScreen } from '@/test/renderScreen';
import { startApp } from '@/test/startApp';
import { JoinGroupScreen } from './JoinGroupScreen';

const GROUP_ROUTE = { name: 'Group', params: { groupId: GROUP_ID } };

async function renderJoin(inviteCode?: string) {
  const app = await startApp({ groups: [] });
  app.server.respond('POST /groups/join', buildSuccess(buildGroup()));
  return { app, navigation: await renderScreen(app, 'JoinGroup', JoinGroupScreen, { inviteCode }) };
}

test.each(['k7m-2qx', ' K7M 2QX ', 'Join my group!\nhttps://porchlight.test/join/K7M2QX'])(
  'joins with K7M2QX when %j is entered',
  async (text) => {
    const { app } = await renderJoin();

    await enterText('Invite code', text);
    await pressButton('Join group');

    expect(app.server.listRequests('POST /groups/join')).toMatchObject([
      { body: { inviteCode: 'K7M2QX', isTimeoutShareEnabled: true } },
    ]);
  },
);

test('a code from a link is filled in, and joining still takes a tap', async () => {
  const { app, navigation } = await renderJoin('K7M2QX');
  expect(app.server.listRequests('POST /groups/join')).toEqual([]);

  await pressButton('Join group');

  expect(navigation.getCurrentRoute()).toMatchObject(GROUP_ROUTE);
});

test('explains pasted text that holds no code', async () => {
  await renderJoin();

  await enterText('Invite code', 'See you on Sunday');

  expect(screen.getByRole('alert')).toHaveTextContent(/6 characters/);
});

test('shows "Code not found" and keeps the code', async () => {
  const { app } = await renderJoin('K7M2QX');
  app.server.respond('POST /groups/join', buildFailure(404, 'invite_code_not_found'));

  await pressButton('Join group');

  expect(screen.getByText('Code not found')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('K7M2QX')).toBeOnTheScreen();
});

test('shows "Already a member" and offers that group', async () => {
  const { app, navigation } = await renderJoin('K7M2QX');
  const refusal = buildFailure(409, 'already_member', { groupId: GROUP_ID });
  app.server.respond('POST /groups/join', refusal);
  await pressButton('Join group');
  expect(screen.getByText('Already a member')).toBeOnTheScreen();

  await pressButton('Go to group');

  expect(navigation.getCurrentRoute()).toMatchObject(GROUP_ROUTE);
});

test('"Already a member" hides the sharing switch, which would change nothing', async () => {
  const { app } = await renderJoin('K7M2QX');
  const refusal = buildFailure(409, 'already_member', { groupId: GROUP_ID });
  app.server.respond('POST /groups/join', refusal);

  await pressButton('Join group');

  expect(screen.queryByRole('switch')).toBeNull();
});
