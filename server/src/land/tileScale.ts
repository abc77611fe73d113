import { WEB_MERCATOR_WIDTH_M } from '@lodgepole/core/geo/tiles';

/** Tile coordinate units per side. */
export const TILE_EXTENT = 4096;

export const TILE_SIZE_PX = 512;

/** Closer zooms draw the full geometry, which rounding moves by less than 3 m. */
export const MAX_GENERALIZED_ZOOM = 10;

/** The side of one pixel in Web Mercator meters. */
export function getPixelSizeM(zoom: number): number {
  return WEB_MERCATOR_WIDTH_M / TILE_SIZE_PX / 2 ** zoom;
}
