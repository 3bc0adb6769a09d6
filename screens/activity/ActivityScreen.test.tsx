import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import type { ActivityEntry, LocationShare } from '@/api/generated';
import {
  buildActivityEntry,
  buildCheckIn,
  buildLastLocation,
  buildLocationShare,
  buildTime,
  GROUP_ID,
  LEO,
  MAYA,
  SAM,
} from '@/test/builders';
import { buildSuccess, createHeldResponse } from '@/test/fakeHttpServer';
import { pressButton } from '@/test/pressButton';
import { renderElement } from '@/test/renderScreen';
import { advanceTime, runAndFlush, startApp, type TestApp } from '@/test/startApp';
import { DAY_MS, MINUTE_MS } from '@/utils/time';

import { ActivityScreen } from './ActivityScreen';

let app: TestApp;
beforeEach(async () => {
  app = await startApp();
});

const renderActivity = () => renderElement(app, <ActivityScreen />);
const scrollToEnd = () =>
  runAndFlush(() => void fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached'));

function servePages(...pages: Partial<ActivityEntry>[][]) {
  app.server.respond('GET /activity', ({ query }) => {
    const pageIndex = Number(query.cursor ?? 0);
    const entries = pages[pageIndex]?.map((fields, index) =>
      buildActivityEntry({ id: `${pageIndex}-${index}`, ...fields }),
    );
    return buildSuccess({
      entries,
      nextCursor: pages[pageIndex + 1] ? String(pageIndex + 1) : null,
    });
  });
}

async function openMyLocation(...shares: LocationShare[]) {
  app.server.respond('GET /me/location-shares', buildSuccess({ shares, nextCursor: null }));
  await renderActivity();
  fireEvent.press(screen.getByRole('tab', { name: 'My location' }));
  await runAndFlush();
}

describe('Everything', () => {
  test.each<[Partial<ActivityEntry>, string, string]>([
    [
      { placeLabel: 'Home', hasLocation: true },
      'Maya checked in at Home',
      'With location · Flat 4',
    ],
    [{ actor: SAM }, 'You checked in', 'No location · Flat 4'],
    [
      { type: 'check_response', counterpart: SAM },
      'Maya answered your check',
      'No location · Flat 4',
    ],
    [
      { type: 'timeout_share', hasLocation: true },
      'Maya missed a former member’s check',
      'Location shared after timeout · Flat 4',
    ],
    [
      { type: 'location_check', counterpart: LEO, checkState: 'timed_out' },
      'Maya checked on Leo',
      'No answer · Flat 4',
    ],
    [{ type: 'nudge', counterpart: SAM }, 'Maya nudged you', 'Flat 4'],
    [{ type: 'join' }, 'Maya joined', 'Flat 4'],
    [{ type: 'sos' }, 'Maya sent an SOS', 'Still active · Flat 4'],
    [
      { type: 'sign_in', actor: SAM, groupIds: [], deviceName: 'iPad' },
      'New sign-in to your account',
      'iPad',
    ],
  ])('describes %j', async (entry, expectedTitle, expectedSubtitle) => {
    servePages([entry]);

    await renderActivity();

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(screen.getByText(expectedSubtitle)).toBeOnTheScreen();
  });

  test('groups entries by day', async () => {
    jest.setSystemTime(new Date().setHours(12));
    servePages([{}, {}, { at: buildTime(-DAY_MS) }]);

    await renderActivity();

    expect(screen.getAllByText(/^(Today|Yesterday)$/).map(({ props }) => props.children)).toEqual([
      'Today',
      'Yesterday',
    ]);
  });

  test('opens the member whom an entry is about', async () => {
    servePages([{ type: 'nudge', actor: SAM, counterpart: MAYA }]);
    const navigation = await renderActivity();

    await pressButton(/You nudged Maya/);

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'Member',
      params: { groupId: GROUP_ID, userId: MAYA.userId },
    });
  });

  test('shows a check-in as it happens', async () => {
    await renderActivity();
    expect(screen.getByText('Nothing yet')).toBeOnTheScreen();
    servePages([{}]);

    await app.emitEvent('checkin', buildCheckIn());

    expect(screen.getByText('Maya checked in')).toBeOnTheScreen();
  });

  test('drops a departed member’s entries from every loaded page', async () => {
    servePages([{ actor: SAM }], [{ actor: MAYA }, { actor: LEO }]);
    await renderActivity();
    await scrollToEnd();
    expect(screen.getByText('Maya checked in')).toBeOnTheScreen();
    servePages([{ actor: SAM }], [{ actor: LEO }]);

    await app.emitEvent('group', { groupId: GROUP_ID });

    expect(screen.queryByText('Maya checked in')).toBeNull();
    expect(screen.getByText('Leo checked in')).toBeOnTheScreen();
  });

  test('offers a retry when the next page fails', async () => {
    servePages([{}], [{ actor: LEO }]);
    await renderActivity();
    app.server.respondOnce('GET /activity', 'networkError');
    await scrollToEnd();

    await pressButton('Couldn’t load more. Try again');

    expect(screen.getByText('Leo checked in')).toBeOnTheScreen();
  });

  test('shows a skeleton while loading', async () => {
    app.server.respond('GET /activity', createHeldResponse().responder);

    await renderActivity();

    expect(screen.getByRole('progressbar', { name: 'Loading activity' })).toBeOnTheScreen();
  });

  test('shows a failed load as an error, and recovers when the network returns', async () => {
    servePages([{}]);
    await app.setOnline(false);
    await renderActivity();
    expect(screen.getByText('Couldn’t load your activity')).toBeOnTheScreen();

    await app.setOnline(true);

    expect(screen.getByText('Maya checked in')).toBeOnTheScreen();
  });

  test('keeps its entries offline', async () => {
    servePages([{}]);
    await renderActivity();

    await app.setOnline(false);

    expect(screen.getByText('Maya checked in')).toBeOnTheScreen();
  });

  test('shows what an earlier visit loaded, with its age, when reopened offline', async () => {
    servePages([{}]);
    await renderActivity();
    screen.unmount();
    await app.emitEvent('group', { groupId: GROUP_ID });
    await app.setOnline(false);
    await advanceTime(3 * MINUTE_MS);

    await renderActivity();

    expect(screen.getByText('Maya checked in')).toBeOnTheScreen();
    expect(screen.getByText('You’re offline · last synced 3 min ago')).toBeOnTheScreen();
  });

  test('states its own age offline when it is older than the last sync', async () => {
    servePages([{}]);
    await renderActivity();
    screen.unmount();
    await advanceTime(3 * MINUTE_MS);
    await app.setOnline(false);
    await app.setOnline(true);
    await app.setOnline(false);

    await renderActivity();

    expect(screen.getByText('Couldn’t refresh. This list is from 3 min ago.')).toBeOnTheScreen();
  });

  test('keeps an empty feed empty offline', async () => {
    await renderActivity();

    await app.setOnline(false);

    expect(screen.getByText('Nothing yet')).toBeOnTheScreen();
  });
});

