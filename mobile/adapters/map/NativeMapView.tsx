import { toLatLon, toPosition } from '@lodgepole/core/geo/coordinates';
import { type Camera, MAX_MAP_ZOOM, MIN_MAP_ZOOM } from '@lodgepole/core/map/camera';
import { getBeforeLayerId, type MapOverlay, type OverlayLayer } from '@lodgepole/core/map/overlay';
import type { MapStyle } from '@lodgepole/core/map/style/mapStyle';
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

function renderLayer(layer: OverlayLayer | MapStyle['layers'][number]): ReactElement {
  return <Layer key={layer.id} {...(layer as LayerProps)} beforeId={getBeforeLayerId(layer)} />;
}

/** Memoized because `GeoJSONSource` serializes its data on every render. */
const Overlay = memo(function Overlay({ id, data, layers, tileLayers }: MapOverlay): ReactElement {
  return (
    <>
      {tileLayers?.map(renderLayer)}
      <GeoJSONSource id={id} data={data}>
        {layers.map(renderLayer)}
      </GeoJSONSource>
    </>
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
  const [styleLoadCount, setStyleLoadCount] = useState(0);
  // `userInteraction` is also true for some programmatic moves, so a gesture needs a touch too.
  const wasTouchedSinceSetCamera = useRef(false);

  useImperativeHandle(
    ref,
    () => ({
      setCamera(camera, durationMs) {
        wasTouchedSinceSetCamera.current = false;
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

  function recordTouch(): void {
    wasTouchedSinceSetCamera.current = true;
  }

  function handleStyleLoad(): void {
    if (styleLoadCount === 0) onReady();
    setStyleLoadCount(styleLoadCount + 1);
  }

  /**
   * Layers stack in mount order, and Android restores them in hash order after a style change. So
   * an overlay mounts again with each style, and when the overlays before it change.
   */
  function getOverlayKey(index: number): string {
    return [styleLoadCount, ...overlays.slice(0, index + 1).map(({ id }) => id)].join();
  }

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
      onTouchStart={recordTouch}
      onTouchMove={recordTouch}
      onDidFinishLoadingStyle={handleStyleLoad}
      onRegionIsChanging={({ nativeEvent }) =>
        onCameraMove(
          toCamera(nativeEvent),
          nativeEvent.userInteraction && wasTouchedSinceSetCamera.current,
        )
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
        <Overlay key={getOverlayKey(index)} {...overlay} />
      ))}
    </MapLibreMap>
  );
}
