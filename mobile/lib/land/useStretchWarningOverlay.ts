import type { LandStretch } from '@lodgepole/core/api/land';
import type { Position } from '@lodgepole/core/geo/coordinates';
import type { MapOverlay } from '@lodgepole/core/map/overlay';
import { buildStretchWarningOverlay } from '@lodgepole/core/map/overlays/landOverlays';
import { useMemo } from 'react';

import { useHasFeature } from '../billing/useTier';
import { useTheme } from '../theme/theme';

/** Marks the private, closed and no-record stretches of a line. Empty on the free tier. */
export function useStretchWarningOverlay(
  positions: Position[],
  stretches: LandStretch[] | undefined,
): MapOverlay {
  const { scheme } = useTheme();
  const visibleStretches = useHasFeature('landOwnership') ? stretches : undefined;
  return useMemo(
    () => buildStretchWarningOverlay(positions, visibleStretches ?? [], scheme),
    [positions, visibleStretches, scheme],
  );
}
