import { useMemo, useState } from 'react';

import type { Coordinates, MapCamera } from '@/adapters/types';
import { MAX_MAP_ZOOM } from '@/constants/map';
import { useConnectionStore } from '@/store/connectionStore';

import { centerCamera, frameCamera, TOWN_ZOOM, type FramingInput } from './cameraFraming';

const ZOOM_IN_STEP = 2;

/** `camera` is the last one that the map was given, and `zoom` is where the user has left it. */
type ManualView = { camera: MapCamera; zoom: number };

/** Keeps the pins framed until the user moves the map, and again after a selection or `recenter`. */
export function useFollowingCamera({
  pins,
  trail,
  selectedUserId,
  viewport,
  coverage,
}: FramingInput) {
  const [manualView, setManualView] = useState<ManualView | null>(null);
  const [areStreetsMissing, setAreStreetsMissing] = useState(false);

  const [followedUserId, setFollowedUserId] = useState(selectedUserId);
  if (followedUserId !== selectedUserId) {
    setFollowedUserId(selectedUserId);
    setAreStreetsMissing(false);
    if (selectedUserId !== null) setManualView(null);
  }

  const isOnline = useConnectionStore((state) => state.status === 'online');
  const [wasOnline, setWasOnline] = useState(isOnline);
  if (wasOnline !== isOnline) {
    setWasOnline(isOnline);
    if (isOnline) setAreStreetsMissing(false);
  }

  const heldCamera = manualView?.camera;
  const camera = useMemo(
    () =>
      heldCamera ??
      frameCamera({
        pins,
        trail,
        selectedUserId,
        viewport,
        coverage: areStreetsMissing ? null : coverage,
      }),
    [heldCamera, pins, trail, selectedUserId, viewport, coverage, areStreetsMissing],
  );

  const { zoom } = manualView ?? camera;

  return {
    camera,
    zoom,
    isFollowing: manualView === null,
    handleUserMove: () => setManualView((view) => view ?? { camera, zoom: camera.zoom }),
    handleMoveEnd: (endZoom: number) => setManualView((view) => view && { ...view, zoom: endZoom }),
    zoomIn(position: Coordinates) {
      const nextZoom = Math.min(MAX_MAP_ZOOM, zoom + ZOOM_IN_STEP);
      setManualView({ camera: centerCamera(position, nextZoom, viewport), zoom: nextZoom });
    },
    /**
     * Offline, the streets may not be cached, and the wide frame avoids a blank view. `drawnZoom`
     * lags behind `camera` while the map moves.
     */
    handleStreetTilesMissing(drawnZoom: number) {
      const expectsStreets = drawnZoom > TOWN_ZOOM && drawnZoom >= (coverage?.minZoom ?? 0);
      if (expectsStreets && !manualView) setAreStreetsMissing(true);
    },
    recenter() {
      setManualView(null);
      setAreStreetsMissing(false);
    },
  };
}
