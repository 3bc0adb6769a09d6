import { act, fireEvent, screen } from '@testing-library/react-native';
import { create } from 'zustand';

import { buildConfig, SAM } from '@/test/builders';
import { buildPin, buildSpreadPins, CITY_COVERAGE, HOME } from '@/test/mapBuilders';
import { renderElement } from '@/test/renderScreen';
import { advanceTime, runAndFlush, startApp } from '@/test/startApp';
import { MINUTE_MS, SECOND_MS } from '@/utils/time';

import { STREET_ZOOM, TOWN_ZOOM } from './cameraFraming';
import { MemberMap } from './MemberMap';
import type { MemberMapProps, MemberPin } from './types';

const WORK = { lat: -34.88, lng: -56.12 };

async function renderMap(createPins: () => MemberPin[]) {
  const app = await startApp({ config: buildConfig({ streetTiles: CITY_COVERAGE }) });
  const useProps = create<MemberMapProps>(() => ({ pins: createPins() }));
  const ControlledMap = () => <MemberMap {...useProps()} />;
  await renderElement(app, <ControlledMap />);
  return {
    app,
    getView: app.adapters.map.getViewProps,
    setProps: (props: Partial<MemberMapProps>) => runAndFlush(() => useProps.setState(props)),
  };
}

test('labels a pin with its age, which ticks', async () => {
  await renderMap(() => [buildPin('Leo')]);
  expect(screen.getByLabelText('Leo, just now')).toBeOnTheScreen();

  await advanceTime(3 * MINUTE_MS + 10 * SECOND_MS);

  expect(screen.getByLabelText('Leo, 3 min ago')).toHaveTextContent(/3 min ago/);
});

test('calls the user’s own pin "You"', async () => {
  await renderMap(() => [buildPin('Sam', { person: SAM })]);

  expect(screen.getByLabelText('You, just now')).toBeOnTheScreen();
});

test('draws an SOS above the selected pin', async () => {
  const { getView, setProps } = await renderMap(() => [
    buildPin('Ana', { isSos: true }),
    buildPin('Leo'),
  ]);

  await setProps({ selectedUserId: 'Leo' });

  const topFirst = [...getView().markers].sort((first, second) => second.zIndex - first.zIndex);
  expect(topFirst.map(({ id }) => id)).toEqual(['Ana', 'Leo']);
});

test('draws the accuracy circle of an approximate location', async () => {
  const { getView } = await renderMap(() => [buildPin('Leo', { accuracyM: 2000 })]);

  expect(getView().shapes.accuracyCircles).toMatchObject([{ center: HOME, radiusM: 2000 }]);
});

test('ties each displaced marker to its member’s true position', async () => {
  const { getView } = await renderMap(() => [buildPin('Ana'), buildPin('Leo')]);

  const expectedLines = getView().markers.map(({ position }) =>
    expect.objectContaining({ origin: HOME, target: position }),
  );
  expect(getView().shapes.leaderLines).toEqual(expect.arrayContaining(expectedLines));
});

test('a tap on a bubble zooms in on it', async () => {
  const { getView } = await renderMap(() => buildSpreadPins(200));
  const { camera, markers } = getView();

  await runAndFlush(() => markers[0]?.onPress?.());

  expect(getView().camera.zoom).toBe(camera.zoom + 2);
  expect(getView().camera.center.lng).toBeCloseTo(markers[0]?.position.lng ?? 0);
});

test('eases a pin to its new position', async () => {
  const { getView, setProps } = await renderMap(() => [buildPin('Leo')]);

  await setProps({ pins: [buildPin('Leo', WORK)] });
  await advanceTime(200);
  const midwayLat = getView().markers[0]?.position.lat;
  await advanceTime(SECOND_MS);

  expect(midwayLat).toBeGreaterThan(HOME.lat);
  expect(midwayLat).toBeLessThan(WORK.lat);
  expect(getView().markers[0]?.position).toEqual(WORK);
});

describe('the camera', () => {
  test('follows a pin', async () => {
    const { getView, setProps } = await renderMap(() => [buildPin('Leo')]);

    await setProps({ pins: [buildPin('Leo', WORK)] });

    expect(getView().camera.center.lng).toBeCloseTo(WORK.lng, 3);
  });

  test('stops following once the user has moved the map', async () => {
    const { getView, setProps } = await renderMap(() => [buildPin('Leo')]);
    const { camera } = getView();

    await runAndFlush(() => getView().onUserMove());
    await setProps({ pins: [buildPin('Leo', WORK)] });

    expect(getView().camera).toBe(camera);
  });

  test('follows again after the recentre button', async () => {
    const { getView, setProps } = await renderMap(() => [buildPin('Leo')]);
    await runAndFlush(() => getView().onUserMove());
    await setProps({ pins: [buildPin('Leo', WORK)] });

    fireEvent.press(screen.getByRole('button', { name: 'Centre the map on the pin' }));

    expect(getView().camera.center.lng).toBeCloseTo(WORK.lng, 3);
  });

  test('goes to a selected member after the user has moved the map', async () => {
    const { getView, setProps } = await renderMap(() => [buildPin('Ana'), buildPin('Leo', WORK)]);
    await runAndFlush(() => getView().onUserMove());

    await setProps({ selectedUserId: 'Leo' });

    expect(getView().camera.center.lng).toBeCloseTo(WORK.lng, 3);
  });

  test('stays at street zoom when a wider view had no street tiles', async () => {
    const { getView } = await renderMap(() => [buildPin('Leo')]);

    act(() => getView().onStreetTilesMissing(TOWN_ZOOM));

    expect(getView().camera.zoom).toBe(STREET_ZOOM);
  });

  test('widens to the world map while street tiles are missing, until the phone is back online', async () => {
    const { app, getView } = await renderMap(() => [buildPin('Leo')]);
    await app.setOnline(false);

    act(() => getView().onStreetTilesMissing(STREET_ZOOM));
    expect(getView().camera.zoom).toBe(TOWN_ZOOM);

    await app.setOnline(true);
    await advanceTime(30 * SECOND_MS);
    expect(getView().camera.zoom).toBe(STREET_ZOOM);
  });
});

test('separates pins again for the zoom that the user chose', async () => {
  const { getView } = await renderMap(() => [buildPin('Ana'), buildPin('Leo', WORK)]);
  expect(getView().shapes.leaderLines).toHaveLength(0);

  act(() => {
    getView().onUserMove();
    getView().onMoveEnd(5);
  });

  expect(getView().shapes.leaderLines).toHaveLength(2);
});

test('credits OpenStreetMap while it shows streets', async () => {
  await renderMap(() => [buildPin('Leo')]);

  expect(screen.getByText('© OpenStreetMap contributors')).toBeOnTheScreen();
});

test('shows no recentre button while every pin is framed', async () => {
  await renderMap(() => [buildPin('Leo')]);

  expect(screen.queryByRole('button')).not.toBeOnTheScreen();
});

test('offers a retry when the bundled map cannot be opened', async () => {
  const app = await startApp();
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  jest.spyOn(app.adapters.map, 'loadAssetUrls').mockRejectedValueOnce(new Error('Disk full'));
  await renderElement(app, <MemberMap pins={[buildPin('Leo')]} />);

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  await runAndFlush();

  expect(screen.getByLabelText('Leo, just now')).toBeOnTheScreen();
});
