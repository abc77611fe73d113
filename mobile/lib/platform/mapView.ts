import type { Camera, MapSize, ScreenPoint } from '@lodgepole/core/map/camera';
import type { MapOverlay } from '@lodgepole/core/map/overlay';
import type { MapStyle } from '@lodgepole/core/map/style/mapStyle';
import type { ComponentType, Ref } from 'react';

export type FeatureProperties = Record<string, unknown>;

export interface MapViewHandle {
  /** A `durationMs` of 0 jumps. */
  setCamera(camera: Camera, durationMs: number): void;
  /** The features of `layerIds` drawn in the square that extends `radius` points from `point`. */
  queryFeatures(
    point: ScreenPoint,
    radius: number,
    layerIds: string[],
  ): Promise<FeatureProperties[]>;
}

export interface MapViewProps {
  /** Usable once `onReady` has been called. */
  ref: Ref<MapViewHandle>;
  mapStyle: MapStyle;
  overlays: MapOverlay[];
  initialCamera: Camera;
  onReady: () => void;
  /** Called on each frame of a movement. */
  onCameraMove: (camera: Camera, isUserGesture: boolean) => void;
  onCameraIdle: (camera: Camera) => void;
  onPress: (point: ScreenPoint) => void;
  onLongPress: (point: ScreenPoint) => void;
}

export interface MapSnapshotRequest {
  mapStyle: MapStyle;
  camera: Camera;
  size: MapSize;
}

export interface MapRequestHeader {
  /** The header is sent only to URLs that start with this. */
  urlPrefix: string;
  name: string;
  value: string;
}

/** The MapLibre renderer. Screens use `TopoMap` and `MapThumbnail`, which are built on it. */
export interface MapViewService {
  /** Fills its parent, is never pitched, and draws no controls. */
  MapView: ComponentType<MapViewProps>;
  /** Returns the URI of a PNG. One call runs at a time, and it may never settle if a tile fails. */
  createSnapshot(request: MapSnapshotRequest): Promise<string>;
  /** Replaces the header of the same name, in every map view and snapshot. */
  setRequestHeader(header: MapRequestHeader): void;
}
