import { BASEMAP_LAYERS, type PoiKind } from '@lodgepole/core/map/tileSources';
import type { VectorTileFeature } from '@mapbox/vector-tile';

import { GEOMETRY_TYPE } from '../../tiles/vectorTile';

export type SourceProperties = VectorTileFeature['properties'];

export interface LayerRule {
  /** The same in the source and in the basemap tile. */
  layerName: string;
  geometryType: number;
  /** True for a layer that OpenMapTiles completes only at z14. */
  isDetail?: true;
  /** Returns null to drop the feature. Undefined values are left out. */
  selectProperties(properties: SourceProperties): Partial<SourceProperties> | null;
}

export const ROAD_CLASSES = new Set<unknown>([
  'motorway',
  'trunk',
  'primary',
  'secondary',
  'tertiary',
  'minor',
  'service',
  'track',
]);

const LANDCOVER_CLASSES = new Set(['wood', 'grass', 'wetland', 'sand', 'rock', 'ice', 'farmland']);
const LANDUSE_CLASSES = new Set(['residential', 'commercial', 'retail', 'industrial']);

/** Keyed by the value of the OpenStreetMap tag, which OpenMapTiles keeps in `subclass`. */
const POI_KINDS_BY_TAG = new Map<unknown, PoiKind>([
  ['trailhead', 'trailhead'],
  ['parking', 'parking'],
  ['camp_site', 'campsite'],
  ['caravan_site', 'campsite'],
  ['shelter', 'shelter'],
  ['alpine_hut', 'shelter'],
  ['wilderness_hut', 'shelter'],
  ['toilets', 'toilets'],
  ['drinking_water', 'drinking_water'],
  ['picnic_site', 'picnic_site'],
  ['viewpoint', 'viewpoint'],
  ['ranger_station', 'ranger_station'],
]);

/** OpenMapTiles has no trailhead class, but parking lots and signs carry the name. */
const TRAILHEAD_NAME = /\btrail ?head( parking( lot| area)?)?$/i;

export function getFeatureName(properties: SourceProperties): string | undefined {
  return String(properties['name:latin'] ?? properties.name ?? '') || undefined;
}

export function getPoiKind(properties: SourceProperties): PoiKind | undefined {
  if (TRAILHEAD_NAME.test(getFeatureName(properties) ?? '')) return 'trailhead';
  return POI_KINDS_BY_TAG.get(properties.subclass ?? properties.class);
}

function isRoadOrRail(properties: SourceProperties): boolean {
  return ROAD_CLASSES.has(properties.class) || properties.class === 'rail';
}

function toFlag(value: unknown): 1 | undefined {
  return Number(value) === 1 ? 1 : undefined;
}

/** Paths are left out, because the trail layer draws them. */
export const LAYER_RULES: LayerRule[] = [
  {
    layerName: BASEMAP_LAYERS.landcover,
    geometryType: GEOMETRY_TYPE.polygon,
    selectProperties: (properties) =>
      LANDCOVER_CLASSES.has(String(properties.class)) ? { class: properties.class } : null,
  },
  {
    layerName: BASEMAP_LAYERS.landuse,
    geometryType: GEOMETRY_TYPE.polygon,
    selectProperties: (properties) =>
      LANDUSE_CLASSES.has(String(properties.class)) ? { class: properties.class } : null,
  },
  {
    layerName: BASEMAP_LAYERS.park,
    geometryType: GEOMETRY_TYPE.polygon,
    selectProperties: (properties) => ({ class: properties.class }),
  },
  {
    layerName: BASEMAP_LAYERS.water,
    geometryType: GEOMETRY_TYPE.polygon,
    selectProperties: (properties) => ({ intermittent: toFlag(properties.intermittent) }),
  },
  {
    layerName: BASEMAP_LAYERS.waterway,
    geometryType: GEOMETRY_TYPE.line,
    selectProperties: (properties) => ({
      class: properties.class,
      name: getFeatureName(properties),
      intermittent: toFlag(properties.intermittent),
    }),
  },
  {
    layerName: BASEMAP_LAYERS.transportation,
    geometryType: GEOMETRY_TYPE.line,
    selectProperties: (properties) =>
      isRoadOrRail(properties)
        ? { class: properties.class, brunnel: properties.brunnel, ramp: toFlag(properties.ramp) }
        : null,
  },
  {
    layerName: BASEMAP_LAYERS.transportationName,
    geometryType: GEOMETRY_TYPE.line,
    isDetail: true,
    selectProperties(properties) {
      const name = getFeatureName(properties);
      const ref = properties.ref || undefined;
      const isLabeled = isRoadOrRail(properties) && (name ?? ref) !== undefined;
      return isLabeled ? { class: properties.class, name, ref } : null;
    },
  },
  {
    layerName: BASEMAP_LAYERS.building,
    geometryType: GEOMETRY_TYPE.polygon,
    isDetail: true,
    selectProperties: () => ({}),
  },
  {
    layerName: BASEMAP_LAYERS.poi,
    geometryType: GEOMETRY_TYPE.point,
    isDetail: true,
    selectProperties(properties) {
      const kind = getPoiKind(properties);
      return kind ? { kind, name: getFeatureName(properties) } : null;
    },
  },
];
