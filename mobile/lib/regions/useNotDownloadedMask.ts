import type { MapOverlay } from '@lodgepole/core/map/overlay';
import { buildNotDownloadedOverlay } from '@lodgepole/core/map/overlays/regionOverlays';
import { useMemo } from 'react';

import { useIsOnline } from '../network/connectivityStore';
import { useTheme } from '../theme/theme';
import { useSavedPacks } from './regionStore';

/** `overlays`, and below them while offline, gray over everything that is not saved. */
export function useNotDownloadedMask(overlays: MapOverlay[]): MapOverlay[] {
  const { scheme } = useTheme();
  const isOnline = useIsOnline();
  const packs = useSavedPacks();
  const mask = useMemo(
    () =>
      buildNotDownloadedOverlay(
        packs.map(({ bounds }) => bounds),
        scheme,
      ),
    [packs, scheme],
  );
  return useMemo(() => (isOnline ? overlays : [mask, ...overlays]), [isOnline, mask, overlays]);
}
