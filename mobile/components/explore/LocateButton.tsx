import { type ReactElement, useEffect, useRef } from 'react';

import { useUserLocation } from '../../lib/location/useUserLocation';
import { usePermission } from '../../lib/permissions/usePermission';
import { useServices } from '../../lib/services';
import { showToast } from '../../lib/toast/toastStore';
import { useExplore } from '../../lib/trails/exploreStore';
import { IconButton } from '../ui/IconButton';

/** Renders nothing without the location permission, which `LocationBanner` asks for. */
export function LocateButton(): ReactElement | null {
  const services = useServices();
  const permission = usePermission(services.location.foregroundPermission);
  const userLocation = useUserLocation();
  const showLocation = useExplore((state) => state.showLocation);
  const isAwaitingFix = useRef(false);

  useEffect(() => {
    if (!userLocation || !isAwaitingFix.current) return;
    isAwaitingFix.current = false;
    showLocation(userLocation);
  }, [showLocation, userLocation]);

  async function showNextFix(): Promise<void> {
    isAwaitingFix.current = true;
    const { isEnabled } = await services.location.getStatus();
    const message = isEnabled
      ? 'No GPS signal yet. The map will move when it finds you.'
      : 'Turn on location in your phone’s settings.';
    showToast(services, message, 'error');
  }

  if (permission.state !== 'granted') return null;
  return (
    <IconButton
      icon="locate-outline"
      variant="map"
      accessibilityLabel="Show my location"
      onPress={() => (userLocation ? showLocation(userLocation) : void showNextFix())}
    />
  );
}
