import { ApiError } from '@lodgepole/core/api/errors';
import { sql } from 'kysely';

import type { Catalog } from '../catalog/catalog';
import type { Database } from '../database/connection';

export async function assertTrailExists(
  database: Database,
  catalog: Catalog,
  trailId: string,
): Promise<void> {
  const { rows } = await sql`
    SELECT 1 FROM ${catalog.getTable('trails')} WHERE id = ${trailId}
  `.execute(database);
  if (rows.length === 0) throw new ApiError('not_found', `No trail has id ${trailId}`);
}
