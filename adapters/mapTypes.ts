import type { StyleSpecification } from '@maplibre/maplibre-react-native';
import type { ComponentType, ReactElement } from 'react';

export type Coordinates = { lat: number; lng: number };

export type MapCamera = { center: Coordinates; zoom: number };

export type MapMarker = {
  id: string;
  /** The centre of `element`'s top edge is drawn `anchorOffsetY` points above this position. */
  position: Coordinates;
  anchorOffsetY: number;
  zIndex: number;
  /** Android clips it to its bounds, and its own touch handlers are not called: use `onPress`. */
  element: ReactElement;
  accessibilityLabel: string;
  isSelected: boolean;
  onPress?: () => void;
};

export type AccuracyCircle = { center: Coordinates; radiusM: number; color: string };

/** A dot at a member's position, and a line to their marker if an overlap has moved that to `target`. */
export type LeaderLine = { origin: Coordinates; target: Coordinates | null; color: string };

export type MapShapes = {
  /** Oldest point first. */
  trail: readonly Coordinates[];
  accuracyCircles: readonly AccuracyCircle[];
  leaderLines: readonly LeaderLine[];
};

/** The map fills its parent, with north up and no tilt. */
export type MapViewProps = {
  mapStyle: StyleSpecification;
  /** The map moves to each new object. In between, the user may move it. */
  camera: MapCamera;
  cameraDurationMs: number;
  shapes: MapShapes;
  markers: readonly MapMarker[];
  isInteractive: boolean;
  /** Called when a gesture starts to move the camera. */
  onUserMove(): void;
  /** Called when the camera stops, whatever moved it. */
  onMoveEnd(zoom: number): void;
  /** Called when drawing at `zoom` has finished with no street tile in view. */
  onStreetTilesMissing(zoom: number): void;
  /** Called for a tap outside every marker. */
  onPress(): void;
};

export type MapAssetUrls = { worldArchiveUrl: string; glyphsUrl: string };

export type MapAdapter = {
  MapView: ComponentType<MapViewProps>;
  /** Resolves to URLs of the bundled world archive and glyphs, in the form that a style takes. */
  loadAssetUrls(): Promise<MapAssetUrls>;
  /** Sends `token` with requests for `apiUrl`'s tiles only. Call it before the first map mounts. */
  authorizeTiles(apiUrl: string, token: string | null): void;
  /** Deletes the cached street tiles, which reveal the places that the user looked at. */
  clearCache(): Promise<void>;
};
