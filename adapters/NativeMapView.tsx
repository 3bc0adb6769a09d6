import {
  Camera,
  GeoJSONSource,
  Layer,
  Map,
  Marker,
  type CameraRef,
  type MapRef,
} from '@maplibre/maplibre-react-native';
import { memo, useEffect, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';

import { MAX_MAP_ZOOM, STREET_BASE_LAYER_IDS } from '@/constants/map';
import { createActivationProps } from '@/utils/accessibility';
import { runDetached } from '@/utils/errors';

import { convertShapesToGeoJson, SHAPE_LAYERS, SHAPE_SOURCE_ID } from './mapShapes';
import type { MapCamera, MapMarker, MapShapes, MapViewProps } from './mapTypes';

function convertCamera({ center, zoom }: MapCamera) {
  return { center: [center.lng, center.lat] satisfies [number, number], zoom };
}

const Shapes = memo(function Shapes({ shapes }: { shapes: MapShapes }) {
  return (
    <GeoJSONSource id={SHAPE_SOURCE_ID} data={convertShapesToGeoJson(shapes)}>
      {SHAPE_LAYERS.map((layer) => (
        <Layer key={layer.id} {...layer} />
      ))}
    </GeoJSONSource>
  );
});

function NativeMarker({ marker }: { marker: MapMarker }) {
  const { position, onPress } = marker;
  return (
    <Marker
      id={marker.id}
      lngLat={[position.lng, position.lat]}
      anchor="top"
      offset={[0, -marker.anchorOffsetY]}
      style={{ zIndex: marker.zIndex }}
      onPress={(event) => {
        // The event bubbles, and the map would report it as a tap outside every marker.
        event.stopPropagation();
        onPress?.();
      }}
    >
      <View
        accessible
        role={onPress ? 'button' : 'img'}
        aria-label={marker.accessibilityLabel}
        aria-selected={marker.isSelected}
        {...(onPress && createActivationProps(onPress))}
      >
        {marker.element}
      </View>
    </Marker>
  );
}

export function NativeMapView(props: MapViewProps) {
  const { mapStyle, camera, cameraDurationMs, isInteractive } = props;
  const mapRef = useRef<MapRef>(null);
  const cameraRef = useRef<CameraRef>(null);
  const [initialViewState] = useState(() => convertCamera(camera));
  const [isStyleLoaded, setIsStyleLoaded] = useState(false);
  // The library would serialize a style object again on every render.
  const styleJson = useMemo(() => JSON.stringify(mapStyle), [mapStyle]);

  useEffect(() => {
    // Android drops a camera move that precedes the style.
    if (!isStyleLoaded) return;
    cameraRef.current?.easeTo({ ...convertCamera(camera), duration: cameraDurationMs });
  }, [camera, cameraDurationMs, isStyleLoaded]);

  async function reportMissingStreetTiles() {
    const layers = Object.values(STREET_BASE_LAYER_IDS);
    const map = mapRef.current;
    if (!map) return;
    const [zoom, features] = await Promise.all([
      map.getZoom(),
      map.queryRenderedFeatures({ layers }),
    ]);
    if (features.length === 0) props.onStreetTilesMissing(zoom);
  }

  return (
    <Map
      ref={mapRef}
      mapStyle={styleJson}
      // A surface view ignores rounded corners and screen transitions.
      androidView="texture"
      attribution={false}
      logo={false}
      compass={false}
      touchRotate={false}
      touchPitch={false}
      dragPan={isInteractive}
      touchZoom={isInteractive}
      doubleTapZoom={isInteractive}
      doubleTapHoldZoom={isInteractive}
      onPress={() => props.onPress()}
      onRegionWillChange={({ nativeEvent }) => {
        if (nativeEvent.userInteraction) props.onUserMove();
      }}
      onRegionDidChange={({ nativeEvent }) => props.onMoveEnd(nativeEvent.zoom)}
      onDidFinishLoadingStyle={() => setIsStyleLoaded(true)}
      onDidFinishRenderingMapFully={() =>
        runDetached('Querying street tiles', reportMissingStreetTiles())
      }
    >
      <Camera ref={cameraRef} initialViewState={initialViewState} maxZoom={MAX_MAP_ZOOM} />
      <Shapes shapes={props.shapes} />
      {props.markers.map((marker) => (
        <NativeMarker key={marker.id} marker={marker} />
      ))}
    </Map>
  );
}
