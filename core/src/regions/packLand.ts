import type { LandCell } from '../api/land';
import type { LandCellReader } from '../land/cellSearch';
import type { SelectRows } from '../search/searchIndex';
import { decodePackRecord } from './packFormat';

/** About 5 MB. One lookup reads the same cells several times, and so does the next fix. */
const MAX_CACHED_CELL_COUNT = 500;

/** Reads one `land` file. It has every cell that a lookup within the pack's bounds needs. */
export function createPackLandCellReader(selectRows: SelectRows): LandCellReader {
  const cellsById = new Map<number, LandCell>();
  return async (bbox) => {
    const rows = await selectRows<{ id: number; data: Uint8Array }>(
      `SELECT id, data
       FROM land_cells INDEXED BY land_cell_bounds
       WHERE east >= ? AND north >= ? AND west <= ? AND south <= ?
       ORDER BY id`,
      bbox,
    );
    if (cellsById.size > MAX_CACHED_CELL_COUNT) cellsById.clear();
    return rows.map(({ id, data }) => {
      const cell = cellsById.get(id) ?? (decodePackRecord(data) as LandCell);
      cellsById.set(id, cell);
      return cell;
    });
  };
}
