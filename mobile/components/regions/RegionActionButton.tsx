import type { ReactElement } from 'react';

import type { OfflineRegion, RegionStatus } from '../../lib/regions/region';
import { pauseDownload, resumeDownload, startUpdate } from '../../lib/regions/regionActions';
import { useServices } from '../../lib/services';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';

interface RegionActionButtonProps {
  region: OfflineRegion;
  status: RegionStatus;
}

/** The next step for a region. One that is ready has none. */
export function RegionActionButton({
  region: { id, name },
  status,
}: RegionActionButtonProps): ReactElement | null {
  const services = useServices();
  switch (status) {
    case 'queued':
    case 'downloading':
      return (
        <IconButton
          icon="pause"
          accessibilityLabel={`Pause ${name}`}
          onPress={() => pauseDownload(services, id)}
        />
      );
    case 'paused':
      return (
        <IconButton
          icon="play"
          accessibilityLabel={`Resume ${name}`}
          onPress={() => resumeDownload(services, id)}
        />
      );
    case 'failed':
      return (
        <Button
          label="Retry"
          accessibilityLabel={`Retry ${name}`}
          variant="tinted"
          size="compact"
          onPress={() => resumeDownload(services, id)}
        />
      );
    case 'outdated':
      return (
        <Button
          label="Update"
          accessibilityLabel={`Update ${name}`}
          variant="tinted"
          size="compact"
          onPress={() => startUpdate(services, id)}
        />
      );
    case 'ready':
      return null;
  }
}
