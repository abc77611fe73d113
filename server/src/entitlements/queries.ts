import type { Entitlement } from '@lodgepole/core/api/entitlement';
import type { Tier } from '@lodgepole/core/tiers/features';
import { sql } from 'kysely';

import type { Database } from '../database/connection';

interface Grant {
  tier: Tier;
  activeUntil: Date | null;
}

/** An install with no grant, or a lapsed one, is on the free tier. */
export async function getEntitlement(
  database: Database,
  installId: string,
  now: Date,
): Promise<Entitlement> {
  const { rows } = await sql<Grant>`
    SELECT tier, active_until
    FROM entitlements
    WHERE install_id = ${installId}
      AND (active_until IS NULL OR active_until > ${now})
  `.execute(database);
  const [grant] = rows;
  return {
    tier: grant?.tier ?? 'free',
    activeUntil: grant?.activeUntil?.toISOString() ?? null,
    checkedAt: now.toISOString(),
  };
}

export async function saveEntitlement(
  database: Database,
  installId: string,
  grant: Grant,
): Promise<void> {
  await sql`
    INSERT INTO entitlements (install_id, tier, active_until)
    VALUES (${installId}, ${grant.tier}, ${grant.activeUntil})
    ON CONFLICT (install_id) DO UPDATE
    SET tier = excluded.tier, active_until = excluded.active_until
  `.execute(database);
}
