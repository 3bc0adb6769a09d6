import { screen } from '@testing-library/react-native';
import {
  buildCheckIn,
  buildGroup,
  buildLastLocation,
  buildMember,
  buildSosAlert,
  buildTime,
  GROUP_ID,
  LEO,
  SAM,
} from '@/test/builders';
import { createHeldResponse } from '@/test/fakeHttpServer';
import { pressButton } from '@/test/pressButton';
import { renderElement } from '@/test/renderScreen';
import { openSheet } from '@/test/sheetActions';
import { advanceTime, runAndFlush, startApp, type AppOptions } from '@/test/startApp';
import { HOUR_MS, MINUTE_MS } from '@/utils/time';
import { GroupsScreen } from './GroupsScreen';

async function renderGroups(options?: AppOptions) {
  const app = await startApp(options);
  return { app, navigation: await renderElement(app, <GroupsScreen />) };
}

const getCard = (name: RegExp) => screen.getByRole('button', { name });

test.each([
  ['Create', 'CreateGroup'],
  ['Join', 'JoinGroup'],
])('with no group, "%s" opens %s', async (label, expectedRouteName) => {
  const { navigation } = await renderGroups({ groups: [] });
  expect(screen.getByText('Create or join a group')).toBeOnTheScreen();

  await pressButton(label);

  expect(navigation.getCurrentRoute()?.name).toBe(expectedRouteName);
});

test('shows a skeleton, not the empty state, until the first load finishes', async () => {
  const app = await startApp({ isSignedIn: false });
  app.server.respond('GET /groups', createHeldResponse().responder);
  await app.signIn();

  await renderElement(app, <GroupsScreen />);

  expect(screen.getByLabelText('Loading your groups')).toBeOnTheScreen();
});

test('"Try again" recovers from a failed first load', async () => {
  const app = await startApp({ isSignedIn: false });
  app.server.respond('GET /groups', 'networkError');
  await app.signIn();
  await renderElement(app, <GroupsScreen />);
  app.server.respond('GET /groups', { status: 200, body: { groups: [buildGroup()] } });

  await pressButton('Try again');

  expect(getCard(/Flat 4/)).toBeOnTheScreen();
});

test('a card shows the member count and opens its group', async () => {
  const { navigation } = await renderGroups();
  expect(getCard(/Flat 4/)).toHaveTextContent(/2 members/);

  await pressButton(/Flat 4/);

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'Group',
    params: { groupId: GROUP_ID },
  });
});

test('a card shows a check-in as it arrives, and then its age', async () => {
  const { app } = await renderGroups();

  await app.emitEvent('checkin', buildCheckIn({ placeLabel: 'Home' }));
  expect(screen.getByText('Maya checked in at Home · just now')).toBeOnTheScreen();

  await advanceTime(3.5 * MINUTE_MS);
  expect(screen.getByText('Maya checked in at Home · 3 min ago')).toBeOnTheScreen();
});

test('a card says whose status it shows when members differ', async () => {
  const members = [
    buildMember({ ...SAM, lastCheckInAt: buildTime() }),
    buildMember({ ...LEO, lastCheckTimedOutAt: buildTime(-MINUTE_MS) }),
  ];
  await renderGroups({ groups: [buildGroup({ members })] });

  expect(getCard(/Flat 4/)).toHaveTextContent(/No answer from Leo.*You checked in.*No answer/);
});

test('a group with an SOS comes first and names the sender', async () => {
  const members = [buildMember(SAM), buildMember({ ...LEO, safetyStatus: 'sos' })];
  await renderGroups({
    groups: [buildGroup(), buildGroup({ id: 'group-hikers', name: 'Hikers', members })],
    alerts: [buildSosAlert({ ...LEO, groupIds: ['group-hikers'] })],
  });

  const [firstCard] = screen.getAllByRole('button', { name: /2 members/ });

  expect(firstCard).toHaveTextContent(/Hikers.*Leo sent an SOS · just now/);
});

test('the hero shows the last check-in and how many groups see the pin', async () => {
  const member = buildMember({
    ...SAM,
    lastCheckInAt: buildTime(-2.5 * HOUR_MS),
    lastLocation: buildLastLocation({ userId: SAM.userId }),
  });

  await renderGroups({ groups: [buildGroup({ members: [member] }), buildGroup({ id: 'other' })] });

  expect(screen.getByText('You checked in 2 h ago')).toBeOnTheScreen();
  expect(screen.getByText(/^Your 12:00( PM)? pin is visible to 1 group$/)).toBeOnTheScreen();
});

test.each([
  { dayCounts: [3, 3], expectedText: 'Your pin from 3 days ago is visible to 2 groups' },
  { dayCounts: [0, 3], expectedText: 'Your pins are visible to 2 groups' },
])('the hero describes pins that are $dayCounts days old', async ({ dayCounts, expectedText }) => {
  const groups = dayCounts.map((dayCount, index) => {
    const lastLocation = buildLastLocation({ at: buildTime(-dayCount * 24 * HOUR_MS) });
    return buildGroup({ id: `group-${index}`, members: [buildMember({ ...SAM, lastLocation })] });
  });

  await renderGroups({ groups });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('during the user’s SOS, says that a check-in does not end it', async () => {
  await renderGroups({ alerts: [buildSosAlert(SAM)] });
  expect(screen.getByText('Your SOS is on')).toBeOnTheScreen();

  await openSheet('Check in');

  expect(screen.getByText('Checking in doesn’t end your SOS.')).toBeOnTheScreen();
});

test('the hero reads "Sending…" while a check-in is queued', async () => {
  const { app } = await renderGroups();
  await app.setOnline(false);

  await runAndFlush(() =>
    app.services.checkIns.checkIn({ groupIds: [GROUP_ID], isWithLocation: false }),
  );

  expect(screen.getByText('Sending…')).toBeOnTheScreen();
});

test('renders only some of 100 cards at first', async () => {
  const groups = Array.from({ length: 100 }, (_, index) => buildGroup({ id: `group-${index}` }));

  await renderGroups({ groups });

  expect(screen.getAllByText('Flat 4').length).toBeLessThan(20);
});
