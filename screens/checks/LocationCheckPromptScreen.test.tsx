import { screen } from '@testing-library/react-native';

import type { CheckInRequest } from '@/api/generated';
import { buildGroup, buildMember, buildTime, buildUser, GROUP_ID, LEO, SAM } from '@/test/builders';
import { createFakeAdapters } from '@/test/fakeAdapters';
import { advanceToExpiry, receiveCheck } from '@/test/fakeCheckRoutes';
import { pressButton } from '@/test/pressButton';
import { renderScreen } from '@/test/renderScreen';
import { advanceTime, type AppOptions, runAndFlush, startApp, type TestApp } from '@/test/startApp';
import { MINUTE_MS, SECOND_MS } from '@/utils/time';

import { LocationCheckPromptScreen } from './LocationCheckPromptScreen';

const NO_SHARE_TEXT = 'won’t share your location';

const renderPrompt = (app: TestApp) =>
  renderScreen(app, 'LocationCheckPrompt', LocationCheckPromptScreen);

async function openPrompt(options?: AppOptions) {
  const app = await startApp(options);
  await receiveCheck(app);
  await renderPrompt(app);
  return app;
}

async function openPromptWithTwoChecks({ isFamilyShareEnabled = true } = {}) {
  const family = buildGroup({
    id: 'family',
    name: 'Family',
    isTimeoutShareEnabled: isFamilyShareEnabled,
    members: [buildMember(SAM), buildMember(LEO)],
  });
  const app = await openPrompt({
    groups: [buildGroup(), family, buildGroup({ id: 'hikers', name: 'Hikers' })],
  });
  await receiveCheck(app, { id: 'check-2', groupId: 'family', requesterId: LEO.userId });
  return app;
}

function listCheckIns(app: TestApp) {
  return app.server.listRequests<CheckInRequest>('POST /checkins').map(({ body }) => body);
}

test('counts down on server time when the phone’s clock is 10 minutes slow', async () => {
  const app = await startApp();
  app.server.clockOffsetMs = 10 * MINUTE_MS;
  await runAndFlush(() => app.services.groups.refresh());
  await receiveCheck(app, {
    createdAt: buildTime(10 * MINUTE_MS),
    expiresAt: buildTime(15 * MINUTE_MS),
  });
  await renderPrompt(app);

  await advanceTime(78 * SECOND_MS);

  expect(screen.getByRole('timer', { name: '3:42 left to answer' })).toBeVisible();
});

test('has the SOS button', async () => {
  await openPrompt();

  expect(screen.getByLabelText('SOS, hold to send')).toBeVisible();
});

test('lists every requester with their group', async () => {
  await openPromptWithTwoChecks();

  expect(screen.getByText('Maya and Leo are checking that you’re OK')).toBeVisible();
  expect(screen.getByText('Maya · Flat 4')).toBeVisible();
  expect(screen.getByText('Leo · Family')).toBeVisible();
});

describe('the consequence', () => {
  test('is a share with the group, while the app is open', async () => {
    await openPrompt();

    expect(screen.getByText('shared once with Flat 4')).toBeVisible();
    expect(screen.getByText('Only if Porchlight is still open.')).toBeVisible();
  });

  test('has no condition after the locked-phone opt-in', async () => {
    const app = await openPrompt();

    await runAndFlush(() => app.services.checks.setLockedPhoneShareEnabled(true));

    expect(screen.queryByText('Only if Porchlight is still open.')).toBeNull();
  });

  test('names only the groups whose switch is on', async () => {
    await openPromptWithTwoChecks({ isFamilyShareEnabled: false });

    expect(screen.getByText('shared once with Flat 4')).toBeVisible();
  });

  test('is no share when the group’s switch is off', async () => {
    await openPrompt({ groups: [buildGroup({ isTimeoutShareEnabled: false })] });

    expect(screen.getByText(NO_SHARE_TEXT)).toBeVisible();
  });

  test('on a spare phone mentions the main phone', async () => {
    await openPrompt({ user: buildUser({ isMainPhone: false }) });

    expect(screen.getByText(NO_SHARE_TEXT)).toBeVisible();
    expect(screen.getByText('Your main phone may share its location once.')).toBeVisible();
  });

  test('is no share when the check is first shown in its last minute', async () => {
    const app = await startApp();
    await advanceToExpiry(await receiveCheck(app), -30 * SECOND_MS);

    await renderPrompt(app);

    expect(screen.getByText(NO_SHARE_TEXT)).toBeVisible();
  });
});

describe('an answer', () => {
  test('with location goes to the requesting groups only', async () => {
    const app = await openPromptWithTwoChecks();

    await pressButton('Check in with location');

    expect(listCheckIns(app)).toMatchObject([{ groupIds: [GROUP_ID, 'family'], lat: -34.9 }]);
  });

  test('without location reads no location', async () => {
    const app = await openPrompt();

    await pressButton('Check in without location');

    expect(listCheckIns(app).map(({ lat }) => lat)).toEqual([undefined]);
    expect(app.adapters.location.getCurrentFix).not.toHaveBeenCalled();
  });

  test('without location overrides one that is still waiting for its fix', async () => {
    const app = await openPrompt();
    app.adapters.location.getCurrentFix.mockReturnValue(new Promise(() => {}));
    await pressButton('Check in with location');

    await pressButton('Check in without location');
    await advanceTime(MINUTE_MS);

    expect(listCheckIns(app).map(({ lat }) => lat)).toEqual([undefined]);
  });

  test('whose fix fails keeps the prompt, with the cause', async () => {
    const app = await openPrompt();
    app.adapters.location.getCurrentFix.mockRejectedValue(new Error('no provider'));

    await pressButton('Check in with location');

    expect(screen.getByText(/Couldn’t find your location/)).toBeVisible();
    expect(screen.getByRole('timer')).toBeVisible();
  });

  test('with location is disabled, with a link to the settings, when location is denied', async () => {
    const adapters = createFakeAdapters();
    adapters.location.access.permission = 'denied';
    await openPrompt({ adapters });

    await pressButton('Open Settings');

    expect(screen.getByRole('button', { name: 'Check in with location' })).toBeDisabled();
    expect(screen.getByText(NO_SHARE_TEXT)).toBeVisible();
    expect(adapters.launcher.openSystemSettings).toHaveBeenCalled();
  });
});
