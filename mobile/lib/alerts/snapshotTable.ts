/** `snapshot` is the JSON of a `SavedSnapshot`. */
export const CREATE_ALERT_SNAPSHOT_TABLE = `
  CREATE TABLE alert_snapshots (
    area_id TEXT PRIMARY KEY,
    snapshot TEXT NOT NULL
  );
`;
