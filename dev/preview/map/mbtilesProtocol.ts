import { readPackTile } from '@lodgepole/core/regions/packTiles';
import type { ReadOnlyDatabase } from '@lodgepole/mobile/lib/platform/database';
import type { FilesService } from '@lodgepole/mobile/lib/platform/files';
import { memoize } from 'es-toolkit';
import { gunzipSync } from 'fflate';
import { addProtocol, AJAXError } from 'maplibre-gl';

const URL_PATTERN = /^mbtiles:\/\/app\/(.+\.mbtiles)(?:\/(\d+)\/(\d+)\/(\d+))?$/;

function readMetadata(database: ReadOnlyDatabase): Record<string, string> {
  const rows = database.selectRows<{ name: string; value: string }>(
    'SELECT name, value FROM metadata',
  );
  return Object.fromEntries(rows.map(({ name, value }) => [name, value]));
}

function buildTileJson(url: string, { minzoom, maxzoom, bounds }: Record<string, string>): object {
  return {
    tiles: [`${url}/{z}/{x}/{y}`],
    minzoom: Number(minzoom),
    maxzoom: Number(maxzoom),
    bounds: bounds?.split(',').map(Number),
  };
}

/** Gives maplibre-gl the `mbtiles://` sources that MapLibre Native has built in. */
export function addMbtilesProtocol(files: FilesService): void {
  const openFile = memoize((path: string) => {
    const database = files.openDatabase(path);
    return { database, metadata: readMetadata(database) };
  });

  addProtocol('mbtiles', async ({ url }) => {
    const [, path, z, x, y] = URL_PATTERN.exec(url) ?? [];
    if (!path || !(await files.hasFile(path))) throw new Error(`${url} does not exist`);
    const { database, metadata } = openFile(path);
    if (z === undefined) return { data: buildTileJson(url, metadata) };

    const bytes = await readPackTile(
      async (statement, parameters) => database.selectRows(statement, parameters),
      { z: Number(z), x: Number(x), y: Number(y) },
    );
    if (!bytes) throw new AJAXError(404, 'Not Found', url, new Blob());
    return { data: (metadata.format === 'pbf' ? gunzipSync(bytes) : bytes).slice().buffer };
  });
}
