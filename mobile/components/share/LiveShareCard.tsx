import { type ReactElement, useState } from 'react';

import { openPaidFeature } from '../../lib/billing/featureGate';
import { useServices } from '../../lib/services';
import { useActiveShare } from '../../lib/share/shareStore';
import { ActiveShareCard } from './ActiveShareCard';
import { IdleShareCard } from './IdleShareCard';
import { StartShareSheet } from './StartShareSheet';

/** Only the start is gated by tier, so a lapse never hides an active share or its SOS. */
export function LiveShareCard(): ReactElement {
  const services = useServices();
  const share = useActiveShare();
  const [isStarting, setIsStarting] = useState(false);
  return (
    <>
      {share ? (
        <ActiveShareCard share={share} />
      ) : (
        <IdleShareCard
          onStart={() => openPaidFeature(services, 'liveShare', () => setIsStarting(true))}
        />
      )}
      {isStarting && <StartShareSheet onClose={() => setIsStarting(false)} />}
    </>
  );
}
