import type { PaidFeature, PaidTier } from '@lodgepole/core/tiers/features';

import type { CheckoutFailure } from '../../lib/billing/checkout';
import type { ArtCalloutProps } from '../onboarding/ArtCallout';
import type { MapArtName } from '../onboarding/MapArt';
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

/** The artwork shows a fictional area, and so do these examples. */
export const FEATURE_EXAMPLES: Record<PaidFeature, ArtCalloutProps & { art: MapArtName }> = {
  landOwnership: {
    art: 'land',
    icon: 'warning-outline',
    tone: 'warning',
    title: 'Private land nearby',
    message: 'A heads-up before you cross',
  },
  unlimitedRegions: {
    art: 'nearby',
    icon: 'download-outline',
    tone: 'success',
    title: 'Saved for offline',
    message: 'Every range on your list',
  },
  wildfires: {
    art: 'nearby',
    icon: 'flame-outline',
    tone: 'accent',
    title: 'Fire perimeters',
    message: 'On the map with your trail',
  },
  alerts: {
    art: 'trail',
    icon: 'thunderstorm-outline',
    tone: 'accent',
    title: 'Storms, smoke and air',
    message: 'Know before you climb',
  },
  routePlanner: {
    art: 'trail',
    icon: 'git-branch-outline',
    tone: 'accent',
    title: 'Tap to add a stop',
    message: 'Your route follows the trails',
  },
  liveShare: {
    art: 'track',
    icon: 'people-outline',
    tone: 'accent',
    title: 'Send one link',
    message: 'Friends follow in any browser',
  },
  sendToWatch: {
    art: 'trail',
    icon: 'watch-outline',
    tone: 'accent',
    title: 'The trail on your wrist',
    message: 'Keep your phone in your pack',
  },
  companion: {
    art: 'trail',
    icon: 'sparkles-outline',
    tone: 'accent',
    title: '“What peak is that?”',
    message: 'Ask anything along the way',
  },
  tripPlan: {
    art: 'nearby',
    icon: 'sparkles-outline',
    tone: 'accent',
    title: '“A weekend with lakes”',
    message: 'A plan built from real trails',
  },
  hikeRecap: {
    art: 'track',
    icon: 'sparkles-outline',
    tone: 'accent',
    title: 'Your day in a few lines',
    message: 'Written from your hike',
  },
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
