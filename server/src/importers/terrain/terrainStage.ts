import { ROOT_TILE, type TileId } from '@lodgepole/core/geo/tiles';
import { decodeTerrainTile } from '@lodgepole/core/terrain/terrainRgb';
import { formatNumber } from '@lodgepole/core/units/quantity';
import { sortBy } from 'es-toolkit';

import type { MbtilesWriter } from '../../tiles/mbtiles';
import { TERRAIN_TILESET } from '../../tiles/tilesets';
import { type ImportContext, type ImportStage, readDatasetFiles, toDatasetError } from '../stage';
import { createBlockCache, type DemFile, openDemFile } from './demFile';
import { fillSurface } from './fillSurface';
import { renderPyramid } from './pyramid';
import { createTerrainWindowReader, encodeTerrainTile } from './terrainTiles';

export const terrainStage: ImportStage = {
  title: 'Terrain',
  version: 1,
  async run(context) {
    const blockCache = createBlockCache();
    const files: DemFile[] = [];
    try {
      await readDatasetFiles(context, ['dem'], async (filePath, dataset) => {
        const file = await openDemFile(filePath, blockCache);
        files.push({
          ...file,
          // Pixels are read later, tile by tile, and a failure then must name the dataset too.
          readWindow: (window) =>
            file.readWindow(window).catch((error: unknown) => {
              throw toDatasetError(dataset, filePath, error);
            }),
        });
      });
      const tileCount = await TERRAIN_TILESET.write(context.catalog, (writer) =>
        writeTiles(context, files, writer),
      );
      return `${formatNumber(tileCount)} tiles`;
    } finally {
      await Promise.all(files.map((file) => file.close()));
    }
  },
};

/** Returns the number of tiles written. */
async function writeTiles(
  { bbox, progress }: ImportContext,
  files: DemFile[],
  writer: MbtilesWriter,
): Promise<number> {
  const edgeTiles: TileId[] = [];
  let tileCount = 0;
  for await (const { tile, elevationsM } of renderPyramid(files, bbox, ROOT_TILE)) {
    writer.writeTile(tile, await encodeTerrainTile({ elevationsM, surfaceM: elevationsM }));
    if (elevationsM.includes(NaN)) edgeTiles.push(tile);
    progress.setStatus(`${formatNumber(++tileCount)} tiles`);
  }

  progress.setStatus('smoothing the edge of the data');
  const readSurface = createTerrainWindowReader(writer, 'surfaceM');
  for (const tile of sortBy(edgeTiles, ['z'])) {
    const png = writer.readTile(tile);
    if (!png) continue;
    const { elevationsM } = decodeTerrainTile(png);
    const surfaceM = fillSurface(tile, elevationsM, readSurface);
    writer.writeTile(tile, await encodeTerrainTile({ elevationsM, surfaceM }));
  }
  return tileCount;
}
