-- Up Migration

-- Each upload rewrites its row. Free space in the page, and no index on the columns that change,
-- keep those updates heap-only.
CREATE TABLE shares (
  id uuid PRIMARY KEY,
  -- SHA-256, so that a copy of the database opens no link.
  token_hash bytea NOT NULL UNIQUE,
  install_id uuid NOT NULL,
  units text NOT NULL,
  last_contact_at timestamptz NOT NULL,
  ended_at timestamptz,
  end_reason text CHECK (end_reason IN ('stopped', 'inactivity')),

  -- The server's clock minus the phone's. expected_return_at and each fix's t are phone times.
  clock_offset_ms double precision NOT NULL,
  status_sequence bigint NOT NULL DEFAULT -1,
  expected_return_at timestamptz,
  is_paused boolean NOT NULL DEFAULT false,
  battery jsonb,

  sos_sequence bigint NOT NULL DEFAULT -1,
  is_sos_active boolean NOT NULL DEFAULT false,
  sos_cause text NOT NULL DEFAULT 'button',
  sos_changed_at timestamptz,

  latest_fix jsonb,
  fix_count integer NOT NULL DEFAULT 0,
  course jsonb,
  map_revision integer NOT NULL DEFAULT 0
) WITH (fillfactor = 70);

CREATE TABLE share_fixes (
  share_id uuid NOT NULL REFERENCES shares ON DELETE CASCADE,
  t timestamptz NOT NULL,
  lat double precision NOT NULL,
  lon double precision NOT NULL,
  accuracy_m double precision NOT NULL,
  PRIMARY KEY (share_id, t)
);
