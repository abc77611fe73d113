export const CREATE_SHARE_TABLES = `
  -- The fields of ShareState, as JSON.
  CREATE TABLE share_state (
    key TEXT PRIMARY KEY,
    value TEXT NOT NULL
  );

  -- The fixes of the active share that the server has not acknowledged.
  CREATE TABLE share_fixes (
    time_ms INTEGER PRIMARY KEY,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    accuracy_m REAL NOT NULL
  );
`;
