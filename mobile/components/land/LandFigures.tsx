import type { LandPointResponse } from '@lodgepole/core/api/land';
import type { LatLon } from '@lodgepole/core/geo/coordinates';
import { getDistanceM } from '@lodgepole/core/geo/distance';
import { MAX_BOUNDARY_DISTANCE_M } from '@lodgepole/core/land/pointLookup';
import { toAreaQuantity } from '@lodgepole/core/units/area';
import {
  toDistanceQuantity,
  toProximityQuantity,
  type UnitSystem,
} from '@lodgepole/core/units/length';
import type { Quantity } from '@lodgepole/core/units/quantity';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';

import { useUserLocation } from '../../lib/location/useUserLocation';
import { useUnits } from '../../lib/settings/settingsStore';
import { MetricRow } from '../ui/MetricRow';

interface LandFiguresProps {
  land: LandPointResponse;
  point: LatLon;
}

function toBoundaryQuantity(distanceM: number | null, units: UnitSystem): Quantity {
  if (distanceM !== null) return toProximityQuantity(distanceM, units);
  const { value, unit } = toDistanceQuantity(MAX_BOUNDARY_DISTANCE_M, units, 0);
  return { value: `${value}+`, unit };
}

export function LandFigures({ land, point }: LandFiguresProps): ReactElement | null {
  const { status, parcel, boundaryDistanceM } = land;
  const units = useUnits();
  const userLocation = useUserLocation();
  if (status === 'no_data') return null;

  const userDistanceM = userLocation ? getDistanceM(userLocation, point) : 0;
  const isAwayFromUser = userLocation !== null && userDistanceM > userLocation.accuracyM;
  return (
    <MetricRow
      metrics={compact([
        parcel && { label: 'Area', ...toAreaQuantity(parcel.areaM2, units) },
        { label: 'To the boundary', ...toBoundaryQuantity(boundaryDistanceM, units) },
        isAwayFromUser && {
          label: 'From you',
          ...toProximityQuantity(userDistanceM, units),
        },
      ])}
    />
  );
}
