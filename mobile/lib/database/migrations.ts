/** `PRAGMA user_version` counts the applied scripts. Append only: never edit a released one. */
export const MIGRATIONS: string[] = [];
