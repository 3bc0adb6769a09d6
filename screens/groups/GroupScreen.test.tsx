import { act, screen } from '@testing-library/react-native';

import type { Group } from '@/api/generated';
import { useGroupsStore } from '@/store/groupsStore';
import {
  buildCheckIn,
  buildGroup,
  buildLastLocation,
  buildLocationCheck,
  buildMember,
  buildTime,
  GROUP_ID,
  LEO,
  MAYA,
  SAM,
} from '@/test/builders';
import { pressButton } from '@/test/pressButton';
import { renderScreen } from '@/test/renderScreen';
import { advanceTime, runAndFlush, startApp } from '@/test/startApp';
import { MINUTE_MS, SECOND_MS } from '@/utils/time';

import { GroupScreen } from './GroupScreen';

/** Maya has a pin; Sam and Leo have never shared. */
function buildFlat(overrides: Partial<Group> = {}): Group {
  const at = buildTime();
  const maya = buildMember({ lastCheckInAt: at, lastLocation: buildLastLocation({ at }) });
  return buildGroup({ members: [buildMember(SAM), maya, buildMember(LEO)], ...overrides });
}

async function renderGroup(groups = [buildFlat()]) {
  const app = await startApp({ groups });
  const navigation = await renderScreen(app, 'Group', GroupScreen, { groupId: GROUP_ID });
  return { app, navigation };
}

const getRow = (name: string) => screen.getByRole('button', { name: new RegExp(`^${name}\\. `) });
const queryPin = (name: string) => screen.queryByRole('button', { name: new RegExp(`^${name}, `) });

test('a member who has never shared is in the list only', async () => {
  await renderGroup();

  expect(getRow('Leo')).toHaveTextContent(/No check-in yet/);
  expect(queryPin('Leo')).not.toBeOnTheScreen();
});

test('counts the members when the resting list cannot show them all', async () => {
  const members = Array.from({ length: 12 }, (_, index) =>
    buildMember({ userId: `user-${index}` }),
  );

  await renderGroup([buildGroup({ members })]);

  expect(screen.getByText('12 members', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('a row says what the map shows of that member', async () => {
  await renderGroup();

  expect(getRow('Maya')).toHaveAccessibleName('Maya. OK. Checked in just now. Pin within 12 m');
});

test('a shared location appears as a pin', async () => {
  const { app } = await renderGroup();

  await app.emitEvent('lastLocation', buildLastLocation({ userId: LEO.userId }));

  expect(queryPin('Leo')).toHaveAccessibleName('Leo, just now');
});

test('a check-in without location leaves the pin and its age alone', async () => {
  const { app } = await renderGroup();
  await advanceTime(MINUTE_MS + 10 * SECOND_MS);

  await app.emitEvent('checkin', buildCheckIn());

  expect(getRow('Maya')).toHaveTextContent(/Checked in just now · no location/);
  expect(queryPin('Maya')).toHaveAccessibleName('Maya, 1 min ago');
});

test('explains a map with no pins', async () => {
  await renderGroup([buildGroup()]);

  expect(screen.getByText('No pins yet')).toBeOnTheScreen();
});

test('counts down a pending check', async () => {
  const { app } = await renderGroup();
  await app.emitEvent(
    'locationCheck',
    buildLocationCheck({ requesterId: SAM.userId, targetId: LEO.userId }),
  );

  await advanceTime(18 * SECOND_MS);

  expect(getRow('Leo')).toHaveTextContent(/Pending check · 4:4[23]/);
});

describe('selection', () => {
  test.each([
    ['row', /^Maya\. /],
    ['pin', /^Maya, /],
  ])('a tap on the %s selects both the row and the pin', async (_, buttonName) => {
    await renderGroup();

    await pressButton(buttonName);

    expect(getRow('Maya')).toBeSelected();
    expect(queryPin('Maya')).toBeSelected();
  });

  test('a tap on the map clears it', async () => {
    const { app } = await renderGroup();
    await pressButton(/^Maya, /);

    act(() => app.adapters.map.getViewProps().onPress());

    expect(getRow('Maya')).not.toBeSelected();
  });

  test('the selected row leads to the member', async () => {
    const { navigation } = await renderGroup();
    await pressButton(/^Maya\. /);

    await pressButton('Details for Maya');

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'Member',
      params: { groupId: GROUP_ID, userId: MAYA.userId },
    });
  });

  test('a row with no pin leads straight to the member', async () => {
    const { navigation } = await renderGroup();

    await pressButton(/^Leo\. /);

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'Member',
      params: { userId: LEO.userId },
    });
  });

  test('a pin selected among 200 members brings its row to the top', async () => {
    const guests = Array.from({ length: 199 }, (_, index) =>
      buildMember({ userId: `guest-${index}`, displayName: `Guest ${index}` }),
    );
    await renderGroup([
      buildGroup({
        members: [...guests, buildMember({ ...SAM, lastLocation: buildLastLocation() })],
      }),
    ]);

    await pressButton(/^You, /);

    expect(screen.getAllByRole('button', { name: /^(You|Guest \d+)\. / })[0]).toBe(getRow('You'));
  });
});

