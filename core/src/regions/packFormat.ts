import { deflateSync, inflateSync, strFromU8, strToU8 } from 'fflate';

/** Each file's `user_version`. Increase it with any change that an installed app could misread. */
export const PACK_FORMAT_VERSION = 1;

/**
 * The `catalog` file also holds `SEARCH_INDEX_SCHEMA`. Each `data` is an encoded API record.
 * expo-sqlite has no R*Tree, so spatial queries scan the narrow `trail_index` instead.
 */
export const PACK_CATALOG_SCHEMA = `
  CREATE TABLE trail_index (
    id TEXT PRIMARY KEY,
    difficulty TEXT,
    route_type TEXT NOT NULL,
    length_m REAL NOT NULL,
    gain_m REAL,
    west REAL NOT NULL,
    south REAL NOT NULL,
    east REAL NOT NULL,
    north REAL NOT NULL
  ) WITHOUT ROWID;
  CREATE TABLE trails (id TEXT PRIMARY KEY, data BLOB NOT NULL);
  CREATE TABLE trail_details (id TEXT PRIMARY KEY, data BLOB NOT NULL);
  CREATE TABLE places (id TEXT PRIMARY KEY, data BLOB NOT NULL);
`;

/**
 * The `land` file holds this beside its MBTiles tables. The index covers a bbox query.
 * `trail_stretches` has the land along each trail that extends beyond the cells.
 */
export const PACK_LAND_SCHEMA = `
  CREATE TABLE land_cells (
    id INTEGER PRIMARY KEY,
    west REAL NOT NULL,
    south REAL NOT NULL,
    east REAL NOT NULL,
    north REAL NOT NULL,
    data BLOB NOT NULL
  );
  CREATE INDEX land_cell_bounds ON land_cells (west, south, east, north);
  CREATE TABLE trail_stretches (id TEXT PRIMARY KEY, data BLOB NOT NULL);
`;

/** Deflated JSON, which takes under half the space of the text. */
export function encodePackRecord(record: unknown): Uint8Array {
  return deflateSync(strToU8(JSON.stringify(record)));
}

export function decodePackRecord(data: Uint8Array): unknown {
  return JSON.parse(strFromU8(inflateSync(data)));
}
