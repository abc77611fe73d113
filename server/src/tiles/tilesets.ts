import { defineCatalogTileset } from './mbtiles';

export const TERRAIN_TILESET = defineCatalogTileset('terrain', 'png');
export const CONTOUR_TILESET = defineCatalogTileset('contours', 'pbf');
export const OPENMAPTILES_TILESET = defineCatalogTileset('openmaptiles', 'pbf');
