import type { ReactElement } from 'react';

import {
  type HealthSyncStatus,
  syncHikeToHealth,
  useHealthSyncStatus,
} from '../../lib/health/healthSync';
import type { Hike } from '../../lib/hikes/hike';
import { useServices } from '../../lib/services';
import { useSetting } from '../../lib/settings/settingsStore';
import { Button } from '../ui/Button';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { HealthSettingsLink } from './HealthSettingsLink';

const FAILURE_MESSAGES: Record<Exclude<HealthSyncStatus, 'syncing' | 'synced'>, string> = {
  unsynced: 'Your hike is saved on this phone.',
  unavailable: 'It isn’t available on this phone. Your hike is saved here.',
  denied: 'Lodgepole isn’t allowed to add workouts. Your hike is saved here.',
  failed: 'It didn’t accept the workout. Your hike is saved here.',
};

/** Whether a saved hike is in the health store, with a retry button if it is not. */
export function HealthStatus({ hike }: { hike: Hike }): ReactElement | null {
  const services = useServices();
  const { storeName } = services.health;
  const [isSyncEnabled] = useSetting('isHealthSyncEnabled');
  const status = useHealthSyncStatus(hike);

  if (status === 'synced') return <Notice tone="success" title={`Added to ${storeName}`} />;
  if (status === 'syncing') {
    return <Notice tone="neutral" icon="sync-outline" title={`Adding to ${storeName}…`} />;
  }
  if (!isSyncEnabled) return null;
  return (
    <ListGroup>
      <ListRow
        icon="heart-dislike-outline"
        tone="warning"
        title={`Not in ${storeName}`}
        subtitle={FAILURE_MESSAGES[status]}
        control={
          <Button
            label="Retry"
            variant="tinted"
            size="compact"
            onPress={() => void syncHikeToHealth(services, hike.id)}
          />
        }
      >
        {status === 'denied' && <HealthSettingsLink />}
      </ListRow>
    </ListGroup>
  );
}
