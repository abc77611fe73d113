-- Up Migration

-- An install with no row is on the free tier.
CREATE TABLE entitlements (
  install_id uuid PRIMARY KEY,
  tier text NOT NULL CHECK (tier IN ('free', 'pro', 'pro_ai')),
  active_until timestamptz
);
