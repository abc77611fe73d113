import { formatAge } from '@lodgepole/core/units/time';
import type { ReactElement } from 'react';

import {
  type AlertLayer,
  getAlertLayerStore,
  useIsAlertLayerOn,
} from '../../lib/alerts/alertLayers';
import { AGE_REFRESH_INTERVAL_MS, getFeedAgeMs } from '../../lib/alerts/snapshot';
import { useSavedSnapshots } from '../../lib/alerts/snapshotStore';
import { useNowMs } from '../../lib/clock/useNowMs';
import { useServices } from '../../lib/services';
import { LayerRow } from '../layers/LayerRow';

const LAYER_CONTENTS = {
  wildfires: {
    icon: 'flame-outline',
    title: 'Wildfires',
    description: 'Current perimeters from NIFC',
    mainFeedId: 'wfigs',
  },
  alerts: {
    icon: 'thunderstorm-outline',
    title: 'Weather, smoke and air',
    description: 'From NWS, NOAA and AirNow',
    mainFeedId: 'nws',
  },
} as const;

interface AlertLayerRowProps {
  layer: AlertLayer;
  onOpenPaywall: () => void;
}

export function AlertLayerRow({ layer, onOpenPaywall }: AlertLayerRowProps): ReactElement {
  const { icon, title, description, mainFeedId } = LAYER_CONTENTS[layer];
  const store = getAlertLayerStore(useServices());
  const isOn = useIsAlertLayerOn(layer);
  const nowMs = useNowMs(AGE_REFRESH_INTERVAL_MS);
  const ageMs = Math.min(
    ...useSavedSnapshots().map((snapshot) => getFeedAgeMs(snapshot, mainFeedId, nowMs)),
  );
  return (
    <LayerRow
      feature={layer}
      icon={icon}
      title={title}
      subtitle={isOn && Number.isFinite(ageMs) ? `Updated ${formatAge(ageMs)}` : description}
      isOn={isOn}
      onChange={(value) => store.setState({ [layer]: value })}
      onOpenPaywall={onOpenPaywall}
    />
  );
}
