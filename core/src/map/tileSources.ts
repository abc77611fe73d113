import type { UnitSystem } from '../units/length';

export interface TileSource {
  name: 'basemap' | 'terrain' | 'land';
  format: 'pbf' | 'png';
  minZoom: number;
  /** The renderer enlarges the tiles of this zoom for closer views. */
  maxZoom: number;
}

/**
 * Ends at z13, because z14 would quadruple the tile count of a region pack and repeat its
 * contours. A z13 tile also holds the buildings, road names and POIs of OpenMapTiles' z14.
 */
export const BASEMAP_SOURCE = {
  name: 'basemap',
  format: 'pbf',
  minZoom: 7,
  maxZoom: 13,
} as const satisfies TileSource;

export const TERRAIN_SOURCE = {
  name: 'terrain',
  format: 'png',
  minZoom: 7,
  maxZoom: 13,
} as const satisfies TileSource;

/** Width and height in pixels of a terrain tile, whose `raster-dem` encoding is `mapbox`. */
export const TERRAIN_TILE_SIZE = 256;

/** The source layers of a basemap tile, with their properties. */
export const BASEMAP_LAYERS = {
  /** Polygons of the area that has the OpenMapTiles layers. */
  coverage: 'coverage',
  /** Polygons. `class`: wood, grass, wetland, sand, rock, ice or farmland. */
  landcover: 'landcover',
  /** Polygons of built-up land. `class`: residential, commercial, retail or industrial. */
  landuse: 'landuse',
  /** Polygons of protected areas. `class`. */
  park: 'park',
  /** Polygons. `intermittent`: 1, or absent. */
  water: 'water',
  /** Lines. `class`: river, stream, canal, ditch or drain; `name`; `intermittent`: 1, or absent. */
  waterway: 'waterway',
  /**
   * Lines. `class`: motorway, trunk, primary, secondary, tertiary, minor, service, track or rail;
   * `brunnel`; `ramp`: 1, or absent.
   */
  transportation: 'transportation',
  /** Lines. `class` as in `transportation`; `name`; `ref`. */
  transportationName: 'transportation_name',
  /** Polygons. */
  building: 'building',
  /** Points. `kind`: a `PoiKind`; `name`. */
  poi: 'poi',
  /** Lines with `ContourProperties`, from `MIN_CONTOUR_ZOOM`. */
  contour: 'contour',
  /** Lines. `id`, `name` and `difficulty`, which unnamed paths lack. */
  trail: 'trail',
  /** Points with `PlaceLabelProperties`, nationwide, from `MIN_PLACE_LABEL_ZOOM`. */
  placeLabel: 'place_label',
} as const;

export const MIN_CONTOUR_ZOOM = 11;
export const MIN_PLACE_LABEL_ZOOM = 8;

export type PoiKind =
  | 'trailhead'
  | 'parking'
  | 'campsite'
  | 'shelter'
  | 'toilets'
  | 'drinking_water'
  | 'picnic_site'
  | 'viewpoint'
  | 'ranger_station';

export type ContourProperties = {
  /** Each tile has the lines of both systems, and the style filters on this. */
  units: UnitSystem;
  /** Feet or meters, according to `units`. */
  elevation: number;
  /** True for every fifth line. */
  is_index: boolean;
};

export const PLACE_LABEL_KINDS = ['town', 'peak', 'lake', 'pass', 'falls'] as const;

/** GNIS and OpenMapTiles names are merged into this one layer, so no label appears twice. */
export interface PlaceLabelProperties {
  name: string;
  kind: (typeof PLACE_LABEL_KINDS)[number];
  /** Peaks and passes only, where it is known. */
  elevation_m?: number;
  /** From 0 to 100. The lower rank wins a collision: use it as `symbol-sort-key`. */
  rank: number;
}

export function getTileUrlTemplate(
  apiBaseUrl: string,
  dataVersion: string,
  source: TileSource,
): string {
  return `${apiBaseUrl}/tiles/${dataVersion}/${source.name}/{z}/{x}/{y}`;
}
