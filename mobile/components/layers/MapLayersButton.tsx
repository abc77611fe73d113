import { type ReactElement, useState } from 'react';

import { useLandStyle } from '../../lib/land/landLayerStore';
import { IconButton } from '../ui/IconButton';
import { MapLayersSheet } from './MapLayersSheet';

export function MapLayersButton(): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasActiveLayer = useLandStyle() !== null;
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
