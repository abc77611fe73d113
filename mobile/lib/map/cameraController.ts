import type { Bbox } from '@lodgepole/core/geo/coordinates';
import {
  type Camera,
  type CameraTarget,
  type MapPadding,
  type MapSize,
  NO_PADDING,
} from '@lodgepole/core/map/camera';
import { hideRegionSeams } from '@lodgepole/core/map/regionSeams';
import { resolveCamera } from '@lodgepole/core/map/viewport';
import { isEqual } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand';

import type { MapViewHandle } from '../platform/mapView';

const ANIMATION_DURATION_MS = 700;

export interface CameraMoveOptions {
  /** Overrides edges of the map's `padding` for this move. */
  padding?: Partial<MapPadding>;
  /** Defaults to true. */
  isAnimated?: boolean;
}

interface CameraState {
  /** Null, like `size`, until the view has been laid out. */
  camera: Camera | null;
  size: MapSize | null;
  padding: MapPadding;
}

export interface CameraController {
  /** Changes on each frame of a movement. */
  store: StoreApi<CameraState>;
  setSize(size: MapSize): void;
  setPadding(padding: MapPadding): void;
  setRegionBounds(regionBounds: Bbox[]): void;
  attachView(view: Pick<MapViewHandle, 'setCamera'>): void;
  moveCamera(target: CameraTarget, options?: CameraMoveOptions): void;
  /** Records the camera that the renderer reports. */
  trackCamera(camera: Camera, isUserGesture: boolean): void;
  /** Call when the map comes to rest after a gesture. */
  endGesture(): void;
}

/**
 * Turns targets into cameras. The last target stays in force until the hiker moves the map, so it
 * survives a view that is not ready yet, and is framed again when the size or the padding changes.
 */
export function createCameraController(initialTarget: CameraTarget): CameraController {
  const store = createStore<CameraState>(() => ({ camera: null, size: null, padding: NO_PADDING }));
  let view: Pick<MapViewHandle, 'setCamera'> | null = null;
  let request: { target: CameraTarget; padding?: Partial<MapPadding> } | null = {
    target: initialTarget,
  };
  /** Supplies an omitted zoom, which would otherwise be read from the middle of an animation. */
  let destination: Camera | null = null;
  let regionBounds: Bbox[] = [];

  function applyRequest(isAnimated: boolean): void {
    const { camera, size, padding } = store.getState();
    if (!request || !size) return;
    const frame = { size, padding: { ...padding, ...request.padding } };
    const framedCamera = resolveCamera(request.target, frame, destination ?? camera ?? undefined);
    destination = hideRegionSeams(framedCamera, size, regionBounds);
    if (!view || !isAnimated) store.setState({ camera: destination });
    view?.setCamera(destination, isAnimated ? ANIMATION_DURATION_MS : 0);
  }

  return {
    store,

    setSize(size) {
      const isHidden = size.width === 0 || size.height === 0;
      if (isHidden || isEqual(size, store.getState().size)) return;
      store.setState({ size });
      applyRequest(false);
    },

    setPadding(padding) {
      if (isEqual(padding, store.getState().padding)) return;
      store.setState({ padding });
      applyRequest(true);
    },

    setRegionBounds(nextRegionBounds) {
      regionBounds = nextRegionBounds;
    },

    attachView(readyView) {
      view = readyView;
      applyRequest(false);
    },

    moveCamera(target, { padding, isAnimated = true } = {}) {
      request = { target, padding };
      applyRequest(isAnimated);
    },

    trackCamera(camera, isUserGesture) {
      if (isUserGesture) {
        request = null;
        destination = null;
      }
      store.setState({ camera });
    },

    endGesture() {
      const { camera, size } = store.getState();
      // A move that was requested since the gesture may be animating, and must not be interrupted.
      if (request || !camera || !size) return;
      const restingCamera = hideRegionSeams(camera, size, regionBounds);
      if (restingCamera !== camera) view?.setCamera(restingCamera, 0);
    },
  };
}
