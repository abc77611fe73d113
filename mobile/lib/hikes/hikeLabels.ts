import {
  formatDistance,
  formatElevation,
  METERS_PER_KILOMETER,
  METERS_PER_MILE,
  type UnitSystem,
} from '@lodgepole/core/units/length';
import type { Quantity } from '@lodgepole/core/units/quantity';
import { formatDuration, formatStopwatch } from '@lodgepole/core/units/time';

import type { Hike } from './hike';

/** Over a shorter distance, the time spent starting and stopping dominates the pace. */
const MIN_PACE_DISTANCE_M = 100;

const PACE_UNITS = {
  imperial: { unit: '/mi', sizeM: METERS_PER_MILE },
  metric: { unit: '/km', sizeM: METERS_PER_KILOMETER },
};

export function toPaceQuantity({ distanceM, durationS }: Hike, units: UnitSystem): Quantity {
  const { unit, sizeM } = PACE_UNITS[units];
  if (distanceM < MIN_PACE_DISTANCE_M) return { value: '–', unit };
  return { value: formatStopwatch((durationS * sizeM) / distanceM), unit };
}

export function formatHikeFigures(hike: Hike, units: UnitSystem): string[] {
  return [
    formatDistance(hike.distanceM, units),
    formatElevation(hike.gainM, units),
    formatDuration(hike.durationS),
  ];
}

export function describeDeletion(hike: Hike, healthStoreName: string): string {
  const message = `“${hike.name}” and its track will be removed from this phone. You can’t undo this.`;
  return hike.healthSynced ? `${message} The workout stays in ${healthStoreName}.` : message;
}

/** On one line, the estimated label is wider than its column on a small phone. */
export function getStepsLabel(areStepsEstimated: boolean): string {
  return areStepsEstimated ? 'Steps,\nestimated' : 'Steps';
}
