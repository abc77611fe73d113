import { toLatLon, toPosition } from '@lodgepole/core/geo/coordinates';
import { type Camera, MAX_MAP_ZOOM, MIN_MAP_ZOOM } from '@lodgepole/core/map/camera';
import { getBeforeLayerId, type MapOverlay } from '@lodgepole/core/map/overlay';
import {
  Camera as MapLibreCamera,
  type CameraRef,
  GeoJSONSource,
  Layer,
  type LayerProps,
  Map as MapLibreMap,
  type MapRef,
  type ViewState,
} from '@maplibre/maplibre-react-native';
import { memo, type ReactElement, useImperativeHandle, useMemo, useRef, useState } from 'react';

import type { MapViewProps } from '../../lib/platform/mapView';

type NativeCamera = Pick<ViewState, 'center' | 'zoom' | 'bearing'>;

export function toNativeCamera({ center, zoom, bearingDeg }: Camera): NativeCamera {
  return { center: toPosition(center), zoom, bearing: bearingDeg };
}

function toCamera({ center, zoom, bearing }: NativeCamera): Camera {
  return { center: toLatLon(center), zoom, bearingDeg: bearing };
}

/** Memoized because `GeoJSONSource` serializes its data on every render. */
const Overlay = memo(function Overlay({ id, data, layers }: MapOverlay): ReactElement {
  return (
    <GeoJSONSource id={id} data={data}>
      {layers.map((layer) => (
        <Layer key={layer.id} {...(layer as LayerProps)} beforeId={getBeforeLayerId(layer)} />
      ))}
    </GeoJSONSource>
  );
});

export function NativeMapView({
  ref,
  mapStyle,
  overlays,
  initialCamera,
  onReady,
  onCameraMove,
  onCameraIdle,
  onPress,
  onLongPress,
}: MapViewProps): ReactElement {
  const mapRef = useRef<MapRef>(null);
  const cameraRef = useRef<CameraRef>(null);
  const [initialViewState] = useState(() => toNativeCamera(initialCamera));
  // Given an object, the map would serialize it on every render.
  const styleJson = useMemo(() => JSON.stringify(mapStyle), [mapStyle]);
  const overlayIds = overlays.map(({ id }) => id);

  useImperativeHandle(
    ref,
    () => ({
      setCamera(camera, durationMs) {
        if (durationMs === 0) cameraRef.current?.jumpTo(toNativeCamera(camera));
        else cameraRef.current?.flyTo({ ...toNativeCamera(camera), duration: durationMs });
      },

      async queryFeatures({ x, y }, radius, layers) {
        const features = await mapRef.current?.queryRenderedFeatures(
          [
            [x - radius, y - radius],
            [x + radius, y + radius],
          ],
          { layers },
        );
        return features?.map(({ properties }) => properties ?? {}) ?? [];
      },
    }),
    [],
  );

  return (
    <MapLibreMap
      ref={mapRef}
      mapStyle={styleJson}
      // A SurfaceView ignores rounded corners and screen transitions.
      androidView="texture"
      touchPitch={false}
      attribution={false}
      logo={false}
      compass={false}
      onDidFinishLoadingStyle={onReady}
      onRegionIsChanging={({ nativeEvent }) =>
        onCameraMove(toCamera(nativeEvent), nativeEvent.userInteraction)
      }
      onRegionDidChange={({ nativeEvent }) => onCameraIdle(toCamera(nativeEvent))}
      onPress={({ nativeEvent: { point } }) => onPress({ x: point[0], y: point[1] })}
      onLongPress={({ nativeEvent: { point } }) => onLongPress({ x: point[0], y: point[1] })}
    >
      <MapLibreCamera
        ref={cameraRef}
        initialViewState={initialViewState}
        minZoom={MIN_MAP_ZOOM}
        maxZoom={MAX_MAP_ZOOM}
      />
      {overlays.map((overlay, index) => (
        // Layers stack in mount order, so an overlay remounts when those before it change.
        <Overlay key={overlayIds.slice(0, index + 1).join()} {...overlay} />
      ))}
    </MapLibreMap>
  );
}
