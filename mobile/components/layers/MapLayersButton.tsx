import { type ReactElement, useState } from 'react';

import { useIsAlertLayerOn } from '../../lib/alerts/alertLayers';
import { useLandStyle } from '../../lib/land/landLayerStore';
import { IconButton } from '../ui/IconButton';
import { MapLayersSheet } from './MapLayersSheet';

export function MapLayersButton(): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasActiveLayer = [
    useLandStyle() !== null,
    useIsAlertLayerOn('wildfires'),
    useIsAlertLayerOn('alerts'),
  ].includes(true);
  return (
    <>
      <IconButton
        icon="layers-outline"
        variant={hasActiveLayer ? 'mapActive' : 'map'}
        accessibilityLabel="Map layers"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <MapLayersSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
