import {
  Camera,
  Map,
  Marker,
  OfflineManager,
  TransformRequestManager,
} from '@maplibre/maplibre-react-native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { activateWithScreenReader } from '@/test/activateWithScreenReader';

import { createMapAdapter } from './map';
import type { MapMarker, MapViewProps } from './mapTypes';

const mockEaseTo = jest.fn();
const mockQueryRenderedFeatures = jest.fn();
const mockCopyFile = jest.fn();

// The library ships no mock. Each component records its props and exposes the ref methods we call.
jest.mock('@maplibre/maplibre-react-native', () => {
  const { useImperativeHandle } = jest.requireActual<typeof import('react')>('react');
  const createComponent = () =>
    jest.fn(function NativeComponent({ ref, children }) {
      useImperativeHandle(ref, () => ({
        easeTo: mockEaseTo,
        getZoom: async () => 15,
        queryRenderedFeatures: mockQueryRenderedFeatures,
      }));
      return children ?? null;
    });
  return {
    Map: createComponent(),
    Camera: createComponent(),
    Marker: createComponent(),
    GeoJSONSource: createComponent(),
    Layer: createComponent(),
    OfflineManager: { clearAmbientCache: jest.fn() },
    TransformRequestManager: {
      addHeader: jest.fn(),
      removeHeader: jest.fn(),
      addUrlTransform: jest.fn(),
    },
  };
});
jest.mock('./mapAssets', () => {
  const createAsset = (localUri: string) => ({ downloadAsync: async () => ({ localUri }) });
  return {
    getWorldArchiveAsset: () => createAsset('file:///cache/a1.pmtiles'),
    getGlyphAssetsByFontName: () => ({ 'Inter-Medium': createAsset('file:///cache/b2.pbf') }),
  };
});
jest.mock('expo-file-system', () => {
  const joinPath = (parts: (string | { uri: string })[]) =>
    parts.map((part) => (typeof part === 'string' ? part : part.uri.replace(/\/$/, ''))).join('/');
  return {
    Paths: { cache: { uri: 'file:///cache/' } },
    Directory: jest.fn((...parts) => ({ uri: `${joinPath(parts)}/`, create: jest.fn() })),
    File: jest.fn((...parts) => ({
      uri: joinPath(parts),
      copy: (target: { uri: string }) => mockCopyFile(joinPath(parts), target.uri),
    })),
  };
});

const API_URL = 'https://api.example.com';
const adapter = createMapAdapter();

function getLastProps<Props>(component: (props: Props) => unknown): Props {
  const [props] = jest.mocked(component).mock.lastCall ?? [];
  if (!props) throw new Error('The component has not rendered.');
  return props;
}

function emitMapEvent(propName: string, nativeEvent: object | null = null) {
  return act(async () => fireEvent(screen.UNSAFE_getByType(Map), propName, { nativeEvent }));
}

function renderMap(overrides: Partial<MapViewProps> = {}) {
  const props: MapViewProps = {
    mapStyle: { version: 8, sources: {}, layers: [] },
    camera: { center: { lat: 10, lng: 20 }, zoom: 12 },
    cameraDurationMs: 500,
    shapes: { trail: [], accuracyCircles: [], leaderLines: [] },
    markers: [],
    isInteractive: true,
    onUserMove: jest.fn(),
    onMoveEnd: jest.fn(),
    onStreetTilesMissing: jest.fn(),
    onPress: jest.fn(),
    ...overrides,
  };
  render(<adapter.MapView {...props} />);
  return props;
}

function renderMarker(): MapMarker {
  const marker = {
    id: 'leo',
    position: { lat: 1, lng: 2 },
    anchorOffsetY: 60,
    zIndex: 3,
    element: <Text>Leo</Text>,
    accessibilityLabel: 'Leo, live',
    isSelected: false,
    onPress: jest.fn(),
  };
  renderMap({ markers: [marker] });
  return marker;
}

beforeEach(() => jest.clearAllMocks());

describe('assets', () => {
  test('addresses the archive and the glyphs as local files', async () => {
    expect(await adapter.loadAssetUrls()).toEqual({
      worldArchiveUrl: 'pmtiles://file:///cache/a1.pmtiles',
      glyphsUrl: 'file:///cache/map-glyphs/{fontstack}.pbf',
    });
  });

  test('copies each glyph file to its font name', async () => {
    await adapter.loadAssetUrls();

    expect(mockCopyFile).toHaveBeenCalledWith(
      'file:///cache/b2.pbf',
      'file:///cache/map-glyphs/Inter-Medium.pbf',
    );
  });
});

