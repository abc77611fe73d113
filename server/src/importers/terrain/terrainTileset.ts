import { ROOT_TILE, type TileId } from '@lodgepole/core/geo/tiles';
import { formatCount } from '@lodgepole/core/units/quantity';

import type { MbtilesWriter } from '../../tiles/mbtiles';
import { TERRAIN_TILESET } from '../../tiles/tilesets';
import { type FileImportContext, readDatasetFiles, toDatasetError } from '../stage';
import { createBlockCache, type DemFile, openDemFile } from './demFile';
import { fillEdgeTiles } from './fillEdgeTiles';
import { renderPyramid } from './pyramid';
import { type RenderedTile, writeTerrainTiles } from './terrainTiles';

/** Returns a summary for the progress report. */
export async function writeTerrainTileset(context: FileImportContext): Promise<string> {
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
    return `${formatCount(tileCount, 'tile')}`;
  } finally {
    await Promise.all(files.map((file) => file.close()));
  }
}

/** Returns the number of tiles written. */
async function writeTiles(
  { bbox, progress }: FileImportContext,
  files: DemFile[],
  writer: MbtilesWriter,
): Promise<number> {
  const edgeTiles: TileId[] = [];
  let tileCount = 0;

  async function* renderTiles(): AsyncGenerator<RenderedTile> {
    for await (const { tile, elevationsM } of renderPyramid(files, bbox, ROOT_TILE)) {
      if (elevationsM.includes(NaN)) edgeTiles.push(tile);
      progress.setStatus(`${formatCount(++tileCount, 'tile')}`);
      yield { tile, elevationsM, surfaceM: elevationsM };
    }
  }

  await writeTerrainTiles(writer, renderTiles());
  progress.setStatus('smoothing the edge of the data');
  await fillEdgeTiles(writer, edgeTiles);
  return tileCount;
}
