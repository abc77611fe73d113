import type { PaidFeature, PaidTier } from '@lodgepole/core/tiers/features';

import type { CheckoutFailure } from '../../lib/billing/checkout';
import type { IconName } from '../ui/Icon';
import type { Tone } from '../ui/tone';

export const DEFAULT_HEADING = 'Go farther, know more';

export const FEATURE_HEADINGS: Record<PaidFeature, string> = {
  landOwnership: 'See whose land you’re on',
  unlimitedRegions: 'Save unlimited regions',
  wildfires: 'See active wildfires',
  alerts: 'Get weather and smoke alerts',
  routePlanner: 'Plan your own route',
  liveShare: 'Share your live location',
  sendToWatch: 'Send trails to your watch',
  companion: 'Hike with the Companion',
  tripPlan: 'Plan a trip with AI',
  hikeRecap: 'Get a recap of your hike',
};

export const TIER_BENEFITS: Record<PaidTier, { icon: IconName; label: string }[]> = {
  pro: [
    { icon: 'grid-outline', label: 'Public and private land, even offline' },
    { icon: 'download-outline', label: 'Unlimited offline regions' },
    { icon: 'flame-outline', label: 'Wildfire, weather and smoke alerts' },
    { icon: 'people-outline', label: 'Live share, route planner, send to watch' },
  ],
  pro_ai: [
    { icon: 'volume-high-outline', label: 'Narration and answers on the trail' },
    { icon: 'camera-outline', label: 'Name plants, wildlife and peaks' },
    { icon: 'sparkles-outline', label: 'Trip plans and hike recaps' },
    { icon: 'checkmark-done-outline', label: 'Everything in Pro' },
  ],
};

export const FAILURE_NOTICES: Record<
  CheckoutFailure,
  { tone: Tone; title: string; message: string }
> = {
  refused: {
    tone: 'error',
    title: 'The purchase didn’t go through',
    message: 'You weren’t charged, and your plan hasn’t changed.',
  },
  unavailable: {
    tone: 'warning',
    title: 'Purchases are unavailable',
    message: 'If you were given a plan, tap Restore purchase.',
  },
  timeout: {
    tone: 'warning',
    title: 'The store took too long',
    message: 'Try again. If you were charged, tap Restore purchase.',
  },
  unreachable: {
    tone: 'warning',
    title: 'Couldn’t reach the store',
    message: 'Check your signal and try again.',
  },
  nothingToRestore: {
    tone: 'neutral',
    title: 'No purchase to restore',
    message: 'There is no active plan for this install.',
  },
};
