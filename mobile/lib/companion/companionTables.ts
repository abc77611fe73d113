export const CREATE_COMPANION_TABLES = `
  CREATE TABLE narration_state (key TEXT PRIMARY KEY, value TEXT NOT NULL);

  CREATE TABLE identifications (
    id TEXT PRIMARY KEY,
    created_at_ms INTEGER NOT NULL,
    result_json TEXT NOT NULL
  );
`;
