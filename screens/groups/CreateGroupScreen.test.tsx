import { fireEvent, screen } from '@testing-library/react-native';
import { buildGroup, GROUP_ID } from '@/test/builders';
import { buildSuccess, createHeldResponse } from '@/test/fakeHttpServer';
import { enterText } from '@/test/enterText';
import { pressButton } from '@/test/pressButton';
import { renderScreen } from '@/test/renderScreen';
import { runAndFlush, startApp } from '@/test/startApp';
import { CreateGroupScreen } from './CreateGroupScreen';

async function renderFilledForm(name = 'Flat 4') {
  const app = await startApp({ groups: [] });
  app.server.respond('POST /groups', ({ body }) =>
    buildSuccess(buildGroup({ ...body, id: GROUP_ID })),
  );
  const navigation = await renderScreen(app, 'CreateGroup', CreateGroupScreen);
  await enterText('Group name', name);
  return { app, navigation };
}

test('replaces the form with the new group’s invite', async () => {
  const { navigation } = await renderFilledForm();

  await pressButton('Create group');

  expect(navigation.getRootState()?.routes).toMatchObject([
    { name: 'Tabs' },
    { name: 'Invite', params: { groupId: GROUP_ID, isNewGroup: true } },
  ]);
});

test('sends the timeout-share switch, which starts on', async () => {
  const { app } = await renderFilledForm();
  fireEvent.press(screen.getByRole('switch', { checked: true }));

  await pressButton('Create group');

  expect(app.server.listRequests('POST /groups')).toMatchObject([
    { body: { name: 'Flat 4', isTimeoutShareEnabled: false } },
  ]);
});

test('refuses a name of 51 characters', async () => {
  await renderFilledForm('a'.repeat(51));

  await pressButton('Create group');

  expect(screen.getByRole('alert')).toHaveTextContent(/50 characters or fewer/);
});

test('keeps the name after a failure, so that a second press succeeds', async () => {
  const { app, navigation } = await renderFilledForm();
  app.server.respondOnce('POST /groups', 'networkError');
  await pressButton('Create group');
  expect(screen.getByRole('alert')).toHaveTextContent(/Can’t reach Porchlight/);

  await pressButton('Create group');

  expect(navigation.getCurrentRoute()?.name).toBe('Invite');
});

test.each([
  ['Keep editing', 'CreateGroup'],
  ['Discard', 'Tabs'],
])('going back with a name asks first, and "%s" leads to %s', async (label, expectedRouteName) => {
  const { navigation } = await renderFilledForm();

  await pressButton('Back');
  await pressButton(label);

  expect(navigation.getCurrentRoute()?.name).toBe(expectedRouteName);
});

test('an SOS alert that opened during the request stays on top', async () => {
  const { app, navigation } = await renderFilledForm();
  const { responder, release } = createHeldResponse();
  app.server.respond('POST /groups', responder);
  await pressButton('Create group');
  await runAndFlush(() => navigation.navigate('SosAlert', { sosId: 'sos-1' }));

  await runAndFlush(() => release(buildSuccess(buildGroup())));

  const routeNames = navigation.getRootState()?.routes.map((route) => route.name);
  expect(routeNames).toEqual(['Tabs', 'Invite', 'SosAlert']);
});
