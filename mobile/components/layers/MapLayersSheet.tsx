import type { ReactElement } from 'react';
import { View } from 'react-native';

import { LandLayerSection } from '../land/LandLayerSection';
import { Sheet } from '../ui/Sheet';

export function MapLayersSheet({ onClose }: { onClose: () => void }): ReactElement {
  return (
    <Sheet title="Map layers" hasClearBackdrop onClose={onClose}>
      <View>
        <LandLayerSection onOpenPaywall={onClose} />
      </View>
    </Sheet>
  );
}
