import type { LatLon } from '@lodgepole/core/geo/coordinates';
import { type ReactElement, useEffect, useRef } from 'react';

import { requestPermission } from '../../lib/permissions/usePermission';
import { useServices } from '../../lib/services';
import { showToast } from '../../lib/toast/toastStore';
import { useExplore } from '../../lib/trails/exploreStore';
import { IconButton } from '../ui/IconButton';

export function LocateButton({ userLocation }: { userLocation: LatLon | null }): ReactElement {
  const services = useServices();
  const { showLocation } = useExplore();
  const isAwaitingFix = useRef(false);

  useEffect(() => {
    if (!userLocation || !isAwaitingFix.current) return;
    isAwaitingFix.current = false;
    showLocation(userLocation);
  }, [showLocation, userLocation]);

  async function requestLocation(): Promise<void> {
    isAwaitingFix.current = true;
    if ((await requestPermission(services.location.foregroundPermission)) !== 'granted') {
      showToast(services, 'Allow location to see where you are.', 'error');
    } else if (!(await services.location.getStatus()).isEnabled) {
      showToast(services, 'Turn on location in your phone’s settings.', 'error');
    }
  }

  return (
    <IconButton
      icon="locate-outline"
      variant="map"
      accessibilityLabel="Show my location"
      onPress={() => (userLocation ? showLocation(userLocation) : void requestLocation())}
    />
  );
}
