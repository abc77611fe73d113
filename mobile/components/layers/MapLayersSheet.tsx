import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AlertLayerRow } from '../alerts/AlertLayerRow';
import { AlertLegend } from '../alerts/AlertLegend';
import { LandLayerOptions } from '../land/LandLayerOptions';
import { LandLayerRow } from '../land/LandLayerRow';
import { Divider } from '../ui/Divider';
import { Sheet } from '../ui/Sheet';

/** The switches come first, so that a legend never pushes one out of view on a small phone. */
export function MapLayersSheet({ onClose }: { onClose: () => void }): ReactElement {
  return (
    <Sheet title="Map layers" hasClearBackdrop onClose={onClose}>
      <View>
        <LandLayerRow onOpenPaywall={onClose} />
        <Divider />
        <AlertLayerRow layer="wildfires" onOpenPaywall={onClose} />
        <Divider />
        <AlertLayerRow layer="alerts" onOpenPaywall={onClose} />
      </View>
      <LandLayerOptions />
      <AlertLegend />
    </Sheet>
  );
}
