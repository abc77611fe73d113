import { range } from 'es-toolkit';

import { getAppDatabase } from '../database/appDatabase';
import type { Services } from '../services';
import type { Hike } from './hike';
import { HIKE_COLUMNS, type HikeRow, toHike } from './readHike';

/** About two screens of cards. */
export const HIKE_PAGE_SIZE = 10;

const MONTHS_PER_YEAR = 12;

export interface MonthTotals {
  startMs: number;
  hikeCount: number;
  distanceM: number;
  gainM: number;
}

export interface HikeOverview {
  unsavedHikes: Hike[];
  firstYear: number | null;
  months: MonthTotals[];
}

/** Newest first. */
export function readSavedHikes(services: Services, pageIndex: number): Hike[] {
  const rows = getAppDatabase(services).selectRows<HikeRow>(
    `SELECT ${HIKE_COLUMNS} FROM hikes
     WHERE state = 'saved'
     ORDER BY started_at_ms DESC
     LIMIT ? OFFSET ?`,
    [HIKE_PAGE_SIZE, pageIndex * HIKE_PAGE_SIZE],
  );
  return rows.map(toHike);
}

function readUnsavedHikes(services: Services): Hike[] {
  const rows = getAppDatabase(services).selectRows<HikeRow>(
    `SELECT ${HIKE_COLUMNS} FROM hikes WHERE state = 'finished' ORDER BY started_at_ms DESC`,
  );
  return rows.map(toHike);
}

/** The year of the earliest saved hike, or null if there is none. */
function readFirstHikeYear(services: Services): number | null {
  const [row] = getAppDatabase(services).selectRows<{ startedAtMs: number }>(
    `SELECT started_at_ms AS startedAtMs FROM hikes
     WHERE state = 'saved'
     ORDER BY started_at_ms
     LIMIT 1`,
  );
  return row ? new Date(row.startedAtMs).getFullYear() : null;
}

/** The saved hikes of each month of `year`, in the phone's time zone. */
function readMonthTotals(services: Services, year: number): MonthTotals[] {
  const months = range(MONTHS_PER_YEAR).map((monthIndex) => ({
    startMs: new Date(year, monthIndex).getTime(),
    endMs: new Date(year, monthIndex + 1).getTime(),
  }));
  return getAppDatabase(services).selectRows<MonthTotals>(
    `WITH months AS (
       SELECT rowid AS month_index, value ->> 'startMs' AS start_ms, value ->> 'endMs' AS end_ms
       FROM json_each(?)
     )
     SELECT start_ms AS startMs, count(started_at_ms) AS hikeCount,
       total(distance_m) AS distanceM, total(gain_m) AS gainM
     FROM months
     LEFT JOIN hikes ON state = 'saved' AND started_at_ms >= start_ms AND started_at_ms < end_ms
     GROUP BY month_index
     ORDER BY month_index`,
    [JSON.stringify(months)],
  );
}

export function readHikeOverview(services: Services, year: number): HikeOverview {
  return {
    unsavedHikes: readUnsavedHikes(services),
    firstYear: readFirstHikeYear(services),
    months: readMonthTotals(services, year),
  };
}

export function updateHikeName(services: Services, hikeId: string, name: string): void {
  getAppDatabase(services).execute('UPDATE hikes SET name = ? WHERE id = ?', [name, hikeId]);
}

export function markHikeSaved(services: Services, hikeId: string, name: string): void {
  getAppDatabase(services).execute(
    `UPDATE hikes SET state = 'saved', name = ? WHERE id = ? AND state = 'finished'`,
    [name, hikeId],
  );
}

export function markHealthSynced(services: Services, hikeId: string): void {
  getAppDatabase(services).execute('UPDATE hikes SET health_synced = 1 WHERE id = ?', [hikeId]);
}

/** The foreign key deletes the hike's track points. */
export function deleteHikeRow(services: Services, hikeId: string): void {
  getAppDatabase(services).execute('DELETE FROM hikes WHERE id = ?', [hikeId]);
}
