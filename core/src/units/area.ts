import { METERS_PER_KILOMETER, METERS_PER_MILE, type UnitSystem } from './length';
import { formatNumber, type Quantity } from './quantity';

const ACRES_PER_SQUARE_MILE = 640;

const SMALL_UNITS = {
  imperial: { unit: 'acres', sizeM2: METERS_PER_MILE ** 2 / ACRES_PER_SQUARE_MILE },
  metric: { unit: 'ha', sizeM2: 10_000 },
};

const LARGE_UNITS = {
  imperial: { unit: 'sq mi', sizeM2: METERS_PER_MILE ** 2 },
  metric: { unit: 'km²', sizeM2: METERS_PER_KILOMETER ** 2 },
};

/** A six-digit figure does not fit beside two others on a small phone. */
const MAX_SMALL_UNIT_AREA = 99_999;

/** Keeps a sliver from showing as 0. */
const MIN_DISPLAYED_AREA = 0.01;

function getFractionDigitCount(area: number): number {
  if (area < 1) return 2;
  return area < 10 ? 1 : 0;
}

function toQuantity(areaM2: number, { unit, sizeM2 }: { unit: string; sizeM2: number }): Quantity {
  const area = Math.max(areaM2 / sizeM2, MIN_DISPLAYED_AREA);
  return { value: formatNumber(area, getFractionDigitCount(area)), unit };
}

/** Acres or hectares, and square miles or kilometers for the largest areas. */
export function toAreaQuantity(areaM2: number, units: UnitSystem): Quantity {
  const isLarge = areaM2 / SMALL_UNITS[units].sizeM2 > MAX_SMALL_UNIT_AREA;
  return toQuantity(areaM2, (isLarge ? LARGE_UNITS : SMALL_UNITS)[units]);
}

/** Always square miles or kilometers. */
export function toLargeAreaQuantity(areaKm2: number, units: UnitSystem): Quantity {
  return toQuantity(areaKm2 * LARGE_UNITS.metric.sizeM2, LARGE_UNITS[units]);
}
