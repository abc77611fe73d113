-- Up Migration

-- Unlogged, because a crash may reset the counters and each write is then cheaper.
CREATE UNLOGGED TABLE rate_limits (
  name text NOT NULL,
  subject text NOT NULL,
  request_count integer NOT NULL,
  window_ends_at timestamptz NOT NULL,
  PRIMARY KEY (name, subject)
);
