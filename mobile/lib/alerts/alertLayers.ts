import type { FeedId } from '@lodgepole/core/api/alerts';
import { memoizeWeakly } from '@lodgepole/core/memoizeWeakly';
import { useStore } from 'zustand';

import { useHasFeature } from '../billing/useTier';
import { type Services, useServices } from '../services';
import { createPersistedStore } from '../state/persistedStore';

/** Each layer has the name of the paid feature that unlocks it. */
export type AlertLayer = 'wildfires' | 'alerts';

export const FEED_IDS_BY_LAYER: Record<AlertLayer, FeedId[]> = {
  wildfires: ['wfigs'],
  alerts: ['nws', 'hms', 'airnow'],
};

export const getAlertLayerStore = memoizeWeakly(({ keyValueStore }: Services) =>
  createPersistedStore<Record<AlertLayer, boolean>>(keyValueStore, 'alertLayers', {
    wildfires: false,
    alerts: false,
  }),
);

export function useIsAlertLayerOn(layer: AlertLayer): boolean {
  const isOn = useStore(getAlertLayerStore(useServices()), (state) => state[layer]);
  return useHasFeature(layer) && isOn;
}
