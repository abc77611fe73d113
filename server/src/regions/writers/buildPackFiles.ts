import { createHash } from 'node:crypto';
import { mkdir, open } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';

import { type PackFile, type PackFileName, packFileNameSchema } from '@lodgepole/core/api/regions';
import { LAND_SOURCE } from '@lodgepole/core/land/tileSource';
import { BASEMAP_SOURCE, TERRAIN_SOURCE } from '@lodgepole/core/map/tileSources';
import { PACK_FORMAT_VERSION } from '@lodgepole/core/regions/packFormat';
import Sqlite from 'better-sqlite3';
import { sumBy } from 'es-toolkit';

import { readLandTile } from '../../land/landTile';
import { readBasemapTile } from '../../tiles/basemapTile';
import { createStoredTileReader } from '../../tiles/tileReader';
import { TERRAIN_TILESET } from '../../tiles/tilesets';
import { measureTrails } from '../estimate/queries';
import type { PackArea } from '../packArea';
import { countPackTiles } from '../packExtent';
import { getPackFilePath } from '../packStorage';
import { writeCatalogTables } from './catalogTables';
import { writeLandTables } from './landTables';
import type { PackBuild } from './packBuild';
import { writeTileTables } from './tileTables';

type FileWriter = (sqlite: Sqlite.Database, build: PackBuild) => Promise<void>;

const FILE_WRITERS: Record<PackFileName, FileWriter> = {
  basemap: (sqlite, build) => writeTileTables(sqlite, build, BASEMAP_SOURCE, readBasemapTile),
  terrain: (sqlite, build) =>
    writeTileTables(sqlite, build, TERRAIN_SOURCE, createStoredTileReader(TERRAIN_TILESET)),
  catalog: writeCatalogTables,
  async land(sqlite, build) {
    await writeLandTables(sqlite, build);
    await writeTileTables(sqlite, build, LAND_SOURCE, readLandTile);
  },
};

/** Works on one tile or trail at a time, so memory is flat and one connection is in use. */
export async function buildPackFiles(
  area: PackArea,
  outputDirectory: string,
  now: Date,
  reportProgress: (progress: number) => Promise<void>,
): Promise<PackFile[]> {
  const { trailCount } = await measureTrails(area);
  const sources = [BASEMAP_SOURCE, TERRAIN_SOURCE, LAND_SOURCE];
  const totalItemCount =
    trailCount + sumBy(sources, (source) => countPackTiles(source, area.bounds));
  let writtenItemCount = 0;
  const advanceProgress = (itemCount: number): Promise<void> => {
    writtenItemCount += itemCount;
    return reportProgress(writtenItemCount / totalItemCount);
  };

  await mkdir(outputDirectory, { recursive: true });
  const files: PackFile[] = [];
  for (const name of packFileNameSchema.options) {
    const filePath = getPackFilePath(outputDirectory, name);
    const sqlite = new Sqlite(filePath);
    try {
      // SQLite's own fsync would block the event loop. `finalizeFile` does it asynchronously.
      sqlite.pragma('synchronous = OFF');
      sqlite.pragma(`user_version = ${PACK_FORMAT_VERSION}`);
      await FILE_WRITERS[name](sqlite, { ...area, now, advanceProgress });
    } finally {
      sqlite.close();
    }
    files.push({ name, ...(await finalizeFile(filePath)) });
  }
  return files;
}

async function finalizeFile(filePath: string): Promise<Omit<PackFile, 'name'>> {
  const file = await open(filePath, 'r+');
  try {
    await file.sync();
    const { size } = await file.stat();
    const hash = createHash('md5');
    await pipeline(file.createReadStream(), hash);
    return { sizeBytes: size, md5: hash.digest('hex') };
  } finally {
    await file.close();
  }
}
