import { noop } from 'es-toolkit';
import type { ReactElement } from 'react';

import { openPaidFeature } from '../../lib/billing/featureGate';
import { useServices } from '../../lib/services';
import { TierLock } from '../billing/TierLock';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

export function LockedAlerts(): ReactElement {
  const services = useServices();
  return (
    <ListGroup>
      <ListRow
        icon="flame-outline"
        title="Wildfire and weather"
        subtitle="Storms, fires, smoke and air near you, and what to do about them"
        accessory={<TierLock feature="alerts" />}
        onPress={() => openPaidFeature(services, 'alerts', noop)}
      />
    </ListGroup>
  );
}
