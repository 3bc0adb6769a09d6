import { fireEvent, screen } from '@testing-library/react-native';

import type { LocationFix } from '@/adapters/types';
import type { CheckInRequest, Group } from '@/api/generated';
import { buildFix, buildGroup, GROUP_ID } from '@/test/builders';
import { pressButton } from '@/test/pressButton';
import { renderElement } from '@/test/renderScreen';
import { advanceTime, runAndFlush, startApp, type TestApp } from '@/test/startApp';
import { HOUR_MS, SECOND_MS } from '@/utils/time';

import { CheckInSheet } from './CheckInSheet';

const FAMILY_ID = 'group-family';

async function openSheet(groupId?: string, otherGroups: Group[] = []) {
  const app = await startApp({
    groups: [buildGroup(), buildGroup({ id: FAMILY_ID, name: 'Family' }), ...otherGroups],
  });
  const onClose = jest.fn();
  await renderElement(app, <CheckInSheet isVisible groupId={groupId} onClose={onClose} />);
  await advanceTime(SECOND_MS);
  const listCheckIns = () =>
    app.server.listRequests<CheckInRequest>('POST /checkins').map(({ body }) => body);
  return { app, onClose, listCheckIns };
}

const pressControl = (role: string, name: string) =>
  runAndFlush(() => void fireEvent.press(screen.getByRole(role, { name })));

/** Returns a function that delivers the fix. */
function holdFix(app: TestApp) {
  let resolveFix: (fix: LocationFix) => void;
  app.adapters.location.getCurrentFix.mockReturnValue(
    new Promise((resolve) => (resolveFix = resolve)),
  );
  return () => runAndFlush(async () => resolveFix(buildFix()));
}

async function setLocationPermission(app: TestApp, permission: 'denied' | 'whileInUse') {
  await app.setOnScreen(false);
  app.adapters.location.access.permission = permission;
  await app.setOnScreen(true);
}

test('"With location" sends a fix to all groups, with no place label, and closes', async () => {
  const { onClose, listCheckIns } = await openSheet(GROUP_ID);

  await pressButton('With location');

  expect(listCheckIns()).toMatchObject([{ groupIds: [GROUP_ID, FAMILY_ID], lat: buildFix().lat }]);
  expect(listCheckIns()[0]).not.toHaveProperty('placeLabel');
  expect(onClose).toHaveBeenCalled();
});

test('"Without location" never reads the location', async () => {
  const { app, listCheckIns } = await openSheet();

  await pressButton('Without location');

  expect(listCheckIns()[0]).not.toHaveProperty('lat');
  expect(app.adapters.location.getCurrentFix).not.toHaveBeenCalled();
});

test('a second tap while the sheet closes sends nothing more', async () => {
  const { listCheckIns } = await openSheet();

  await pressButton('Without location');
  await pressButton('Without location');

  expect(listCheckIns()).toHaveLength(1);
});

describe('place labels', () => {
  test('sends the chosen label', async () => {
    const { listCheckIns } = await openSheet();

    await pressControl('checkbox', 'Work');
    await pressButton('Without location');

    expect(listCheckIns()).toMatchObject([{ placeLabel: 'Work' }]);
  });

  test('sends a typed label, trimmed', async () => {
    const { listCheckIns } = await openSheet();
    await pressControl('checkbox', 'Other');

    fireEvent.changeText(screen.getByLabelText('Where are you?'), ' Library ');
    await pressButton('Without location');

    expect(listCheckIns()).toMatchObject([{ placeLabel: 'Library' }]);
  });

  test('refuses a typed label of 41 characters', async () => {
    const { listCheckIns } = await openSheet();
    await pressControl('checkbox', 'Other');

    fireEvent.changeText(screen.getByLabelText('Where are you?'), 'a'.repeat(41));
    await pressButton('Without location');

    expect(screen.getByRole('alert')).toHaveTextContent(/40 characters or fewer/);
    expect(listCheckIns()).toEqual([]);
  });
});

