import type { Difficulty, RouteType, TrailSummary } from '@lodgepole/core/api/trails';
import { STATE_NAMES_BY_CODE } from '@lodgepole/core/geo/states';
import { getTypicalDurationS } from '@lodgepole/core/trails/typicalDuration';
import { formatDistance, formatElevation, type UnitSystem } from '@lodgepole/core/units/length';
import { formatNumber, formatQuantity, type Quantity } from '@lodgepole/core/units/quantity';
import { formatDuration, SECONDS_PER_HOUR, toDurationQuantity } from '@lodgepole/core/units/time';
import { compact } from 'es-toolkit';

export const DIFFICULTY_LABELS: Record<Difficulty, string> = {
  easy: 'Easy',
  moderate: 'Moderate',
  hard: 'Hard',
  expert: 'Expert',
};

export const ROUTE_TYPE_LABELS: Record<RouteType, string> = {
  loop: 'Loop',
  out_and_back: 'Out and back',
  point_to_point: 'Point to point',
};

/** From this estimate on, minutes would be false precision. */
const MIN_WHOLE_HOURS_DURATION_S = 24 * SECONDS_PER_HOUR;

type TrailFigures = Pick<TrailSummary, 'lengthM' | 'gainM'>;

export function formatDifficulty({
  difficulty,
  gainM,
}: Pick<TrailSummary, 'difficulty' | 'gainM'>): string {
  if (difficulty === null) return 'Not rated';
  // Without `gainM` the difficulty is a minimum, unless it is already the highest.
  const isMinimum = gainM === null && difficulty !== 'expert';
  return isMinimum ? `At least ${difficulty}` : DIFFICULTY_LABELS[difficulty];
}

/** `Desolation Wilderness, CA`, or undefined where neither is known. */
export function formatTrailArea({
  areaName,
  state,
}: Pick<TrailSummary, 'areaName' | 'state'>): string | undefined {
  if (areaName !== null) return compact([areaName, state]).join(', ');
  return state === null ? undefined : STATE_NAMES_BY_CODE[state];
}

/** `9.2 mi · 3,150 ft`, or the length alone where `gainM` is null. */
export function formatLengthAndGain({ lengthM, gainM }: TrailFigures, units: UnitSystem): string {
  const length = formatDistance(lengthM, units);
  return gainM === null ? length : `${length} · ${formatElevation(gainM, units)}`;
}

function toWholeHoursQuantity(durationS: number): Quantity {
  return { value: formatNumber(durationS / SECONDS_PER_HOUR), unit: 'h' };
}

export function toTypicalDurationQuantity(trail: TrailFigures): Quantity {
  const durationS = getTypicalDurationS(trail);
  return durationS < MIN_WHOLE_HOURS_DURATION_S
    ? toDurationQuantity(durationS)
    : toWholeHoursQuantity(durationS);
}

/** `6 h 10 min`, with a plus sign where `gainM` is null and the time is a lower bound. */
export function formatTypicalDuration(trail: TrailFigures): string {
  const durationS = getTypicalDurationS(trail);
  const duration =
    durationS < MIN_WHOLE_HOURS_DURATION_S
      ? formatDuration(durationS)
      : formatQuantity(toWholeHoursQuantity(durationS));
  return trail.gainM === null ? `${duration}+` : duration;
}

/** `Via A, B and C`. `viaNames` must not be empty. */
export function formatVia(viaNames: string[]): string {
  return `Via ${compact([viaNames.slice(0, -1).join(', '), viaNames.at(-1)]).join(' and ')}`;
}