describe('requests', () => {
  test.each([
    [`${API_URL}/tiles/1/0/0`, true],
    [`${API_URL}/config`, false],
    ['https://api-example.com/tiles/1/0/0', false],
    [`https://other.example/?next=${API_URL}/tiles/`, false],
  ])('whether %s gets the token is %s', (url, expectsToken) => {
    adapter.authorizeTiles(API_URL, 'token-1');

    const [header] = jest.mocked(TransformRequestManager.addHeader).mock.lastCall ?? [];
    expect(header).toMatchObject({ name: 'Authorization', value: 'Bearer token-1' });
    expect(new RegExp(header?.match ?? '').test(url)).toBe(expectsToken);
  });

  test('removes the header that it added once there is no token', () => {
    adapter.authorizeTiles(API_URL, 'token-1');
    adapter.authorizeTiles(API_URL, null);

    const [header] = jest.mocked(TransformRequestManager.addHeader).mock.lastCall ?? [];
    expect(TransformRequestManager.removeHeader).toHaveBeenCalledWith(header?.id);
  });

  test("redirects the renderer's default style to our server", () => {
    adapter.authorizeTiles(API_URL, null);

    const [transform] = jest.mocked(TransformRequestManager.addUrlTransform).mock.lastCall ?? [];
    const url = 'https://demotiles.maplibre.org/style.json';
    expect(url.replace(new RegExp(transform?.find ?? ''), transform?.replace ?? '')).toBe(
      `${API_URL}/style.json`,
    );
  });

  test('clears the ambient cache', async () => {
    await adapter.clearCache();

    expect(OfflineManager.clearAmbientCache).toHaveBeenCalledTimes(1);
  });
});

describe('view', () => {
  test('starts at the camera, longitude first', () => {
    renderMap();

    expect(getLastProps(Camera).initialViewState).toEqual({ center: [20, 10], zoom: 12 });
  });

  test('holds a camera move until the style has loaded', async () => {
    const props = renderMap();
    screen.rerender(
      <adapter.MapView {...props} camera={{ center: { lat: 3, lng: 4 }, zoom: 9 }} />,
    );
    expect(mockEaseTo).not.toHaveBeenCalled();

    await emitMapEvent('didFinishLoadingStyle');

    expect(mockEaseTo.mock.calls).toEqual([[{ center: [4, 3], zoom: 9, duration: 500 }]]);
  });

  test.each([
    [true, 1],
    [false, 0],
  ])(
    'a move with userInteraction %s is reported %d times as the user’s',
    async (userInteraction, expectedCount) => {
      const { onUserMove } = renderMap();

      await emitMapEvent('regionWillChange', { userInteraction });

      expect(onUserMove).toHaveBeenCalledTimes(expectedCount);
    },
  );

  test.each([
    [[], 1],
    [[{ type: 'Feature' }], 0],
  ])(
    'drawn street features %j are reported %d times as missing tiles',
    async (features, expectedCount) => {
      mockQueryRenderedFeatures.mockResolvedValue(features);
      const { onStreetTilesMissing } = renderMap();

      await emitMapEvent('didFinishRenderingMapFully');

      expect(onStreetTilesMissing).toHaveBeenCalledTimes(expectedCount);
    },
  );

  test('a still map takes no gestures', () => {
    renderMap({ isInteractive: false });

    expect(getLastProps(Map)).toMatchObject({
      dragPan: false,
      touchZoom: false,
      doubleTapZoom: false,
      doubleTapHoldZoom: false,
    });
  });

  test('anchors a marker at its tip', () => {
    renderMarker();

    expect(getLastProps(Marker)).toMatchObject({
      lngLat: [2, 1],
      anchor: 'top',
      offset: [0, -60],
      style: { zIndex: 3 },
    });
  });

  test('a tap on a marker reaches it and not the map', () => {
    const marker = renderMarker();
    const stopPropagation = jest.fn();

    fireEvent(screen.UNSAFE_getByType(Marker), 'press', { stopPropagation });

    expect(marker.onPress).toHaveBeenCalledTimes(1);
    expect(stopPropagation).toHaveBeenCalled();
  });

  test('a screen reader can activate a marker', () => {
    const marker = renderMarker();

    activateWithScreenReader('Leo, live');

    expect(marker.onPress).toHaveBeenCalledTimes(1);
  });
});
