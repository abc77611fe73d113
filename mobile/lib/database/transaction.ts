import type { SqlDatabase } from '../platform/database';

/** Commits everything that `run` writes, or nothing. Calls can be nested. */
export function runInTransaction<Result>(database: SqlDatabase, run: () => Result): Result {
  database.executeScript('SAVEPOINT unit_of_work');
  try {
    const result = run();
    database.executeScript('RELEASE unit_of_work');
    return result;
  } catch (error) {
    rollBack(database);
    throw error;
  }
}

function rollBack(database: SqlDatabase): void {
  try {
    database.executeScript('ROLLBACK TO unit_of_work; RELEASE unit_of_work');
  } catch (rollbackError) {
    // On a full disk SQLite has already rolled back, and this error must not hide that cause.
    console.warn('Rollback failed', rollbackError);
  }
}
