/** `bbox`, `pack` and `download` are the JSON of those fields of `OfflineRegion`. */
export const CREATE_REGION_TABLE = `
  CREATE TABLE regions (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    bbox TEXT NOT NULL,
    pack TEXT NOT NULL,
    download TEXT NOT NULL
  );
`;
