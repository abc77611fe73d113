import { useCallback, useState } from 'react';

import type { MapPress } from '../map/mapPress';
import { useServices } from '../services';
import { getLandLayerStore, useLandStyle } from './landLayerStore';

export type LandSelection = Pick<MapPress, 'coordinate' | 'trailId'>;

/** The state that a screen's `LandMap` and `LandCard` share. */
export interface LandInspector {
  isLayerOn: boolean;
  selection: LandSelection | null;
  /** How much of the map's bottom edge the card covers. Null until it has been measured. */
  cardHeight: number | null;
  /** Also turns the layer on. */
  selectPoint: (selection: LandSelection) => void;
  clearSelection: () => void;
  setCardHeight: (height: number) => void;
}

export function useLandInspector(): LandInspector {
  const services = useServices();
  const isLayerOn = useLandStyle() !== null;
  const [selection, setSelection] = useState<LandSelection | null>(null);
  const [cardHeight, setCardHeight] = useState<number | null>(null);
  const clearSelection = useCallback(() => setSelection(null), []);
  if (selection && !isLayerOn) setSelection(null);

  function selectPoint({ coordinate: { lat, lon }, trailId }: LandSelection): void {
    services.haptics.playEffect('selection');
    if (!isLayerOn) getLandLayerStore(services).setState({ isOn: true });
    setSelection({ coordinate: { lat, lon }, trailId });
  }

  return { isLayerOn, selection, cardHeight, selectPoint, clearSelection, setCardHeight };
}
