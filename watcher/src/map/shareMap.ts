import type { VersionResponse } from '@lodgepole/core/api/version';
import type { WatcherState } from '@lodgepole/core/api/watcher';
import type { ColorScheme } from '@lodgepole/core/design/colors';
import { getBbox } from '@lodgepole/core/geo/bbox';
import { type Bbox, toPosition } from '@lodgepole/core/geo/coordinates';
import { CONTINENTAL_US_BBOX, MAX_MAP_ZOOM, MIN_MAP_ZOOM } from '@lodgepole/core/map/camera';
import { formatCreditLine } from '@lodgepole/core/map/credits';
import type { MapOverlay } from '@lodgepole/core/map/overlay';
import { buildCourseOverlay, buildTrackOverlay } from '@lodgepole/core/map/overlays/lineOverlays';
import { buildUserOverlay } from '@lodgepole/core/map/overlays/markerOverlays';
import { buildMapStyle } from '@lodgepole/core/map/style/mapStyle';
import { buildServerTileSet } from '@lodgepole/core/map/style/tileSet';
import type { UnitSystem } from '@lodgepole/core/units/length';
import {
  Map as MapLibreMap,
  setWorkerUrl,
  type StyleSpecification,
} from 'maplibre-gl/dist/maplibre-gl-csp.js';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-csp-worker.js';

import { ASSETS_PATH, MAP_ASSETS_DIRECTORY } from '../assetPaths';
import { syncOverlays } from './syncOverlays';

const HIKER_ZOOM = 14;
const FIT_PADDING = { top: 40, right: 72, bottom: 48, left: 40 };

interface ShareMapOptions {
  container: HTMLElement;
  units: UnitSystem;
  onDrawn: () => void;
  onCreditChange: (creditLine: string) => void;
}

export interface ShareMap {
  showShare(share: WatcherState): void;
  followHiker(): void;
  changeZoom(change: number): void;
  remove(): void;
}

/** Null while the server has no catalog. The map then draws only the US overview. */
async function fetchCatalog(): Promise<VersionResponse | null> {
  const response = await fetch('/version');
  return response.ok ? ((await response.json()) as VersionResponse) : null;
}

function buildOverlays(share: WatcherState, scheme: ColorScheme): MapOverlay[] {
  const { course, track = [], latestFix } = share;
  return [
    buildCourseOverlay(course?.positions ?? [], scheme),
    buildTrackOverlay([track.map(toPosition)], scheme, { isFinished: false }),
    ...(latestFix ? [buildUserOverlay(latestFix)] : []),
  ];
}

function getHikeBbox({ course, track = [], latestFix }: WatcherState): Bbox {
  const fixes = latestFix ? [...track, latestFix] : track;
  const positions = [...fixes.map(toPosition), ...(course?.positions ?? [])];
  return positions.length > 0 ? getBbox(positions) : CONTINENTAL_US_BBOX;
}

/** The camera frames the whole hike until the watcher moves it or asks for the hiker. */
export async function createShareMap(options: ShareMapOptions): Promise<ShareMap> {
  const catalog = await fetchCatalog();
  const darkQuery = matchMedia('(prefers-color-scheme: dark)');
  const getScheme = (): ColorScheme => (darkQuery.matches ? 'dark' : 'light');

  // The CSP build loads its worker from a URL, where the usual build needs `worker-src blob:`.
  setWorkerUrl(workerUrl);
  const map = new MapLibreMap({
    container: options.container,
    attributionControl: false,
    minZoom: MIN_MAP_ZOOM,
    maxZoom: MAX_MAP_ZOOM,
    maxPitch: 0,
    dragRotate: false,
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();

  let share: WatcherState | null = null;
  let cameraMode: 'hike' | 'hiker' | 'manual' = 'hike';
  /** Null while a style loads. */
  let drawnOverlays: MapOverlay[] | null = null;

  function loadStyle(): void {
    drawnOverlays = null;
    const style = buildMapStyle({
      scheme: getScheme(),
      units: options.units,
      tileSets: catalog ? [buildServerTileSet(location.origin, catalog.dataVersion)] : [],
      assetsUrl: `${location.origin}${ASSETS_PATH}/${MAP_ASSETS_DIRECTORY}`,
    });
    map.setStyle(style as StyleSpecification, { diff: false });
  }

  function drawOverlays(): void {
    if (!share || !drawnOverlays) return;
    const overlays = buildOverlays(share, getScheme());
    syncOverlays(map, drawnOverlays, overlays);
    drawnOverlays = overlays;
  }

  function moveCamera(): void {
    if (cameraMode === 'hike' && share) {
      map.fitBounds(getHikeBbox(share), { padding: FIT_PADDING, maxZoom: HIKER_ZOOM, duration: 0 });
    } else if (cameraMode === 'hiker' && share?.latestFix) {
      map.easeTo({ center: toPosition(share.latestFix), zoom: HIKER_ZOOM });
    }
  }

  darkQuery.addEventListener('change', loadStyle);
  map.on('style.load', () => {
    drawnOverlays = [];
    drawOverlays();
  });
  map.on('movestart', ({ originalEvent }) => {
    if (originalEvent) cameraMode = 'manual';
  });
  map.on('moveend', () =>
    options.onCreditChange(formatCreditLine(catalog?.credits ?? [], map.getZoom())),
  );
  map.on('resize', moveCamera);
  map.on('load', options.onDrawn);
  loadStyle();

  return {
    showShare(nextShare) {
      share = nextShare;
      drawOverlays();
      moveCamera();
    },
    followHiker() {
      cameraMode = 'hiker';
      moveCamera();
    },
    changeZoom(change) {
      cameraMode = 'manual';
      map.zoomTo(map.getZoom() + change);
    },
    remove() {
      darkQuery.removeEventListener('change', loadStyle);
      map.remove();
    },
  };
}
