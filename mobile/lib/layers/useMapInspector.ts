import type { LatLon } from '@lodgepole/core/geo/coordinates';
import { useCallback, useState } from 'react';

import { useIsAlertLayerOn } from '../alerts/alertLayers';
import type { ReceivedAlert } from '../alerts/snapshot';
import { getLandLayerStore, useLandStyle } from '../land/landLayerStore';
import { useServices } from '../services';

export interface LandSelection {
  layer: 'land';
  coordinate: LatLon;
  /** The trail near `coordinate`, which the card offers to open. */
  trailId: string | null;
}

export type MapSelection =
  | LandSelection
  | { layer: 'wildfires'; coordinate: LatLon; fire: ReceivedAlert }
  | { layer: 'alerts'; coordinate: LatLon; alerts: ReceivedAlert[] };

/** The state that a screen's `LayeredMap` and `SelectionCard` share. */
export interface MapInspector {
  selection: MapSelection | null;
  /** How much of the map's bottom edge the card covers. Null until it has been measured. */
  cardHeight: number | null;
  /** A land selection also turns the land layer on. */
  setSelection: (selection: MapSelection) => void;
  clearSelection: () => void;
  setCardHeight: (height: number) => void;
}

export function useMapInspector(): MapInspector {
  const services = useServices();
  const isOnByLayer = {
    land: useLandStyle() !== null,
    wildfires: useIsAlertLayerOn('wildfires'),
    alerts: useIsAlertLayerOn('alerts'),
  };
  const [selection, storeSelection] = useState<MapSelection | null>(null);
  const [cardHeight, setCardHeight] = useState<number | null>(null);
  const clearSelection = useCallback(() => storeSelection(null), []);
  if (selection && !isOnByLayer[selection.layer]) clearSelection();

  function setSelection(nextSelection: MapSelection): void {
    services.haptics.playEffect('selection');
    if (nextSelection.layer === 'land' && !isOnByLayer.land) {
      getLandLayerStore(services).setState({ isOn: true });
    }
    storeSelection(nextSelection);
  }

  return { selection, cardHeight, setSelection, clearSelection, setCardHeight };
}
