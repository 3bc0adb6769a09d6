import { fireEvent, screen } from '@testing-library/react-native';

import type { GroupUpdateRequest } from '@/api/generated';
import { buildGroup, buildMember, buildSosAlert, GROUP_ID, SAM } from '@/test/builders';
import { buildFailure, buildSuccess } from '@/test/fakeHttpServer';
import { pressButton } from '@/test/pressButton';
import { renderScreen } from '@/test/renderScreen';
import { runAndFlush, startApp } from '@/test/startApp';

import { GroupSettingsScreen } from './GroupSettingsScreen';

const UPDATE_ROUTE = 'PATCH /groups/:id';
const LEAVE_ROUTE = 'POST /groups/:id/leave';

async function renderSettings(group = buildGroup()) {
  const app = await startApp({ groups: [group] });
  app.server.respond<GroupUpdateRequest>(UPDATE_ROUTE, ({ body }) =>
    buildSuccess({ ...group, ...body }),
  );
  app.server.respond(LEAVE_ROUTE, buildSuccess());
  const navigation = await renderScreen(app, 'GroupSettings', GroupSettingsScreen, {
    groupId: GROUP_ID,
  });
  return { app, navigation };
}

const typeName = (name: string) =>
  runAndFlush(() => void fireEvent.changeText(screen.getByLabelText('Group name'), name));
const toggleSwitch = () => runAndFlush(() => void fireEvent.press(screen.getByRole('switch')));

describe('renaming', () => {
  test('saves the trimmed name', async () => {
    const { app } = await renderSettings();

    await typeName('  The flat ');
    await pressButton('Save name');

    expect(app.server.listRequests(UPDATE_ROUTE)).toMatchObject([{ body: { name: 'The flat' } }]);
    expect(screen.queryByRole('button', { name: 'Save name' })).not.toBeOnTheScreen();
  });

  test('refuses a name of 51 characters without a request', async () => {
    const { app } = await renderSettings();

    await typeName('a'.repeat(51));
    await pressButton('Save name');

    expect(screen.getByRole('alert')).toHaveTextContent(/50 characters or fewer/);
    expect(app.server.listRequests(UPDATE_ROUTE)).toEqual([]);
  });

  test('keeps the input when the server cannot be reached', async () => {
    const { app } = await renderSettings();
    app.server.respond(UPDATE_ROUTE, 'networkError');

    await typeName('The flat');
    await pressButton('Save name');

    expect(screen.getByRole('alert')).toHaveTextContent(/Can’t reach Porchlight/);
    expect(screen.getByLabelText('Group name')).toHaveDisplayValue('The flat');
  });

  test('keeps the input when another member renames the group', async () => {
    const { app } = await renderSettings();
    await typeName('The flat');

    app.server.data.groups = [buildGroup({ name: 'Number 4' })];
    await app.emitEvent('group', { groupId: GROUP_ID });

    expect(screen.getByLabelText('Group name')).toHaveDisplayValue('The flat');
  });
});

describe('the timeout-share switch', () => {
  test('turns off once the server has stored that', async () => {
    const { app } = await renderSettings();

    await toggleSwitch();

    expect(app.server.listRequests(UPDATE_ROUTE)).toMatchObject([
      { body: { isTimeoutShareEnabled: false } },
    ]);
    expect(screen.getByRole('switch')).not.toBeChecked();
  });

  test('stays on, with a message, when the save fails', async () => {
    const { app } = await renderSettings();
    app.server.respond(UPDATE_ROUTE, 'networkError');

    await toggleSwitch();

    expect(screen.getByRole('switch')).toBeChecked();
    expect(screen.getByText(/Can’t reach Porchlight/)).toBeOnTheScreen();
  });
});

describe('leaving', () => {
  test('warns that the others may notice, and can be declined', async () => {
    const { app } = await renderSettings();

    await pressButton(/Leave group/);
    expect(screen.getByText(/the others may notice/)).toBeOnTheScreen();
    await pressButton('Stay');

    expect(app.server.listRequests(LEAVE_ROUTE)).toEqual([]);
  });

  test('warns the last member that the group will be deleted', async () => {
    await renderSettings(buildGroup({ members: [buildMember(SAM)] }));

    await pressButton(/Leave group/);

    expect(screen.getByText(/will be deleted/)).toBeOnTheScreen();
  });

  test('returns to the home screen', async () => {
    const { navigation } = await renderSettings();

    await pressButton(/Leave group/);
    await pressButton('Leave');

    expect(navigation.getCurrentRoute()?.name).toBe('Tabs');
  });

  test('asks for no confirmation during an SOS that this phone knows of', async () => {
    const app = await startApp({ alerts: [buildSosAlert(SAM)] });
    await renderScreen(app, 'GroupSettings', GroupSettingsScreen, { groupId: GROUP_ID });

    await pressButton(/Leave group/);

    expect(screen.getByText(/while your SOS is active/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Stay' })).toBeNull();
  });

  test('is refused during the user’s SOS', async () => {
    const { app, navigation } = await renderSettings();
    app.server.respond(LEAVE_ROUTE, buildFailure(409, 'sos_active'));

    await pressButton(/Leave group/);
    await pressButton('Leave');

    expect(screen.getByText(/while your SOS is active/)).toBeOnTheScreen();
    expect(navigation.getCurrentRoute()?.name).toBe('GroupSettings');
  });
});
