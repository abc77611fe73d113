-- Up Migration

-- trail_id has no foreign key, because each import replaces the table of trails and keeps its ids.
CREATE TABLE reports (
  id uuid PRIMARY KEY,
  trail_id text NOT NULL,
  install_id uuid NOT NULL,
  tags text[] NOT NULL,
  note text NOT NULL,
  observed_at timestamptz NOT NULL,
  received_at timestamptz NOT NULL
);
CREATE INDEX ON reports (trail_id, install_id, observed_at);

CREATE TABLE ratings (
  trail_id text NOT NULL,
  install_id uuid NOT NULL,
  stars smallint NOT NULL CHECK (stars BETWEEN 1 AND 5),
  created_at timestamptz NOT NULL,
  PRIMARY KEY (trail_id, install_id)
);

-- A trail's average costs one index lookup, however many ratings it has.
CREATE TABLE rating_totals (
  trail_id text PRIMARY KEY,
  rating_count integer NOT NULL,
  star_sum integer NOT NULL
);

CREATE FUNCTION update_rating_totals() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP IN ('UPDATE', 'DELETE') THEN
    UPDATE rating_totals
    SET rating_count = rating_count - 1, star_sum = star_sum - OLD.stars
    WHERE trail_id = OLD.trail_id;
  END IF;
  IF TG_OP IN ('INSERT', 'UPDATE') THEN
    INSERT INTO rating_totals AS totals VALUES (NEW.trail_id, 1, NEW.stars)
    ON CONFLICT (trail_id) DO UPDATE
    SET rating_count = totals.rating_count + 1, star_sum = totals.star_sum + NEW.stars;
  END IF;
  RETURN NULL;
END;
$$;

CREATE TRIGGER update_rating_totals
AFTER INSERT OR UPDATE OR DELETE ON ratings
FOR EACH ROW EXECUTE FUNCTION update_rating_totals();
