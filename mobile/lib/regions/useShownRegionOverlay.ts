import type { MapOverlay } from '@lodgepole/core/map/overlay';
import { buildRegionOutlineOverlay } from '@lodgepole/core/map/overlays/regionOverlays';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../services';
import { useTheme } from '../theme/theme';
import { useExplore } from '../trails/exploreStore';
import { getRegionStore } from './regionStore';

/** The outline of the region that "Show on map" was chosen for. */
export function useShownRegionOverlay(): MapOverlay | undefined {
  const { scheme } = useTheme();
  const shownRegionId = useExplore((state) => state.shownRegionId);
  const bbox = useStore(getRegionStore(useServices()), ({ regions }) => {
    const region = regions.find(({ id }) => id === shownRegionId);
    return region?.pack?.bounds ?? region?.bbox;
  });
  return useMemo(() => bbox && buildRegionOutlineOverlay([bbox], scheme), [bbox, scheme]);
}
