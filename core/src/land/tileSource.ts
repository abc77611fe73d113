import type { TileSource } from '../map/tileSources';

/** z5 fits a state on a phone. A z14 tile resolves half a meter, finer than any source. */
export const LAND_SOURCE = {
  name: 'land',
  format: 'pbf',
  minZoom: 5,
  maxZoom: 14,
} as const satisfies TileSource;

/** The source layers of a land tile, with their properties. */
export const LAND_LAYERS = {
  /**
   * Polygons that are whole within the tile, so a line layer on them draws the outlines.
   * `owner_class`; `access`; `id`, which parcels of only a few pixels lack.
   */
  parcel: 'parcel',
  /** Boundary lines. `kind` and `name`, as in `LandDesignation`. */
  designation: 'designation',
  /** Points. `name`; `owner_class`, which designations lack; `rank`, from 1 for the largest. */
  label: 'label',
  /** Polygons of the area that an ownership dataset covers. */
  coverage: 'covered_area',
  /** Polygons of the area that no ownership dataset covers. */
  noData: 'no_data',
} as const;
