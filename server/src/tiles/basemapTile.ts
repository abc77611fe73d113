import { readPlaceLabelLayer } from '../places/placeLabelLayer';
import { TRAIL_TILESET } from '../trails/trailTileset';
import { createStoredLayerReader, type TileReader } from './tileReader';
import { CONTOUR_TILESET, OPENMAPTILES_TILESET } from './tilesets';
import { compressTile } from './vectorTile';

/** Each returns uncompressed MVT layers. Concatenated MVT messages are one valid tile. */
const LAYER_READERS: TileReader[] = [
  createStoredLayerReader(OPENMAPTILES_TILESET),
  createStoredLayerReader(CONTOUR_TILESET),
  createStoredLayerReader(TRAIL_TILESET),
  readPlaceLabelLayer,
];

/** Returns the gzipped tile with all basemap layers. */
export const readBasemapTile: TileReader = async (database, catalog, tile) => {
  const layers = await Promise.all(LAYER_READERS.map((read) => read(database, catalog, tile)));
  const data = Buffer.concat(layers.filter((layer) => layer !== null));
  return data.length > 0 ? compressTile(data) : null;
};
