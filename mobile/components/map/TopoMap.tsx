import type { LatLon } from '@lodgepole/core/geo/coordinates';
import type { LandStyle } from '@lodgepole/core/land/appearance';
import type {
  Camera,
  CameraTarget,
  MapPadding,
  ScreenPoint,
  Viewport,
} from '@lodgepole/core/map/camera';
import type { MapOverlay } from '@lodgepole/core/map/overlay';
import { MAP_PALETTES } from '@lodgepole/core/map/palette';
import { projectCoordinate, unprojectPoint, wrapCoordinate } from '@lodgepole/core/map/projection';
import { getViewport } from '@lodgepole/core/map/viewport';
import {
  type ReactElement,
  type ReactNode,
  type Ref,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';

import { type CameraMoveOptions, createCameraController } from '../../lib/map/cameraController';
import { findPressedFeatures, type MapPress } from '../../lib/map/mapPress';
import { useMapStyle } from '../../lib/map/useMapStyle';
import type { MapViewHandle } from '../../lib/platform/mapView';
import { useSavedPacks } from '../../lib/regions/regionStore';
import { useNotDownloadedMask } from '../../lib/regions/useNotDownloadedMask';
import { useServices } from '../../lib/services';
import { createStyleHook } from '../../lib/theme/theme';
import { MapControls } from './MapControls';
import { MapFailure } from './MapFailure';

const NO_OVERLAYS: MapOverlay[] = [];

export interface TopoMapHandle {
  /** May be called before the map is ready. */
  moveCamera(target: CameraTarget, options?: CameraMoveOptions): void;
  /** Returns null, like `unprojectPoint`, before the first layout. */
  projectCoordinate(coordinate: LatLon): ScreenPoint | null;
  unprojectPoint(point: ScreenPoint): LatLon | null;
}

interface TopoMapProps {
  ref?: Ref<TopoMapHandle>;
  /** Read once. Later moves go through `ref`. */
  initialCamera: CameraTarget;
  /** Memoize each overlay: its data is sent to the renderer whenever its identity changes. */
  overlays?: MapOverlay[];
  /** Draws land ownership. Screens use `LayeredMap`, which also says where land is missing. */
  land?: LandStyle | null;
  /** Stacked at the top of the uncovered area. */
  badges?: ReactNode;
  /** False on a screen that says by itself that the phone is offline. */
  hasOfflineBadge?: boolean;
  /** Covered edges. Camera targets, the viewport, the compass and the credits stay inside them. */
  padding?: Partial<MapPadding>;
  /** When false, touches pass through to the parent, for example a scroll view. */
  isInteractive?: boolean;
  accessibilityLabel?: string;
  /** The map fills its parent by default. */
  style?: StyleProp<ViewStyle>;
  onPress?: (press: MapPress) => void;
  onLongPress?: (press: MapPress) => void;
  /** Called when the hiker starts to pan, zoom or rotate. */
  onGestureStart?: () => void;
  /** Called when the map is ready, and each time it comes to rest. */
  onViewportChange?: (viewport: Viewport, cause: { isUserGesture: boolean }) => void;
}

export function TopoMap({
  ref,
  initialCamera,
  overlays = NO_OVERLAYS,
  land = null,
  badges,
  hasOfflineBadge = true,
  padding: { top = 0, right = 0, bottom = 0, left = 0 } = {},
  isInteractive = true,
  accessibilityLabel = 'Topographic map',
  style,
  onPress,
  onLongPress,
  onGestureStart,
  onViewportChange,
}: TopoMapProps): ReactElement {
  const { MapView } = useServices().mapView;
  const styles = useStyles();
  const { mapStyle, hasFailed, retry } = useMapStyle(land);
  const drawnOverlays = useNotDownloadedMask(overlays);
  const viewRef = useRef<MapViewHandle>(null);
  const isGestureActive = useRef(false);
  const [controller] = useState(() => createCameraController(initialCamera));
  const size = useStore(controller.store, (state) => state.size);
  const packs = useSavedPacks();

  useLayoutEffect(
    () => controller.setRegionBounds(packs.map(({ bounds }) => bounds)),
    [controller, packs],
  );
  useLayoutEffect(
    () => controller.setPadding({ top, right, bottom, left }),
    [controller, top, right, bottom, left],
  );

  function getCoordinateAt(point: ScreenPoint): LatLon | null {
    const { camera } = controller.store.getState();
    return camera && size && wrapCoordinate(unprojectPoint(point, camera, size));
  }

  useImperativeHandle(ref, () => ({
    moveCamera: (target, options) => controller.moveCamera(target, options),
    unprojectPoint: getCoordinateAt,
    projectCoordinate(coordinate) {
      const { camera } = controller.store.getState();
      return camera && size && projectCoordinate(coordinate, camera, size);
    },
  }));

  function handleCameraMove(camera: Camera, isUserGesture: boolean): void {
    controller.trackCamera(camera, isUserGesture);
    if (isUserGesture && !isGestureActive.current) onGestureStart?.();
    isGestureActive.current ||= isUserGesture;
  }

  function handleCameraIdle(camera: Camera): void {
    const isUserGesture = isGestureActive.current;
    isGestureActive.current = false;
    controller.trackCamera(camera, false);
    const { padding } = controller.store.getState();
    if (size) onViewportChange?.(getViewport(camera, { size, padding }), { isUserGesture });
    if (isUserGesture) controller.endGesture();
  }

  function handleReady(): void {
    if (viewRef.current) controller.attachView(viewRef.current);
    // iOS sends no event when the camera is set to its current value.
    const { camera } = controller.store.getState();
    if (camera) handleCameraIdle(camera);
  }

  async function reportPress(point: ScreenPoint, listener: TopoMapProps['onPress']): Promise<void> {
    const coordinate = getCoordinateAt(point);
    if (!listener || !coordinate || !viewRef.current || !mapStyle) return;
    const features = await findPressedFeatures(viewRef.current, point, { mapStyle, overlays });
    listener({ coordinate, ...features });
  }

  const { camera } = controller.store.getState();
  return (
    <View
      testID="topo-map"
      style={[styles.container, style]}
      onLayout={({ nativeEvent: { layout } }) =>
        controller.setSize({ width: layout.width, height: layout.height })
      }
    >
      <View
        role="img"
        aria-label={accessibilityLabel}
        style={[StyleSheet.absoluteFill, !isInteractive && styles.inert]}
      >
        {mapStyle && camera && (
          <MapView
            ref={viewRef}
            mapStyle={mapStyle}
            overlays={drawnOverlays}
            initialCamera={camera}
            onReady={handleReady}
            onCameraMove={handleCameraMove}
            onCameraIdle={handleCameraIdle}
            onPress={(point) => void reportPress(point, onPress)}
            onLongPress={(point) => void reportPress(point, onLongPress)}
          />
        )}
      </View>
      {hasFailed ? (
        <MapFailure padding={{ top, right, bottom, left }} onRetry={retry} />
      ) : (
        <MapControls
          controller={controller}
          hasLand={land !== null}
          hasOfflineBadge={hasOfflineBadge}
          badges={badges}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ scheme }) => ({
  container: { flexGrow: 1, overflow: 'hidden', backgroundColor: MAP_PALETTES[scheme].ground },
  inert: { pointerEvents: 'none' },
}));
