-- Up Migration

CREATE TABLE alert_feeds (
  id text PRIMARY KEY,
  succeeded_at timestamptz NOT NULL
);

CREATE TABLE alerts (
  id text PRIMARY KEY,
  feed_id text NOT NULL REFERENCES alert_feeds,
  -- A hash of the feed's record. An ingestion skips the records that it already has.
  fingerprint text NOT NULL,
  severity_rank smallint NOT NULL,
  expires_at timestamptz,
  properties jsonb NOT NULL,
  label_point geometry(Point, 4326) NOT NULL,
  geom geometry(MultiPolygon, 4326) NOT NULL
);

-- alerts.geom in small parts, which keep intersection and distance tests cheap.
CREATE TABLE alert_pieces (
  alert_id text NOT NULL REFERENCES alerts ON DELETE CASCADE,
  geom geometry(Geometry, 4326) NOT NULL
);
CREATE INDEX ON alert_pieces (alert_id);
CREATE INDEX ON alert_pieces USING gist (geom);

-- alerts.geom as it is served, at several levels of detail.
CREATE TABLE alert_outlines (
  alert_id text NOT NULL REFERENCES alerts ON DELETE CASCADE,
  tolerance_deg double precision NOT NULL,
  geojson json NOT NULL,
  PRIMARY KEY (alert_id, tolerance_deg)
);
