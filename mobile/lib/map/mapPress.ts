import type { LatLon } from '@lodgepole/core/geo/coordinates';
import type { ScreenPoint } from '@lodgepole/core/map/camera';
import type { MapOverlay } from '@lodgepole/core/map/overlay';
import type { MapStyle } from '@lodgepole/core/map/style/mapStyle';
import { findBoundLayerIds } from '@lodgepole/core/map/style/tileSet';
import { TRAIL_LAYER_ID } from '@lodgepole/core/map/style/trailLayers';

import type { FeatureProperties, MapViewHandle } from '../platform/mapView';

/** Tried in order, so that the nearest feature wins. The last is half of a touch target. */
const HIT_RADII = [4, 12, 22];

type QueryableView = Pick<MapViewHandle, 'queryFeatures'>;

interface PressedFeatures {
  /** The nearest named trail within a thumb's width. */
  trailId: string | null;
  /** The nearest feature of each overlay that was hit, by overlay ID. */
  overlayFeatures: Partial<Record<string, FeatureProperties>>;
}

export interface MapPress extends PressedFeatures {
  coordinate: LatLon;
}

async function findNearestFeature(
  view: QueryableView,
  point: ScreenPoint,
  layerIds: string[],
): Promise<FeatureProperties | undefined> {
  // MapLibre Native reads an empty list as "all layers".
  if (layerIds.length === 0) return undefined;
  for (const radius of HIT_RADII) {
    const [feature] = await view.queryFeatures(point, radius, layerIds);
    if (feature) return feature;
  }
  return undefined;
}

export async function findPressedFeatures(
  view: QueryableView,
  point: ScreenPoint,
  { mapStyle, overlays }: { mapStyle: MapStyle; overlays: MapOverlay[] },
): Promise<PressedFeatures> {
  const trailLayerIds = findBoundLayerIds(mapStyle.layers, TRAIL_LAYER_ID);
  const trail = await findNearestFeature(view, point, trailLayerIds);
  const overlayFeatures: PressedFeatures['overlayFeatures'] = {};
  for (const overlay of overlays) {
    const layerIds = overlay.layers.map(({ id }) => id);
    overlayFeatures[overlay.id] = await findNearestFeature(view, point, layerIds);
  }
  return { trailId: typeof trail?.id === 'string' ? trail.id : null, overlayFeatures };
}
