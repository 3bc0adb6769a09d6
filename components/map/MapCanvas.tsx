import { useMemo } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useShallow } from 'zustand/react/shallow';

import type { Coordinates } from '@/adapters/types';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { MAX_MAP_ZOOM } from '@/constants/map';
import { useServerNow } from '@/hooks/useServerNow';
import { useServices } from '@/hooks/useServices';
import type { MapSourceUrls } from '@/services/map/createMapService';
import { useConnectionStore } from '@/store/connectionStore';
import { useUserId } from '@/store/sessionStore';
import { mapPalettes } from '@/styles/mapPalette';
import { useSchemeName, useThemeColors } from '@/styles/useThemeColors';
import { SECOND_MS } from '@/utils/time';

import type { Viewport } from './cameraFraming';
import { createMarker } from './createMarker';
import { createShapes } from './createShapes';
import { layOutPins } from './pinLayout';
import { createMapStyle } from './style/createMapStyle';
import type { MemberMapProps } from './types';
import { useEasedPlacements } from './useEasedPlacements';
import { useFollowingCamera } from './useFollowingCamera';

const MOVE_DURATION_MS = 500;
const CREDIT_HEIGHT = 24;
/** On a shorter map the full credit would cover an SOS trail. */
const FULL_CREDIT_MIN_HEIGHT = 150;
const NO_TRAIL: readonly Coordinates[] = [];

type MapCanvasProps = Omit<MemberMapProps, 'insets'> & { urls: MapSourceUrls; viewport: Viewport };

export function MapCanvas({
  pins,
  trail = NO_TRAIL,
  selectedUserId = null,
  onSelectMember,
  onShowAllMembers,
  isInteractive = true,
  urls,
  viewport,
}: MapCanvasProps) {
  const { MapView } = useServices().adapters.map;
  const colors = useThemeColors();
  const palette = mapPalettes[useSchemeName()];
  const coverage = useConnectionStore(useShallow((state) => state.config?.streetTiles ?? null));
  const mapStyle = useMemo(
    () => createMapStyle(palette, urls, coverage),
    [palette, urls, coverage],
  );

  const frame = useMemo(
    () => ({ ...viewport, bottom: viewport.bottom + CREDIT_HEIGHT }),
    [viewport],
  );
  const view = useFollowingCamera({ pins, trail, selectedUserId, viewport: frame, coverage });
  const durationMs = useReducedMotion() ? 0 : MOVE_DURATION_MS;
  const placements = useMemo(
    () => layOutPins(pins, view.zoom, selectedUserId),
    [pins, view.zoom, selectedUserId],
  );
  const shapes = useMemo(
    () => createShapes(placements, trail, colors),
    [placements, trail, colors],
  );

  const ownUserId = useUserId();
  // "live" must end on time, which the default interval is too coarse for.
  const nowMs = useServerNow(pins.some((pin) => pin.isSos) ? SECOND_MS : undefined);
  const onZoomIn = view.zoom < MAX_MAP_ZOOM ? view.zoomIn : () => onShowAllMembers?.();
  const markers = useEasedPlacements(placements, durationMs).map((placement) =>
    createMarker(placement, {
      ownUserId,
      nowMs,
      selectedUserId,
      onSelectMember,
      onShowAllMembers,
      onZoomIn,
    }),
  );

  const hasStreets = coverage !== null && view.zoom >= coverage.minZoom;
  const isShort = viewport.height - viewport.top - viewport.bottom < FULL_CREDIT_MIN_HEIGHT;
  const streetCredit = isShort ? '© OpenStreetMap' : '© OpenStreetMap contributors';

  // While every pin is framed the button has nothing to do, and could cover one of them.
  const canRecenter = pins.length > 0 && (!view.isFollowing || selectedUserId !== null);

  function handleRecenter() {
    view.recenter();
    onSelectMember?.(null);
  }

  return (
    <>
      <MapView
        mapStyle={mapStyle}
        camera={view.camera}
        cameraDurationMs={durationMs}
        shapes={shapes}
        markers={markers}
        isInteractive={isInteractive}
        onUserMove={view.handleUserMove}
        onMoveEnd={view.handleMoveEnd}
        onStreetTilesMissing={view.handleStreetTilesMissing}
        onPress={() => onSelectMember?.(null)}
      />
      <View
        className="pointer-events-none absolute left-2.5 rounded-full bg-surface px-1.5"
        style={{ bottom: viewport.bottom + 4 }}
      >
        <Text
          variant="detail"
          color="muted"
          allowFontScaling={false}
          style={{ fontSize: 10, lineHeight: 15 }}
        >
          {hasStreets ? streetCredit : 'Natural Earth · GeoNames'}
        </Text>
      </View>
      {canRecenter && (
        <View className="absolute right-4" style={{ bottom: viewport.bottom + 14 }}>
          <IconButton
            variant="floating"
            icon={pins.length > 1 ? 'scan-outline' : 'locate-outline'}
            label={pins.length > 1 ? 'Show everyone' : 'Centre the map on the pin'}
            onPress={handleRecenter}
          />
        </View>
      )}
    </>
  );
}
