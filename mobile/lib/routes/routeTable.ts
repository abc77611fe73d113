/** The long JSON columns come last, so that SQLite lists routes without reading them. */
export const CREATE_ROUTE_TABLE = `
  CREATE TABLE routes (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    saved_at_ms INTEGER NOT NULL,
    distance_m REAL NOT NULL,
    gain_m REAL,
    stops TEXT NOT NULL,
    outline TEXT NOT NULL,
    geometry TEXT NOT NULL,
    elevation_profile TEXT NOT NULL
  );
`;

/** Null for an imported route. */
export const ADD_ROUTE_AVOIDANCE_COLUMN =
  'ALTER TABLE routes ADD COLUMN avoid_private_land INTEGER;';
