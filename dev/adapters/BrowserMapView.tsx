import {
  Map,
  Marker,
  type GeoJSONSource,
  type RequestTransformFunction,
  type StyleSpecification,
} from 'maplibre-gl';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { createPortal } from 'react-dom';

import { convertShapesToGeoJson, SHAPE_LAYERS, SHAPE_SOURCE_ID } from '@/adapters/mapShapes';
import type { MapMarker, MapShapes, MapViewProps } from '@/adapters/types';
import { MAX_MAP_ZOOM, STREET_BASE_LAYER_IDS } from '@/constants/map';
import { logError } from '@/utils/errors';

function createMarkerHost(): Marker {
  const element = document.createElement('div');
  // MapLibre gives an element without a role the role and label of a button.
  element.role = 'group';
  element.ariaLabel = '';
  element.addEventListener('dblclick', (event) => event.stopPropagation());
  return new Marker({ element, anchor: 'top' });
}

function BrowserMarker({ map, marker }: { map: Map; marker: MapMarker }) {
  const [host] = useState(createMarkerHost);
  const { position, anchorOffsetY, zIndex, accessibilityLabel, element, onPress } = marker;

  useEffect(() => {
    host.setLngLat(position).setOffset([0, -anchorOffsetY]);
    host.getElement().style.setProperty('z-index', String(zIndex));
  }, [host, position, anchorOffsetY, zIndex]);

  useEffect(() => {
    host.addTo(map);
    return () => void host.remove();
  }, [host, map]);

  return createPortal(
    onPress ? (
      <button
        aria-label={accessibilityLabel}
        aria-pressed={marker.isSelected}
        onClick={onPress}
        style={{ display: 'flex' }}
      >
        {element}
      </button>
    ) : (
      <div role="img" aria-label={accessibilityLabel} style={{ display: 'flex' }}>
        {element}
      </div>
    ),
    host.getElement(),
  );
}

function addShapes(mapStyle: MapViewProps['mapStyle'], shapes: MapShapes): StyleSpecification {
  const shapeSource = { type: 'geojson', data: convertShapesToGeoJson(shapes) };
  // Each renderer declares the style's type with its own version of the specification.
  return {
    ...mapStyle,
    sources: { ...mapStyle.sources, [SHAPE_SOURCE_ID]: shapeSource },
    layers: [...mapStyle.layers, ...SHAPE_LAYERS],
  } as StyleSpecification;
}

type BrowserMapViewProps = MapViewProps & { transformRequest: RequestTransformFunction };

/** Its container has `data-map-state="idle"` whenever drawing has finished, for browser tests. */
export function BrowserMapView(props: BrowserMapViewProps) {
  const { mapStyle, camera, cameraDurationMs, shapes, isInteractive, transformRequest } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<Map | null>(null);

  const getStyle = useEffectEvent(() => addShapes(mapStyle, shapes));
  const getInitialOptions = useEffectEvent(() => ({
    ...camera,
    style: addShapes(mapStyle, shapes),
    interactive: isInteractive,
    transformRequest,
  }));
  const handleMoveStart = useEffectEvent((event: { originalEvent?: Event }) => {
    if (event.originalEvent) props.onUserMove();
  });
  const handleMoveEnd = useEffectEvent(props.onMoveEnd);
  const handleClick = useEffectEvent(({ target }: MouseEvent) => {
    if (target instanceof HTMLCanvasElement) props.onPress();
  });
  const handleIdle = useEffectEvent((idleMap: Map) => {
    const layers = Object.values(STREET_BASE_LAYER_IDS).filter((id) => idleMap.getLayer(id));
    if (idleMap.queryRenderedFeatures({ layers }).length === 0) {
      props.onStreetTilesMissing(idleMap.getZoom());
    }
  });

  useEffect(() => {
    const container = containerRef.current;
    if (!container) return;
    const newMap = new Map({
      container,
      ...getInitialOptions(),
      maxZoom: MAX_MAP_ZOOM,
      dragRotate: false,
      touchPitch: false,
      attributionControl: false,
    });
    newMap.touchZoomRotate.disableRotation();
    newMap.keyboard.disableRotation();
    newMap.on('style.load', () => setMap(newMap));
    newMap.on('movestart', (event) => handleMoveStart(event));
    newMap.on('moveend', () => handleMoveEnd(newMap.getZoom()));
    newMap.on('click', (event) => handleClick(event.originalEvent));
    newMap.on('render', () => container.setAttribute('data-map-state', 'drawing'));
    newMap.on('idle', () => {
      container.setAttribute('data-map-state', 'idle');
      handleIdle(newMap);
    });
    newMap.on('error', ({ error }) => {
      logError('Drawing the map', error);
      // A failed tile schedules no frame, and without one the map never becomes idle.
      newMap.triggerRepaint();
    });
    return () => newMap.remove();
  }, []);

  useEffect(() => {
    map?.setStyle(getStyle());
  }, [map, mapStyle]);

  useEffect(() => {
    if (!map) return;
    if (map.getContainer().checkVisibility()) {
      map.easeTo({ ...camera, duration: cameraDurationMs });
      return;
    }
    // Nothing throttles a covered map's frames, which would back up in the GPU process. It is
    // resized when it is uncovered, and moves then.
    const subscription = map.on('resize', () => {
      if (!map.getContainer().checkVisibility()) return;
      subscription.unsubscribe();
      map.jumpTo(camera);
    });
    return subscription.unsubscribe;
  }, [map, camera, cameraDurationMs]);

  useEffect(() => {
    map?.getSource<GeoJSONSource>(SHAPE_SOURCE_ID)?.setData(convertShapesToGeoJson(shapes));
  }, [map, shapes]);

  return (
    <div ref={containerRef} style={{ position: 'absolute', inset: 0, isolation: 'isolate' }}>
      {map &&
        props.markers.map((marker) => <BrowserMarker key={marker.id} map={map} marker={marker} />)}
    </div>
  );
}
