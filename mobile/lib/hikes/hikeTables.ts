export const CREATE_HIKE_TABLES = `
  CREATE TABLE hikes (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    state TEXT NOT NULL CHECK (state IN ('recording', 'paused', 'finished', 'saved')),
    started_at_ms INTEGER NOT NULL,
    ended_at_ms INTEGER,
    distance_m REAL NOT NULL DEFAULT 0,
    gain_m REAL NOT NULL DEFAULT 0,
    loss_m REAL NOT NULL DEFAULT 0,
    duration_s INTEGER NOT NULL DEFAULT 0,
    steps INTEGER NOT NULL DEFAULT 0,
    are_steps_estimated INTEGER NOT NULL DEFAULT 0,
    trail_id TEXT,
    health_synced INTEGER NOT NULL DEFAULT 0,
    recap TEXT,
    outline TEXT NOT NULL DEFAULT '[]'
  );
  CREATE INDEX hikes_by_state ON hikes (state, started_at_ms, distance_m, gain_m);

  CREATE TABLE track_points (
    hike_id TEXT NOT NULL REFERENCES hikes ON DELETE CASCADE,
    time_ms INTEGER NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    alt_m REAL,
    accuracy_m REAL NOT NULL,
    terrain_alt_m REAL,
    interval_index INTEGER NOT NULL DEFAULT 0,
    PRIMARY KEY (hike_id, time_ms)
  ) WITHOUT ROWID;

  -- The filtered track of the hike in progress, with the filter's state at the end of each chunk.
  CREATE TABLE track_chunks (
    hike_id TEXT NOT NULL REFERENCES hikes ON DELETE CASCADE,
    chunk_index INTEGER NOT NULL,
    end_time_ms INTEGER NOT NULL,
    chunk TEXT NOT NULL,
    PRIMARY KEY (hike_id, chunk_index)
  );

  -- Working state of the hike in progress, as one JSON value per feature.
  CREATE TABLE recording_state (
    key TEXT PRIMARY KEY,
    value TEXT NOT NULL
  );
`;
