-- Up Migration

-- No column identifies an install, so the table does not tell who saved which area.
CREATE TABLE region_packs (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Equal for requests that one pack can serve. Null once the pack is no longer reused.
  request_key text UNIQUE,
  data_version text NOT NULL,
  format_version integer NOT NULL,
  bounds jsonb NOT NULL,
  status text NOT NULL DEFAULT 'queued' CHECK (status IN ('queued', 'building', 'ready', 'failed')),
  progress real NOT NULL DEFAULT 0,
  -- Only the build that has this number may update the row.
  attempt_number integer NOT NULL DEFAULT 0,
  -- A running build keeps extending this. Once it passes, another server may take over.
  lease_expires_at timestamptz,
  files jsonb NOT NULL DEFAULT '[]',
  size_bytes bigint NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL,
  last_used_at timestamptz NOT NULL
);