describe('offline', () => {
  test('keeps the cached pins, and gives their age', async () => {
    const { app } = await renderGroup();

    await app.setOnline(false);
    await advanceTime(2 * MINUTE_MS + 10 * SECOND_MS);

    expect(screen.getByText(/You’re offline.*2 min ago/)).toBeOnTheScreen();
    expect(queryPin('Maya')).toHaveAccessibleName('Maya, 2 min ago');
  });

  test('marks a queued check-in "Sending…" until it is delivered', async () => {
    const { app } = await renderGroup();
    await app.setOnline(false);

    await runAndFlush(() =>
      app.services.checkIns.checkIn({ groupIds: [GROUP_ID], isWithLocation: false }),
    );
    expect(getRow('You')).toHaveAccessibleName('You. Sending…. Waiting for a connection');

    await app.setOnline(true);
    await advanceTime(MINUTE_MS);
    expect(getRow('You')).not.toHaveTextContent(/Sending…/);
  });
});

test('a lone member is offered the invite', async () => {
  const { navigation } = await renderGroup([buildGroup({ members: [buildMember(SAM)] })]);

  await pressButton(/Invite your people/);

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'Invite',
    params: { groupId: GROUP_ID },
  });
});

test('the menu switches to another group', async () => {
  await renderGroup([buildFlat(), buildGroup({ id: 'group-family', name: 'Family' })]);
  await pressButton('Flat 4, group menu');
  await advanceTime(SECOND_MS);

  await pressButton(/Family/);

  expect(screen.getByRole('button', { name: 'Family, group menu' })).toBeOnTheScreen();
  expect(queryPin('Maya')).not.toBeOnTheScreen();
});

test('the menu lists ten other groups and leads to the rest', async () => {
  const otherGroups = Array.from({ length: 11 }, (_, index) =>
    buildGroup({ id: `group-${index}`, name: `Club ${index}` }),
  );
  const { navigation } = await renderGroup([buildFlat(), ...otherGroups]);
  await pressButton('Flat 4, group menu');
  await advanceTime(SECOND_MS);
  expect(screen.getAllByText(/^Club/)).toHaveLength(10);

  await pressButton('All your groups');

  expect(navigation.getCurrentRoute()?.name).toBe('Tabs');
});

test('drops the map when the user has left on another phone', async () => {
  const { app } = await renderGroup();

  app.server.data.groups = [];
  await app.emitEvent('group', { groupId: GROUP_ID });

  expect(screen.getByText('You’re no longer in this group')).toBeOnTheScreen();
  expect(queryPin('Maya')).not.toBeOnTheScreen();
});

test('the SOS button is there while the group cannot be loaded', async () => {
  await renderGroup([]);

  act(() => useGroupsStore.setState({ loadStatus: 'failed' }));

  expect(screen.getByRole('button', { name: 'SOS, hold to send' })).toBeOnTheScreen();
});
