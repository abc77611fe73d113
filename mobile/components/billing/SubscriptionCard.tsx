import type { Entitlement } from '@lodgepole/core/api/entitlement';
import { hasLapsed, isCacheExpired } from '@lodgepole/core/tiers/activeTier';
import { MS_PER_MINUTE } from '@lodgepole/core/units/time';
import { format } from 'date-fns/format';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { getEntitlementStore } from '../../lib/billing/entitlementStore';
import { TIER_NAMES } from '../../lib/billing/plans';
import { useTier } from '../../lib/billing/useTier';
import { useNowMs } from '../../lib/clock/useNowMs';
import { useServices } from '../../lib/services';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

function describeEntitlement(entitlement: Entitlement | null, nowMs: number): string {
  if (!entitlement || entitlement.tier === 'free')
    return 'See what Pro adds, or restore a purchase';
  const tierName = TIER_NAMES[entitlement.tier];
  if (hasLapsed(entitlement, nowMs)) return `Your ${tierName} plan has ended`;
  if (isCacheExpired(entitlement, nowMs)) return `Connect once to confirm your ${tierName} plan`;
  return entitlement.activeUntil
    ? `Active until ${format(entitlement.activeUntil, 'PP')}`
    : 'Active';
}

export function SubscriptionCard(): ReactElement {
  const tier = useTier();
  const { entitlement } = useStore(getEntitlementStore(useServices()));
  const nowMs = useNowMs(MS_PER_MINUTE);
  return (
    <ListGroup>
      <ListRow
        icon="ribbon-outline"
        title={`Lodgepole ${TIER_NAMES[tier]}`}
        subtitle={describeEntitlement(entitlement, nowMs)}
        onPress={() => router.navigate('/paywall')}
      />
    </ListGroup>
  );
}
