export type SqlValue = string | number | null | Uint8Array;

/**
 * A SQLite connection. Calls are synchronous, so a screen and the background task can never
 * interleave their statements inside a transaction.
 */
export interface SqlDatabase {
  /** Runs any number of statements that have no parameters. */
  executeScript(script: string): void;
  execute(statement: string, parameters?: SqlValue[]): void;
  selectRows<Row>(statement: string, parameters?: SqlValue[]): Row[];
}

export interface ReadOnlyDatabase extends Pick<SqlDatabase, 'selectRows'> {
  close(): void;
}
