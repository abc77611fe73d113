import type { ReactElement } from 'react';

import { getLandLayerStore, useLandStyle } from '../../lib/land/landLayerStore';
import { useServices } from '../../lib/services';
import { LayerRow } from '../layers/LayerRow';

export function LandLayerRow({ onOpenPaywall }: { onOpenPaywall: () => void }): ReactElement {
  const store = getLandLayerStore(useServices());
  const isOn = useLandStyle() !== null;
  return (
    <LayerRow
      feature="landOwnership"
      icon="grid-outline"
      title="Land ownership"
      subtitle={isOn ? 'Tap or hold the map for details' : 'Owner and public access'}
      isOn={isOn}
      onChange={(value) => store.setState({ isOn: value })}
      onOpenPaywall={onOpenPaywall}
    />
  );
}
