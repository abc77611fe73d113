import type { LandStretch } from '../api/land';
import type { Place } from '../api/search';
import type { Trail, TrailDetail } from '../api/trails';
import type { SelectRows } from '../search/searchIndex';
import { decodePackRecord } from './packFormat';

/** The type of the `data` column of each table with a text `id`. */
export interface PackRecords {
  trails: Trail;
  trail_details: TrailDetail;
  places: Place;
  trail_stretches: Pick<Trail, 'lengthM'> & { stretches: LandStretch[] };
}

/** The records that exist, in the order of `ids`. Each comes from the first file that has it. */
export async function listPackRecords<Table extends keyof PackRecords>(
  files: SelectRows[],
  table: Table,
  ids: string[],
): Promise<PackRecords[Table][]> {
  const recordsById = new Map<string, PackRecords[Table]>();
  for (const selectRows of files) {
    const missingIds = ids.filter((id) => !recordsById.has(id));
    if (missingIds.length === 0) break;
    const rows = await selectRows<{ id: string; data: Uint8Array }>(
      `SELECT id, data FROM ${table} WHERE id IN (SELECT value FROM json_each(?))`,
      [JSON.stringify(missingIds)],
    );
    for (const { id, data } of rows) {
      recordsById.set(id, decodePackRecord(data) as PackRecords[Table]);
    }
  }
  return ids.map((id) => recordsById.get(id)).filter((record) => record !== undefined);
}
