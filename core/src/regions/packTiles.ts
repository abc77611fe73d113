import type { TileId } from '../geo/tiles';
import type { SelectRows } from '../search/searchIndex';

/** The stored bytes of an MBTiles file: a PNG for `terrain`, and otherwise a gzipped vector tile. */
export async function readPackTile(
  selectRows: SelectRows,
  { z, x, y }: TileId,
): Promise<Uint8Array | null> {
  const rowFromSouth = 2 ** z - 1 - y;
  const [row] = await selectRows<{ data: Uint8Array }>(
    'SELECT tile_data AS data FROM tiles WHERE zoom_level = ? AND tile_column = ? AND tile_row = ?',
    [z, x, rowFromSouth],
  );
  return row?.data ?? null;
}

/** The `terrain` and `land` files of a large pack end one zoom below their tile source. */
export async function readPackMaxZoom(selectRows: SelectRows): Promise<number> {
  const [row] = await selectRows<{ value: string }>('SELECT value FROM metadata WHERE name = ?', [
    'maxzoom',
  ]);
  if (!row) throw new Error('MBTiles metadata has no maxzoom');
  return Number(row.value);
}
