import {
  METERS_PER_FOOT,
  METERS_PER_KILOMETER,
  METERS_PER_MILE,
  type UnitSystem,
} from '../units/length';
import { formatNumber } from '../units/quantity';

/** `longUnit` applies from `minLongCount` of it. */
const SCALE_UNITS = {
  imperial: {
    shortUnit: { name: 'ft', sizeM: METERS_PER_FOOT },
    longUnit: { name: 'mi', sizeM: METERS_PER_MILE },
    minLongCount: 0.5,
  },
  metric: {
    shortUnit: { name: 'm', sizeM: 1 },
    longUnit: { name: 'km', sizeM: METERS_PER_KILOMETER },
    minLongCount: 1,
  },
};

const MAX_SCALE_BAR_WIDTH = 84;

/** The largest of 1, 2 or 5 times a power of ten that does not exceed `value`. */
function floorToRoundNumber(value: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(value));
  return ([5, 2].find((factor) => factor * magnitude <= value) ?? 1) * magnitude;
}

/** The longest round distance that fits `MAX_SCALE_BAR_WIDTH`, and its width in points. */
export function getScaleBar(
  metersPerPoint: number,
  units: UnitSystem,
): { label: string; width: number } {
  const { shortUnit, longUnit, minLongCount } = SCALE_UNITS[units];
  const maxDistanceM = metersPerPoint * MAX_SCALE_BAR_WIDTH;
  const { name, sizeM } = maxDistanceM >= minLongCount * longUnit.sizeM ? longUnit : shortUnit;
  const count = floorToRoundNumber(maxDistanceM / sizeM);
  return {
    label: `${formatNumber(count, count < 1 ? 1 : 0)} ${name}`,
    width: Math.round((count * sizeM) / metersPerPoint),
  };
}
