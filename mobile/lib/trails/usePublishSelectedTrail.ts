import type { Trail } from '@lodgepole/core/api/trails';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useServices } from '../services';
import { getSelectedTrailStore } from './selectedTrailStore';

/** Makes `trail` the selected trail whenever the calling screen is in front. */
export function usePublishSelectedTrail(trail: Trail | null): void {
  const store = getSelectedTrailStore(useServices());
  useFocusEffect(useCallback(() => store.setState({ trail }), [store, trail]));
}
