import type { Services } from '../services';
import { getAppDatabase } from './appDatabase';

/** A `(key, value)` table that holds one object: a row per field, with the value as JSON. */
type StateTable = 'narration_state' | 'recording_state' | 'share_state';

export function readStateTable<State>(
  services: Services,
  table: StateTable,
  defaults: State,
): State {
  const rows = getAppDatabase(services).selectRows<{ key: string; value: string }>(
    `SELECT key, value FROM ${table}`,
  );
  const entries = rows.map(({ key, value }): [string, unknown] => [key, JSON.parse(value)]);
  return { ...defaults, ...Object.fromEntries(entries) };
}

export function writeStateTable(services: Services, table: StateTable, fields: object): void {
  for (const [key, value] of Object.entries(fields)) {
    getAppDatabase(services).execute(`INSERT OR REPLACE INTO ${table} (key, value) VALUES (?, ?)`, [
      key,
      JSON.stringify(value),
    ]);
  }
}
