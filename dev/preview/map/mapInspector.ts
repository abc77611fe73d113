import { type LatLon, toPosition } from '@lodgepole/core/geo/coordinates';
import type { Camera, ScreenPoint } from '@lodgepole/core/map/camera';
import type { FeatureProperties } from '@lodgepole/mobile/lib/platform/mapView';
import type { Map as MapLibreMap } from 'maplibre-gl';

import { readCamera } from './browserMap';

/** What browser tests read. Queries go to the map on the frontmost screen. */
export interface MapInspector {
  trackMap: (map: MapLibreMap) => void;
  trackSnapshot(snapshot: Promise<string>): Promise<string>;
  /** True when every visible map has drawn all of its tiles, and no snapshot is being drawn. */
  isIdle(): boolean;
  getVisibleMapCount(): number;
  getCamera(): Camera;
  /** `layerId` is an overlay's layer, or a style layer without its tile set suffix. */
  queryRenderedFeatures(layerId: string): FeatureProperties[];
  /** In CSS pixels from the corner of the page. */
  getPagePoint(coordinate: LatLon): ScreenPoint;
}

export function createMapInspector(): MapInspector {
  const isIdleByMap = new Map<MapLibreMap, boolean>();
  let pendingSnapshotCount = 0;

  function listVisibleMaps(): MapLibreMap[] {
    return [...isIdleByMap.keys()].filter((map) => map.getContainer().checkVisibility());
  }

  function getFrontMap(): MapLibreMap {
    const map = listVisibleMaps().at(-1);
    if (!map) throw new Error('no map view is visible');
    return map;
  }

  return {
    isIdle: () =>
      pendingSnapshotCount === 0 &&
      listVisibleMaps().every((map) => isIdleByMap.get(map) && map.loaded() && !map.isMoving()),
    getVisibleMapCount: () => listVisibleMaps().length,
    getCamera: () => readCamera(getFrontMap()),

    trackMap(map) {
      isIdleByMap.set(map, false);
      map.on('render', () => isIdleByMap.set(map, false));
      map.on('idle', () => isIdleByMap.set(map, true));
      map.on('remove', () => isIdleByMap.delete(map));
    },

    trackSnapshot(snapshot) {
      pendingSnapshotCount++;
      return snapshot.finally(() => pendingSnapshotCount--);
    },

    queryRenderedFeatures: (layerId) =>
      getFrontMap()
        .queryRenderedFeatures()
        .filter(({ layer }) => layer.id.split('@')[0] === layerId)
        .map(({ properties }) => properties),

    getPagePoint(coordinate) {
      const map = getFrontMap();
      const { left, top } = map.getContainer().getBoundingClientRect();
      const { x, y } = map.project(toPosition(coordinate));
      return { x: left + x, y: top + y };
    },
  };
}
