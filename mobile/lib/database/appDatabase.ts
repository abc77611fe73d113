import { memoizeWeakly } from '@lodgepole/core/memoizeWeakly';

import type { SqlDatabase } from '../platform/database';
import type { Services } from '../services';
import { MIGRATIONS } from './migrations';
import { runInTransaction } from './transaction';

export function applyMigrations(database: SqlDatabase, migrations: string[]): void {
  const [row] = database.selectRows<{ user_version: number }>('PRAGMA user_version');
  const appliedCount = row?.user_version ?? 0;
  migrations.slice(appliedCount).forEach((script, index) => {
    runInTransaction(database, () => {
      database.executeScript(script);
      database.executeScript(`PRAGMA user_version = ${appliedCount + index + 1}`);
    });
  });
}

/** The app's database, migrated on first use. */
export const getAppDatabase = memoizeWeakly(({ database }: Services): SqlDatabase => {
  database.executeScript('PRAGMA foreign_keys = ON');
  applyMigrations(database, MIGRATIONS);
  return database;
});