describe('My location', () => {
  test('names every group that got a share', async () => {
    await openMyLocation(buildLocationShare({ groupNames: ['A', 'B', 'C', 'D'] }));

    expect(screen.getByText('Shared once with A, B, C and D')).toBeOnTheScreen();
  });

  test('keeps a timeout share whose requester deleted their account', async () => {
    await openMyLocation(buildLocationShare({ cause: 'timeout_share' }));

    expect(screen.getByText('A former member’s check timed out')).toBeOnTheScreen();
  });

  test('gives an SOS’s duration, viewers and groups', async () => {
    await openMyLocation(
      buildLocationShare({
        cause: 'sos',
        at: buildTime(-11 * MINUTE_MS),
        endedAt: buildTime(),
        seenCount: 4,
      }),
    );

    expect(screen.getByText('Live for 11 min · seen by 4 Shared with Flat 4')).toBeOnTheScreen();
  });

  test('removes the pin after a confirmation', async () => {
    app.server.respond('DELETE /me/locations', buildSuccess());
    await app.emitEvent('lastLocation', buildLastLocation({ userId: SAM.userId }));
    await openMyLocation();
    expect(screen.getByText('Your pin is on 1 map')).toBeOnTheScreen();

    await pressButton('Remove');
    await pressButton('Remove my pin');

    expect(screen.getByText('Your pin isn’t on any map')).toBeOnTheScreen();
  });

  test('still shows the pin, with the cause, when removing it fails', async () => {
    app.server.respond('DELETE /me/locations', 'networkError');
    await app.emitEvent('lastLocation', buildLastLocation({ userId: SAM.userId }));
    await openMyLocation();

    await pressButton('Remove');
    await pressButton('Remove my pin');

    expect(screen.getByText('Your pin is on 1 map')).toBeOnTheScreen();
    expect(screen.getByText(/Can’t reach Porchlight/)).toBeOnTheScreen();
  });
});
