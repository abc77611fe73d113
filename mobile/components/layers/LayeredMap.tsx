import { isInArea } from '@lodgepole/core/alerts/areaGeometry';
import type { Bbox } from '@lodgepole/core/geo/coordinates';
import { type ComponentProps, type ReactElement, useState } from 'react';

import type { ReceivedAlert } from '../../lib/alerts/snapshot';
import { FIRE_OVERLAY_ID, useMapAlerts } from '../../lib/alerts/useMapAlerts';
import type { MapPress } from '../../lib/map/mapPress';
import { AlertLayerBadge } from '../alerts/AlertLayerBadge';
import { PressedAlertsSheet } from '../alerts/PressedAlertsSheet';
import { LandMap } from '../land/LandMap';

/** A map with every layer of the Map layers sheet: `LandMap`, with wildfires and other alerts. */
export function LayeredMap({
  overlays = [],
  badges,
  onPress,
  onViewportChange,
  ...mapProps
}: ComponentProps<typeof LandMap>): ReactElement {
  const [viewportBbox, setViewportBbox] = useState<Bbox | null>(null);
  const [pressedAlerts, setPressedAlerts] = useState<ReceivedAlert[]>([]);
  const mapAlerts = useMapAlerts(viewportBbox);

  function findPressedAlerts({ coordinate, trailId, overlayFeatures }: MapPress): ReceivedAlert[] {
    const fireId = overlayFeatures[FIRE_OVERLAY_ID]?.id;
    if (fireId) return mapAlerts.receivedAlerts.filter(({ alert }) => alert.id === fireId);
    // A weather area can cover the whole screen, so it yields to trails and land.
    if (trailId !== null || mapProps.inspector.isLayerOn) return [];
    return mapAlerts.receivedAlerts.filter(({ alert }) => isInArea(coordinate, alert.area));
  }

  function handlePress(press: MapPress): void {
    const alerts = findPressedAlerts(press);
    if (alerts.length > 0) setPressedAlerts(alerts);
    else onPress?.(press);
  }

  return (
    <>
      <LandMap
        {...mapProps}
        overlays={[...mapAlerts.overlays, ...overlays]}
        badges={
          <>
            <AlertLayerBadge mapAlerts={mapAlerts} />
            {badges}
          </>
        }
        onPress={handlePress}
        onViewportChange={(viewport, cause) => {
          setViewportBbox(viewport.bbox);
          onViewportChange?.(viewport, cause);
        }}
      />
      {pressedAlerts.length > 0 && (
        <PressedAlertsSheet pressedAlerts={pressedAlerts} onClose={() => setPressedAlerts([])} />
      )}
    </>
  );
}
