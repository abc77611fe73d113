import type { Trail } from '@lodgepole/core/api/trails';
import { router } from 'expo-router';
import { useCallback } from 'react';

import { useExplore } from './exploreStore';

/** Opens Trail detail and selects the card, so that Back shows the same trail on the Map. */
export function useOpenCard(): (trail: Trail) => void {
  const selectCard = useExplore((state) => state.selectCard);
  return useCallback(
    (trail) => {
      selectCard(trail);
      router.navigate(`/trails/${trail.id}`);
    },
    [selectCard],
  );
}
