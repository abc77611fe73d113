import type { ReactElement } from 'react';

import { openAddRegion } from '../../lib/regions/regionNavigation';
import { useServices } from '../../lib/services';
import { IconButton } from '../ui/IconButton';

export function DownloadRegionButton(): ReactElement {
  const services = useServices();
  return (
    <IconButton
      icon="download-outline"
      variant="map"
      accessibilityLabel="Download region"
      onPress={() => openAddRegion(services)}
    />
  );
}
