import { iterateTiles, type TileId } from '@lodgepole/core/geo/tiles';
import { BASEMAP_LAYERS, BASEMAP_SOURCE } from '@lodgepole/core/map/tileSources';
import { formatCount } from '@lodgepole/core/units/quantity';

import { type MbtilesReader, type MbtilesWriter, openMbtiles } from '../../tiles/mbtiles';
import { OPENMAPTILES_TILESET } from '../../tiles/tilesets';
import { encodeVectorTile } from '../../tiles/vectorTile';
import { type ImportContext, type ImportStage, readDatasetFiles } from '../stage';
import { appendStoredFeatures, convertTile, getTileExtent } from './convertTile';
import { clipCoverage, type Coverage, insertCoverage } from './coverage';
import { copyFeatures, createFeatureTables, indexFeatureTables } from './featureTables';

export const basemapStage: ImportStage = {
  title: 'Basemap',
  version: 3,
  async run(context) {
    let tileCount = 0;
    await createFeatureTables(context.database);
    await OPENMAPTILES_TILESET.write(context.catalog, (writer) =>
      readDatasetFiles(context, ['openmaptiles'], async (filePath) => {
        tileCount += await importExtract(context, filePath, writer);
      }),
    );
    await indexFeatureTables(context.database);
    return `${formatCount(tileCount, 'tile')}`;
  },
};

/** Returns the number of tiles written. */
async function importExtract(
  context: ImportContext,
  filePath: string,
  writer: MbtilesWriter,
): Promise<number> {
  const source = openMbtiles(filePath);
  try {
    const detailTiles = listDetailTiles(source);
    const coverage = await insertCoverage(context, source, detailTiles);
    if (!coverage) return 0;
    await copyFeatures(context, source, detailTiles, coverage);
    return await writeTiles(context, source, coverage, writer);
  } finally {
    source.close();
  }
}

function listDetailTiles(source: MbtilesReader): TileId[] {
  const format = source.readMetadata('format');
  if (format !== 'pbf') throw new Error(`metadata format is "${format}", expected "pbf"`);
  const maxZoom = source.getMaxZoom();
  if (maxZoom === null) throw new Error('the file has no tiles');
  return source.listTiles(maxZoom);
}

async function writeTiles(
  { progress }: ImportContext,
  source: MbtilesReader,
  coverage: Coverage,
  writer: MbtilesWriter,
): Promise<number> {
  let tileCount = 0;
  for (let z: number = BASEMAP_SOURCE.minZoom; z <= BASEMAP_SOURCE.maxZoom; z++) {
    for (const tile of iterateTiles(coverage.bbox, z)) {
      const coverageFeatures = clipCoverage(coverage, tile);
      if (coverageFeatures.length === 0) continue;
      const layers = { [BASEMAP_LAYERS.coverage]: coverageFeatures, ...convertTile(source, tile) };
      const storedTile = writer.readTile(tile);
      if (storedTile) appendStoredFeatures(layers, storedTile);
      writer.writeTile(tile, await encodeVectorTile(layers, getTileExtent(tile)));
      progress.setStatus(`${formatCount(++tileCount, 'tile')}`);
    }
  }
  return tileCount;
}
