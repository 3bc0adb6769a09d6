import { fireEvent, screen } from '@testing-library/react-native';

import { buildGroup, GROUP_ID } from '@/test/builders';
import { buildSuccess } from '@/test/fakeHttpServer';
import { pressButton } from '@/test/pressButton';
import { renderScreen } from '@/test/renderScreen';
import { startApp } from '@/test/startApp';

import { GroupScreen } from './GroupScreen';
import { JoinGroupScreen } from './JoinGroupScreen';

test('timeout shares can be turned off before joining', async () => {
  const app = await startApp({ groups: [] });
  app.server.respond('POST /groups/join', buildSuccess(buildGroup()));
  await renderScreen(app, 'JoinGroup', JoinGroupScreen, { inviteCode: 'K7M2QX' });
  fireEvent.press(screen.getByRole('switch', { checked: true }));

  await pressButton('Join group');

  expect(app.server.listRequests('POST /groups/join')).toMatchObject([
    { body: { isTimeoutShareEnabled: false } },
  ]);
});

test('the map neither reads nor marks the viewer’s own position', async () => {
  const app = await startApp();

  await renderScreen(app, 'Group', GroupScreen, { groupId: GROUP_ID });

  expect(app.adapters.location.getCurrentFix).not.toHaveBeenCalled();
  expect(app.adapters.map.getViewProps().markers).toEqual([]);
});
