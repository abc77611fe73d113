import { DURATION_MS } from '@lodgepole/core/design/layout';
import { toPosition } from '@lodgepole/core/geo/coordinates';
import { type Camera, MAX_MAP_ZOOM, MIN_MAP_ZOOM } from '@lodgepole/core/map/camera';
import type { MapStyle } from '@lodgepole/core/map/style/mapStyle';
import {
  type CameraOptions,
  Map as MapLibreMap,
  type MapOptions,
  type RasterDEMTileSource,
  type StyleSpecification,
} from 'maplibre-gl';

const IDLE_CHECK_INTERVAL_MS = 250;

export function toCameraOptions({ center, zoom, bearingDeg }: Camera): CameraOptions {
  return { center: toPosition(center), zoom, bearing: bearingDeg };
}

export function readCamera(map: MapLibreMap): Camera {
  const { lat, lng } = map.getCenter().wrap();
  return { center: { lat, lon: lng }, zoom: map.getZoom(), bearingDeg: map.getBearing() };
}

/** Reloads the whole style, as Android does. */
export function loadStyle(map: MapLibreMap, mapStyle: MapStyle): void {
  // maplibre-gl has its own copy of the style's types.
  map.setStyle(mapStyle as StyleSpecification, { diff: false });
}

/** maplibre-gl fires `idle` only after a frame, and draws none when its last tile is missing. */
function ensureIdleEvent(map: MapLibreMap): void {
  let isIdle = true;
  map.on('render', () => (isIdle = false));
  map.on('idle', () => (isIdle = true));
  const timer = window.setInterval(() => {
    if (!isIdle && map.areTilesLoaded()) map.triggerRepaint();
  }, IDLE_CHECK_INTERVAL_MS);
  map.on('remove', () => window.clearInterval(timer));
}

/** MapLibre Native rounds a terrain zoom down, and overlapping regions rely on that. */
function floorTerrainZoom(map: MapLibreMap): void {
  for (const [id, { type }] of Object.entries(map.getStyle().sources)) {
    const source = map.getSource<RasterDEMTileSource>(id);
    if (type === 'raster-dem' && source?.url) source.roundZoom = false;
  }
}

/** A map with the limits of the phone's map, and no style yet. */
export function createBrowserMap(options: MapOptions): MapLibreMap {
  const map = new MapLibreMap({
    attributionControl: false,
    minZoom: MIN_MAP_ZOOM,
    maxZoom: MAX_MAP_ZOOM,
    maxPitch: 0,
    // Browser tests ask for reduced motion, and each frame of a fade is slow in software.
    fadeDuration: matchMedia('(prefers-reduced-motion: reduce)').matches ? 0 : DURATION_MS.slow,
    ...options,
  });
  ensureIdleEvent(map);
  map.on('style.load', () => floorTerrainZoom(map));
  return map;
}