describe('with "All my groups" off', () => {
  test('a group’s sheet posts to that group only', async () => {
    const { listCheckIns } = await openSheet(GROUP_ID);

    await pressControl('switch', 'All my groups');
    await pressButton('With location');

    expect(listCheckIns()).toMatchObject([{ groupIds: [GROUP_ID] }]);
  });

  test('the home screen’s sheet posts to the chosen groups only', async () => {
    const { listCheckIns } = await openSheet();

    await pressControl('switch', 'All my groups');
    await pressControl('checkbox', 'Family');
    await pressButton('With location');

    expect(listCheckIns()).toMatchObject([{ groupIds: [FAMILY_ID] }]);
  });

  test('the home screen’s sheet asks for at least one group', async () => {
    await openSheet();

    await pressControl('switch', 'All my groups');
    await pressButton('With location');

    expect(screen.getByRole('alert')).toHaveTextContent(/Choose at least one group/);
  });
});

describe('choosing among 100 groups', () => {
  async function openChooser() {
    const otherGroups = Array.from({ length: 98 }, (_, index) =>
      buildGroup({ id: `group-cafe-${index}`, name: `Café ${index}` }),
    );
    const sheet = await openSheet(undefined, otherGroups);
    await pressControl('switch', 'All my groups');
    return sheet;
  }
  const searchGroups = (query: string) =>
    fireEvent.changeText(screen.getByLabelText('Find a group'), query);

  test('offers only the first few', async () => {
    await openChooser();

    expect(screen.getAllByRole('checkbox', { name: /Café/ })).toHaveLength(4);
  });

  test('finds a group whatever the case, accents and outer spaces', async () => {
    const { listCheckIns } = await openChooser();

    searchGroups(' CAFE 97 ');
    await pressControl('checkbox', 'Café 97');
    await pressButton('Without location');

    expect(listCheckIns()).toMatchObject([{ groupIds: ['group-cafe-97'] }]);
  });

  test('keeps a chosen group in view when the search changes', async () => {
    await openChooser();
    await pressControl('checkbox', 'Family');

    searchGroups('Choir');

    expect(screen.getByRole('checkbox', { name: 'Family' })).toBeChecked();
    expect(screen.getByText('None of your groups has that name.')).toBeOnTheScreen();
  });
});

describe('with location denied', () => {
  test('disables "With location" and links to the system settings', async () => {
    const { app } = await openSheet();
    await setLocationPermission(app, 'denied');

    await pressButton('Open Settings');

    expect(screen.getByRole('button', { name: 'With location' })).toBeDisabled();
    expect(app.adapters.launcher.openSystemSettings).toHaveBeenCalled();
  });

  test('enables it when the user comes back having allowed location', async () => {
    const { app } = await openSheet();
    await setLocationPermission(app, 'denied');

    await setLocationPermission(app, 'whileInUse');

    expect(screen.getByRole('button', { name: 'With location' })).toBeEnabled();
  });
});

describe('while there is no fix', () => {
  test('an old fix is not sent, and a retry succeeds', async () => {
    const { app, listCheckIns } = await openSheet();
    const capturedAtMs = Date.now() - 10 * HOUR_MS;
    app.adapters.location.getCurrentFix.mockResolvedValue(buildFix({ capturedAtMs }));
    await pressButton('With location');
    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t find your location/);

    app.adapters.location.getCurrentFix.mockResolvedValue(buildFix({ lat: 51.48 }));
    await pressButton('Try again with location');

    expect(listCheckIns()).toMatchObject([{ lat: 51.48 }]);
  });

  test('"Without location" replaces the waiting check-in', async () => {
    const { app, listCheckIns } = await openSheet();
    const deliverFix = holdFix(app);
    await pressButton('With location');

    await pressButton('Without location');
    await deliverFix();

    expect(listCheckIns().map(({ lat }) => lat)).toEqual([undefined]);
  });

  test('removing the sheet abandons the check-in', async () => {
    const { app, listCheckIns } = await openSheet();
    const deliverFix = holdFix(app);
    await pressButton('With location');

    screen.unmount();
    await deliverFix();

    expect(listCheckIns()).toEqual([]);
  });
});
