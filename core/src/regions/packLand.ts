import type { LandCell } from '../api/land';
import type { LandCellReader } from '../land/cellSearch';
import type { SelectRows } from '../search/searchIndex';

/** Reads one `land` file. It has every cell that a lookup within the pack's bounds needs. */
export function createPackLandCellReader(selectRows: SelectRows): LandCellReader {
  return async (bbox) => {
    const rows = await selectRows<{ json: string }>(
      `SELECT json
       FROM land_cells INDEXED BY land_cell_bounds
       WHERE east >= ? AND north >= ? AND west <= ? AND south <= ?
       ORDER BY id`,
      bbox,
    );
    return rows.map(({ json }) => JSON.parse(json) as LandCell);
  };
}
