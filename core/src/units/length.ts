import { formatNumber, formatQuantity, type Quantity } from './quantity';

export type UnitSystem = 'imperial' | 'metric';

export const METERS_PER_FOOT = 0.3048;
export const METERS_PER_MILE = 1609.344;
export const METERS_PER_KILOMETER = 1000;

const LONG_UNITS = {
  imperial: { unit: 'mi', sizeM: METERS_PER_MILE },
  metric: { unit: 'km', sizeM: METERS_PER_KILOMETER },
};

const SHORT_UNITS = {
  imperial: { unit: 'ft', sizeM: METERS_PER_FOOT },
  metric: { unit: 'm', sizeM: 1 },
};

/** From this many miles or kilometers, a fraction adds width and no information. */
const MIN_WHOLE_NUMBER_DISTANCE = 100;

/** Up to this many feet or meters, the short unit is easier to picture. */
const MAX_SHORT_UNIT_DISTANCE = 995;

/** Miles or kilometers. */
export function toDistanceQuantity(
  distanceM: number,
  units: UnitSystem,
  fractionDigitCount = 1,
): Quantity {
  const { unit, sizeM } = LONG_UNITS[units];
  const distance = distanceM / sizeM;
  const digitCount = distance < MIN_WHOLE_NUMBER_DISTANCE ? fractionDigitCount : 0;
  return { value: formatNumber(distance, digitCount), unit };
}

/** Feet or meters. */
export function toElevationQuantity(elevationM: number, units: UnitSystem): Quantity {
  const { unit, sizeM } = SHORT_UNITS[units];
  return { value: formatNumber(elevationM / sizeM), unit };
}

/** Distance to something: tens of feet or meters when it is near, else miles or kilometers. */
export function toProximityQuantity(distanceM: number, units: UnitSystem): Quantity {
  const { unit, sizeM } = SHORT_UNITS[units];
  const shortDistance = distanceM / sizeM;
  if (shortDistance >= MAX_SHORT_UNIT_DISTANCE) return toDistanceQuantity(distanceM, units);
  return { value: formatNumber(Math.round(shortDistance / 10) * 10), unit };
}

export function formatDistance(distanceM: number, units: UnitSystem): string {
  return formatQuantity(toDistanceQuantity(distanceM, units));
}

export function formatElevation(elevationM: number, units: UnitSystem): string {
  return formatQuantity(toElevationQuantity(elevationM, units));
}

export function formatProximity(distanceM: number, units: UnitSystem): string {
  return formatQuantity(toProximityQuantity(distanceM, units));
}
