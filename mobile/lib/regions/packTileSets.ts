import type { PackFileName } from '@lodgepole/core/api/regions';
import type { TileSet } from '@lodgepole/core/map/style/tileSet';

import type { FilesService } from '../platform/files';
import { getPackFilePath } from './packFiles';
import { findPackFile, type SavedPack } from './region';

function locateFile(
  files: FilesService,
  pack: SavedPack,
  name: PackFileName,
): { url: string } | undefined {
  const file = findPackFile(pack, name);
  return file && { url: files.getUri(getPackFilePath(file)).replace(/^\w+:/, 'mbtiles:') };
}

/** `packs` are newest first. The newest tile set comes last, so that it is drawn on top. */
export function buildPackTileSets(files: FilesService, packs: SavedPack[]): TileSet[] {
  return [...packs].reverse().flatMap((pack, index) => {
    const basemap = locateFile(files, pack, 'basemap');
    const terrain = locateFile(files, pack, 'terrain');
    const land = locateFile(files, pack, 'land');
    return basemap && terrain ? [{ id: `region${index}`, basemap, terrain, land }] : [];
  });
}
