import type { Position } from '@lodgepole/core/geo/coordinates';

import { getAppDatabase } from '../database/appDatabase';
import type { Services } from '../services';
import type { Hike } from './hike';

export interface HikeRow extends Omit<Hike, 'areStepsEstimated' | 'healthSynced' | 'outline'> {
  areStepsEstimated: number;
  healthSynced: number;
  outline: string;
}

/** The select list of a `HikeRow`. */
export const HIKE_COLUMNS = `
  id, name, state, started_at_ms AS startedAtMs, ended_at_ms AS endedAtMs,
  distance_m AS distanceM, gain_m AS gainM, loss_m AS lossM, duration_s AS durationS,
  steps, are_steps_estimated AS areStepsEstimated, trail_id AS trailId,
  health_synced AS healthSynced, recap, outline`;

export function toHike(row: HikeRow): Hike {
  return {
    ...row,
    areStepsEstimated: row.areStepsEstimated === 1,
    healthSynced: row.healthSynced === 1,
    outline: JSON.parse(row.outline) as Position[][],
  };
}

export function readHike(services: Services, hikeId: string): Hike | null {
  const [row] = getAppDatabase(services).selectRows<HikeRow>(
    `SELECT ${HIKE_COLUMNS} FROM hikes WHERE id = ?`,
    [hikeId],
  );
  return row ? toHike(row) : null;
}
