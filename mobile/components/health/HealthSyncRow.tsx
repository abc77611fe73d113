import type { ReactElement } from 'react';

import { type HealthAccess, useHealthAccess } from '../../lib/health/useHealthAccess';
import { requestPermission } from '../../lib/permissions/usePermission';
import { useServices } from '../../lib/services';
import { useSetting } from '../../lib/settings/settingsStore';
import { ListRow } from '../ui/ListRow';
import { Toggle } from '../ui/Toggle';
import { HealthSettingsLink } from './HealthSettingsLink';

function describeAccess(access: HealthAccess | null, storeName: string): string {
  if (access === 'unavailable') return `${storeName} isn’t available on this phone`;
  if (access === 'denied') return `Allow Lodgepole to add workouts in ${storeName}`;
  return `Add saved hikes to ${storeName}`;
}

export function HealthSyncRow(): ReactElement {
  const { health } = useServices();
  const [isEnabled, setIsEnabled] = useSetting('isHealthSyncEnabled');
  const access = useHealthAccess();

  function handleChange(isOn: boolean): void {
    setIsEnabled(isOn);
    if (isOn) void requestPermission(health.permission);
  }

  return (
    <ListRow
      icon="heart-outline"
      title="Health sync"
      subtitle={describeAccess(access, health.storeName)}
      control={
        <Toggle
          accessibilityLabel="Health sync"
          isOn={isEnabled && access !== 'denied' && access !== 'unavailable'}
          isDisabled={access === 'unavailable'}
          onChange={handleChange}
        />
      }
    >
      {access === 'denied' && <HealthSettingsLink />}
    </ListRow>
  );
}
