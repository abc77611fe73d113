import type { MapOverlay } from '@lodgepole/core/map/overlay';
import { buildParcelOverlay } from '@lodgepole/core/map/overlays/landOverlays';
import { buildPinOverlay } from '@lodgepole/core/map/overlays/markerOverlays';
import { compact } from 'es-toolkit';
import { useMemo } from 'react';

import { useLandAtPoint } from '../land/landQueries';
import { useTileSets } from '../map/useTileSets';
import { useTheme } from '../theme/theme';
import type { MapSelection } from './useMapInspector';

/** The pin at the selected point, and the outline of a selected parcel. A fire has its own marker. */
export function useSelectionOverlays(selection: MapSelection | null): MapOverlay[] {
  const { scheme } = useTheme();
  const tileSets = useTileSets();
  const land = useLandAtPoint(selection?.layer === 'land' ? selection.coordinate : null).data;
  const pinCoordinate = selection?.layer === 'wildfires' ? undefined : selection?.coordinate;

  const pinOverlay = useMemo(
    () => pinCoordinate && buildPinOverlay(pinCoordinate, scheme, 'selection-pin'),
    [pinCoordinate, scheme],
  );
  const parcelOverlay = useMemo(
    () => land && buildParcelOverlay(land, tileSets, scheme),
    [land, tileSets, scheme],
  );
  return compact([pinOverlay, parcelOverlay]);
}
