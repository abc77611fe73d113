import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AlertLayerSection } from '../alerts/AlertLayerSection';
import { LandLayerSection } from '../land/LandLayerSection';
import { Sheet } from '../ui/Sheet';

export function MapLayersSheet({ onClose }: { onClose: () => void }): ReactElement {
  return (
    <Sheet title="Map layers" hasClearBackdrop onClose={onClose}>
      <View>
        <LandLayerSection onOpenPaywall={onClose} />
        <AlertLayerSection layer="wildfires" onOpenPaywall={onClose} />
        <AlertLayerSection layer="alerts" onOpenPaywall={onClose} />
      </View>
    </Sheet>
  );
}
