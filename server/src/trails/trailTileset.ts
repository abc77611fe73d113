import { defineCatalogTileset } from '../tiles/mbtiles';

/** The `trail` layer of the basemap. */
export const TRAIL_TILESET = defineCatalogTileset('trails', 'pbf');
