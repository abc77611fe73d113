import type { GpxPath } from '@lodgepole/core/gpx/gpxPath';
import { WATCHES } from '@lodgepole/core/watch/watches';
import { type ReactElement, useState } from 'react';

import { openPaidFeature } from '../../lib/billing/featureGate';
import { useHasFeature } from '../../lib/billing/useTier';
import { useServices } from '../../lib/services';
import { useSetting } from '../../lib/settings/settingsStore';
import { TierLock } from '../billing/TierLock';
import { ListRow } from '../ui/ListRow';
import { SendToWatchSheet } from './SendToWatchSheet';

/** A `ListGroup` row. `buildPath` runs only when the file is shared. */
export function SendToWatchRow({ buildPath }: { buildPath: () => GpxPath }): ReactElement {
  const services = useServices();
  const isUnlocked = useHasFeature('sendToWatch');
  const [watchKind] = useSetting('watchKind');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="watch-outline"
        title="Send to watch"
        subtitle={watchKind ? WATCHES[watchKind].name : 'Garmin, COROS, Suunto or Apple'}
        accessory={!isUnlocked && <TierLock feature="sendToWatch" />}
        onPress={() => openPaidFeature(services, 'sendToWatch', () => setIsSheetOpen(true))}
      />
      {isSheetOpen && (
        <SendToWatchSheet buildPath={buildPath} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
