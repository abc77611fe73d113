import type { LandStyle } from '@lodgepole/core/land/appearance';
import { memoizeWeakly } from '@lodgepole/core/memoizeWeakly';
import { useStore } from 'zustand';

import { useHasFeature } from '../billing/useTier';
import { type Services, useServices } from '../services';
import { createPersistedStore } from '../state/persistedStore';

interface LandLayerState extends LandStyle {
  isOn: boolean;
}

const DEFAULT_STATE: LandLayerState = { isOn: false, colorBy: 'owner', fillOpacity: 0.4 };

export const getLandLayerStore = memoizeWeakly(({ keyValueStore }: Services) =>
  createPersistedStore(keyValueStore, 'landLayer', DEFAULT_STATE),
);

/** Null while the layer is off, or the tier does not include it. */
export function useLandStyle(): LandStyle | null {
  const state = useStore(getLandLayerStore(useServices()));
  return useHasFeature('landOwnership') && state.isOn ? state : null;
}
