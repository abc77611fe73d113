import { z } from 'zod';

/** In ascending order: each tier includes those before it. */
export const tierSchema = z.enum(['free', 'pro', 'pro_ai']);
export type Tier = z.infer<typeof tierSchema>;
export type PaidTier = Exclude<Tier, 'free'>;

/** The lowest tier that includes each paid feature. The app and the server both enforce it. */
export const TIER_BY_FEATURE = {
  landOwnership: 'pro',
  unlimitedRegions: 'pro',
  wildfires: 'pro',
  alerts: 'pro',
  routePlanner: 'pro',
  liveShare: 'pro',
  sendToWatch: 'pro',
  companion: 'pro_ai',
  tripPlan: 'pro_ai',
  hikeRecap: 'pro_ai',
} as const satisfies Record<string, PaidTier>;

export type PaidFeature = keyof typeof TIER_BY_FEATURE;

export function isPaidFeature(value: unknown): value is PaidFeature {
  return typeof value === 'string' && Object.hasOwn(TIER_BY_FEATURE, value);
}

export function hasFeature(tier: Tier, feature: PaidFeature): boolean {
  const tiers = tierSchema.options;
  return tiers.indexOf(tier) >= tiers.indexOf(TIER_BY_FEATURE[feature]);
}
