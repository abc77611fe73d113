import type { PaidTier, Tier } from '@lodgepole/core/tiers/features';

export const TIER_NAMES: Record<Tier, string> = { free: 'Free', pro: 'Pro', pro_ai: 'Pro + AI' };

export interface Plan {
  tier: PaidTier;
  summary: string;
  yearlyPrice: string;
}

export const PLANS: Plan[] = [
  { tier: 'pro', summary: 'Land, alerts and planning', yearlyPrice: '$29.99' },
  { tier: 'pro_ai', summary: 'Adds the trail Companion', yearlyPrice: '$49.99' },
];
