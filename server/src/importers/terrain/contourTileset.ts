import { BASEMAP_LAYERS, BASEMAP_SOURCE, MIN_CONTOUR_ZOOM } from '@lodgepole/core/map/tileSources';
import { formatCount, formatNumber } from '@lodgepole/core/units/quantity';
import { range } from 'es-toolkit';

import { CONTOUR_TILESET, TERRAIN_TILESET } from '../../tiles/tilesets';
import { encodeVectorTile } from '../../tiles/vectorTile';
import type { FileImportContext } from '../stage';
import { buildContours, CONTOUR_EXTENT } from './contours';
import { createTerrainWindowReader } from './terrainTiles';

/** Traces each contour tile from the terrain tile of the same address. */
export async function writeContourTileset({
  catalog,
  progress,
}: FileImportContext): Promise<string> {
  const terrain = TERRAIN_TILESET.getReader(catalog);
  const readElevations = createTerrainWindowReader(terrain, 'elevationsM');
  const zooms = range(MIN_CONTOUR_ZOOM, BASEMAP_SOURCE.maxZoom + 1);
  const tiles = zooms.flatMap((z) => terrain.listTiles(z));
  await CONTOUR_TILESET.write(catalog, async (writer) => {
    for (const [index, tile] of tiles.entries()) {
      progress.setStatus(`${formatNumber(index)} of ${formatCount(tiles.length, 'tile')}`);
      const features = buildContours(tile, readElevations);
      if (features.length === 0) continue;
      const layers = { [BASEMAP_LAYERS.contour]: features };
      writer.writeTile(tile, await encodeVectorTile(layers, CONTOUR_EXTENT));
    }
  });
  return `${formatCount(tiles.length, 'tile')}`;
}
