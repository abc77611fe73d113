-- Up Migration

CREATE EXTENSION IF NOT EXISTS postgis;

-- One row per completed import. Its tables are in the schema catalog_<data_version>, and the row
-- with the greatest data_version is live, so inserting a row switches catalogs atomically.
CREATE TABLE catalogs (
  data_version text COLLATE "C" PRIMARY KEY,
  -- Identifies the inputs of an automatic import. Null when an operator ran the import.
  fingerprint text,
  credits jsonb NOT NULL,
  imported_at timestamptz NOT NULL DEFAULT now()
);
