import { TIER_BY_FEATURE } from '@lodgepole/core/tiers/features';
import { noop } from 'es-toolkit';
import type { ReactElement } from 'react';

import { openPaidFeature } from '../../lib/billing/featureGate';
import { TIER_NAMES } from '../../lib/billing/plans';
import { useServices } from '../../lib/services';
import { EmptyState } from '../ui/EmptyState';

const COPY_BY_FEATURE = {
  companion: {
    title: 'A guide in your pocket',
    message:
      'Hear about what you pass, ask questions, identify what you find and name the peaks around you.',
  },
  tripPlan: {
    title: 'Your trip, day by day',
    message: 'Say where and how far, and get a plan made of real trails.',
  },
};

/** Shown where a link opens an AI screen on a tier without it. */
export function LockedAiFeature({
  feature,
}: {
  feature: keyof typeof COPY_BY_FEATURE;
}): ReactElement {
  const services = useServices();
  return (
    <EmptyState
      icon="lock-closed-outline"
      {...COPY_BY_FEATURE[feature]}
      action={{
        label: `Unlock with ${TIER_NAMES[TIER_BY_FEATURE[feature]]}`,
        onPress: () => openPaidFeature(services, feature, noop),
      }}
    />
  );
}
