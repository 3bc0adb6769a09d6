import { screen } from '@testing-library/react-native';

import { buildGroup, buildLastLocation, buildMember, GROUP_ID, SAM } from '@/test/builders';
import { renderElement } from '@/test/renderScreen';
import { startApp } from '@/test/startApp';

import { SosEndedSummary } from './SosEndedSummary';

const queryRemoveButton = () => screen.queryByRole('button', { name: 'Remove my pin and trail' });

test('stops offering to remove a pin that another phone has removed', async () => {
  const sam = buildMember({ ...SAM, lastLocation: buildLastLocation({ userId: SAM.userId }) });
  const app = await startApp({ groups: [buildGroup({ members: [sam] })] });
  await renderElement(app, <SosEndedSummary />);
  app.server.data.groups = [buildGroup({ members: [buildMember(SAM)] })];

  await app.emitEvent('group', { groupId: GROUP_ID });

  expect(queryRemoveButton()).toBeNull();
});

test('offers the removal when the cached groups have no pin yet', async () => {
  await renderElement(await startApp(), <SosEndedSummary />);

  expect(queryRemoveButton()).toBeOnTheScreen();
});
