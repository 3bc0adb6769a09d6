import { Pressable, View } from 'react-native';

import type { MapAdapter, MapViewProps } from '@/adapters/types';

type FakeMapAdapter = MapAdapter & {
  tileToken: string | null;
  clearCacheCount: number;
  /** The props of the latest render. Throws if no map has rendered. */
  getViewProps(): MapViewProps;
};

/** Renders each marker as a labelled element, and records everything else. */
export function createFakeMapAdapter(): FakeMapAdapter {
  const recordViewProps = jest.fn<void, [MapViewProps]>();

  function FakeMapView(props: MapViewProps) {
    recordViewProps(props);
    return (
      <View>
        {props.markers.map((marker) => (
          <Pressable
            key={marker.id}
            role={marker.onPress ? 'button' : 'img'}
            aria-label={marker.accessibilityLabel}
            aria-selected={marker.isSelected}
            onPress={marker.onPress}
          >
            {marker.element}
          </Pressable>
        ))}
      </View>
    );
  }

  const adapter: FakeMapAdapter = {
    tileToken: null,
    clearCacheCount: 0,
    MapView: FakeMapView,
    loadAssetUrls: async () => ({
      worldArchiveUrl: 'pmtiles://file:///world.pmtiles',
      glyphsUrl: 'file:///glyphs/{fontstack}.pbf',
    }),
    authorizeTiles(_apiUrl, token) {
      adapter.tileToken = token;
    },
    async clearCache() {
      adapter.clearCacheCount += 1;
    },
    getViewProps() {
      const [props] = recordViewProps.mock.lastCall ?? [];
      if (!props) throw new Error('MapView has not rendered.');
      return props;
    },
  };
  return adapter;
}
