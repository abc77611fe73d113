import { z } from 'zod';

import { tierSchema } from '../tiers/features';

export const entitlementSchema = z.object({
  tier: tierSchema,
  /** Null when the tier has no end. */
  activeUntil: z.iso.datetime().nullable(),
  checkedAt: z.iso.datetime(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;
