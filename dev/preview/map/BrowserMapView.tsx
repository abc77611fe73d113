import 'maplibre-gl/dist/maplibre-gl.css';

import type { MapOverlay } from '@lodgepole/core/map/overlay';
import type { MapViewProps } from '@lodgepole/mobile/lib/platform/mapView';
import { syncOverlays } from '@lodgepole/watcher/map/syncOverlays';
import type { Map as MapLibreMap, MapOptions } from 'maplibre-gl';
import { type ReactElement, useEffect, useImperativeHandle, useLayoutEffect, useRef } from 'react';

import { loadStyle, readCamera, toCameraOptions } from './browserMap';
import { addPressListeners } from './pressListeners';

const CONTAINER_STYLE = { position: 'absolute', inset: 0, zIndex: 0 } as const;

interface BrowserMapViewProps extends MapViewProps {
  createMap: (options: MapOptions) => MapLibreMap;
}

export function BrowserMapView({ ref, ...props }: BrowserMapViewProps): ReactElement {
  const { mapStyle, overlays } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const mapRef = useRef<MapLibreMap>(null);
  const propsRef = useRef(props);
  /** Null while a style is loading. */
  const drawnOverlaysRef = useRef<MapOverlay[]>(null);

  useLayoutEffect(() => {
    propsRef.current = props;
  });

  useEffect(() => {
    if (!containerRef.current) return;
    const { createMap, initialCamera } = propsRef.current;
    const map = createMap({ container: containerRef.current, ...toCameraOptions(initialCamera) });
    map.on('style.load', () => {
      syncOverlays(map, [], propsRef.current.overlays);
      drawnOverlaysRef.current = propsRef.current.overlays;
    });
    void map.once('style.load', () => propsRef.current.onReady());
    map.on('move', ({ originalEvent }) =>
      propsRef.current.onCameraMove(
        readCamera(map),
        Boolean(originalEvent) || map.scrollZoom.isZooming(),
      ),
    );
    map.on('moveend', () => propsRef.current.onCameraIdle(readCamera(map)));
    // Without a listener, each failed tile is a console error, which Expo shows over the app.
    map.on('error', ({ error }: { error: Error }) => console.debug('Map error:', error.message));
    addPressListeners(map, {
      onPress: (point) => propsRef.current.onPress(point),
      onLongPress: (point) => propsRef.current.onLongPress(point),
    });
    mapRef.current = map;
    return () => map.remove();
  }, []);

  useEffect(() => {
    drawnOverlaysRef.current = null;
    if (mapRef.current) loadStyle(mapRef.current, mapStyle);
  }, [mapStyle]);

  useEffect(() => {
    if (!mapRef.current || !drawnOverlaysRef.current) return;
    syncOverlays(mapRef.current, drawnOverlaysRef.current, overlays);
    drawnOverlaysRef.current = overlays;
  }, [overlays]);

  useImperativeHandle(
    ref,
    () => ({
      setCamera(camera, durationMs) {
        if (durationMs === 0) mapRef.current?.jumpTo(toCameraOptions(camera));
        else mapRef.current?.flyTo({ ...toCameraOptions(camera), duration: durationMs });
      },

      async queryFeatures({ x, y }, radius, layers) {
        const features = mapRef.current?.queryRenderedFeatures(
          [
            [x - radius, y - radius],
            [x + radius, y + radius],
          ],
          { layers },
        );
        return features?.map(({ properties }) => properties) ?? [];
      },
    }),
    [],
  );

  return <div ref={containerRef} style={CONTAINER_STYLE} />;
}
