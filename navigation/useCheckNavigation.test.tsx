import { render, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';

import type { CheckInRequest } from '@/api/generated';
import { useHoldStore } from '@/components/sos/useSosHold';
import { ServicesContext } from '@/hooks/useServices';
import { buildLocationCheck, buildSosAlert, GROUP_ID, MAYA, SAM } from '@/test/builders';
import {
  advanceToExpiry,
  buildTimedOutCheck,
  publishCheck,
  receiveCheck,
  storeCheck,
} from '@/test/fakeCheckRoutes';
import { fireHoldStates } from '@/test/fireHoldStates';
import { pressButton } from '@/test/pressButton';
import { runAndFlush, startApp, type TestApp } from '@/test/startApp';
import { MINUTE_MS, SECOND_MS } from '@/utils/time';

import { AppNavigation } from './AppNavigation';
import { navigationRef } from './navigationRef';

const listRouteNames = () => navigationRef.getRootState()?.routes.map(({ name }) => name);

async function renderApp(app: TestApp) {
  render(
    <ServicesContext value={app.services}>
      <AppNavigation stage="main" />
    </ServicesContext>,
  );
  await runAndFlush();
}

async function startWithPrompt() {
  const app = await startApp();
  await renderApp(app);
  return { app, check: await receiveCheck(app) };
}

async function startAfterExpiry() {
  const app = await startApp();
  await app.setOnScreen(false);
  const check = await receiveCheck(app);
  await advanceToExpiry(check, MINUTE_MS);
  await app.setOnScreen(true);
  await renderApp(app);
  return { app, check };
}

test('opens the prompt over the current screen', async () => {
  await startWithPrompt();

  expect(listRouteNames()).toEqual(['Tabs', 'LocationCheckPrompt']);
});

test('restores the prompt after a restart with no network', async () => {
  const app = await startApp();
  await receiveCheck(app);
  await app.setOnline(false);

  await app.restart();
  await renderApp(app);

  expect(listRouteNames()).toEqual(['Tabs', 'LocationCheckPrompt']);
});

test('closes only the prompt on an answer, even offline', async () => {
  const app = await startApp();
  await renderApp(app);
  await runAndFlush(() => navigationRef.navigate('CreateGroup'));
  await receiveCheck(app);
  await app.setOnline(false);

  await pressButton('Check in without location');

  expect(listRouteNames()).toEqual(['Tabs', 'CreateGroup']);
});

test('closes the prompt when the requester cancels', async () => {
  const { app, check } = await startWithPrompt();

  await publishCheck(app, { ...check, state: 'cancelled' });

  expect(listRouteNames()).toEqual(['Tabs']);
});

test('offers a way back to a prompt that the user has left', async () => {
  await startWithPrompt();
  await runAndFlush(() => navigationRef.goBack());
  expect(listRouteNames()).toEqual(['Tabs']);

  await pressButton(/Maya is checking that you’re OK/);

  expect(listRouteNames()).toEqual(['Tabs', 'LocationCheckPrompt']);
});

test('holds the prompt until the user leaves a received SOS', async () => {
  const app = await startApp({ alerts: [buildSosAlert()] });
  await renderApp(app);

  await receiveCheck(app);
  expect(listRouteNames()).toEqual(['Tabs', 'SosAlert']);
  await runAndFlush(() => navigationRef.goBack());

  expect(listRouteNames()).toEqual(['Tabs', 'LocationCheckPrompt']);
});

test('replaces the prompt at the expiry, and says that the location was shared', async () => {
  const { check } = await startWithPrompt();

  await advanceToExpiry(check, SECOND_MS);

  expect(listRouteNames()).toEqual(['Tabs', 'MissedCheck']);
  expect(screen.getByText('Your location was shared once')).toBeVisible();
});

test('shows "You missed a check" when the app is opened after the expiry', async () => {
  await startAfterExpiry();

  expect(screen.getByText('You missed a check')).toBeVisible();
  expect(screen.getByText('Your location wasn’t shared')).toBeVisible();
});

test('closes a missed check on a check-in to its group', async () => {
  const { app } = await startAfterExpiry();

  await pressButton('Check in without location');

  expect(app.server.listRequests<CheckInRequest>('POST /checkins')).toMatchObject([
    { body: { groupIds: [GROUP_ID] } },
  ]);
  expect(listRouteNames()).toEqual(['Tabs']);
});

test('does not show a missed check again after "Not now" and a restart', async () => {
  const { app } = await startAfterExpiry();
  await pressButton('Not now');
  screen.unmount();

  await app.restart();
  await renderApp(app);

  expect(listRouteNames()).toEqual(['Tabs']);
});

test('opens the member from the outcome notification that launched the app', async () => {
  const app = await startApp();
  const ownCheck = buildLocationCheck({ requesterId: SAM.userId, targetId: MAYA.userId });
  const { id } = storeCheck(app, buildTimedOutCheck(ownCheck, 'no_location'));

  await app.restart(() =>
    app.adapters.notifications.fireTap({ type: 'locationCheck:outcome', id }),
  );
  await renderApp(app);

  expect(listRouteNames()).toEqual(['Tabs', 'Member']);
  expect(screen.getByText('No location available')).toBeVisible();
});

test('opens one prompt for the check notification that launched the app', async () => {
  const app = await startApp();
  const { id } = storeCheck(app, buildLocationCheck());

  await app.restart(() => app.adapters.notifications.fireTap({ type: 'locationCheck', id }));
  await renderApp(app);

  expect(listRouteNames()).toEqual(['Tabs', 'LocationCheckPrompt']);
});

test('keeps a received SOS on top when another notification launched the app', async () => {
  const app = await startApp({ alerts: [buildSosAlert()] });

  await app.restart(() => app.adapters.notifications.fireTap({ type: 'group:join', id: GROUP_ID }));
  await renderApp(app);

  expect(listRouteNames()).toEqual(['Tabs', 'SosAlert']);
});

describe('during an SOS hold', () => {
  test('a check opens its prompt only once the hold has ended', async () => {
    const app = await startApp();
    await renderApp(app);
    await fireHoldStates(State.BEGAN);
    await receiveCheck(app);
    expect(listRouteNames()).toEqual(['Tabs']);

    await runAndFlush(() => useHoldStore.setState({ hold: null }));

    expect(listRouteNames()).toEqual(['Tabs', 'LocationCheckPrompt']);
  });

  test('the end of a check does not remove the prompt’s SOS button', async () => {
    const { app, check } = await startWithPrompt();
    await fireHoldStates(State.BEGAN);

    await publishCheck(app, { ...check, state: 'cancelled' });

    expect(listRouteNames()).toEqual(['Tabs', 'LocationCheckPrompt']);
    expect(useHoldStore.getState().hold).not.toBeNull();
  });
});
