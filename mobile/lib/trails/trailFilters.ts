import { difficultySchema, routeTypeSchema, type TrailFilters } from '@lodgepole/core/api/trails';
import {
  METERS_PER_FOOT,
  METERS_PER_KILOMETER,
  METERS_PER_MILE,
  type UnitSystem,
} from '@lodgepole/core/units/length';
import { formatNumber } from '@lodgepole/core/units/quantity';

import { DIFFICULTY_LABELS, ROUTE_TYPE_LABELS } from './trailLabels';

export const FILTER_IDS = ['difficulty', 'length', 'gain', 'routeType'] as const;
export type FilterId = (typeof FILTER_IDS)[number];

/** The values of the chosen options of each filter. An empty list does not filter. */
export type FilterSelection = Record<FilterId, string[]>;

export const EMPTY_FILTER_SELECTION: FilterSelection = {
  difficulty: [],
  length: [],
  gain: [],
  routeType: [],
};

interface FilterOption {
  value: string;
  label: string;
}

interface RangeOption extends FilterOption {
  minM?: number;
  maxM?: number;
}

export interface Filter {
  title: string;
  isMultiSelect: boolean;
  options: FilterOption[];
  note?: string;
}

interface RangeScale {
  unit: string;
  unitM: number;
  breaks: [number, number, number];
}

/** The breaks are round in each unit system, so a range moves slightly when the units change. */
const RANGE_SCALES: Record<UnitSystem, Record<'length' | 'gain', RangeScale>> = {
  imperial: {
    length: { unit: 'mi', unitM: METERS_PER_MILE, breaks: [3, 6, 12] },
    gain: { unit: 'ft', unitM: METERS_PER_FOOT, breaks: [500, 1500, 3000] },
  },
  metric: {
    length: { unit: 'km', unitM: METERS_PER_KILOMETER, breaks: [5, 10, 20] },
    gain: { unit: 'm', unitM: 1, breaks: [150, 500, 1000] },
  },
};

function buildRangeOptions({
  unit,
  unitM,
  breaks: [low, middle, high],
}: RangeScale): RangeOption[] {
  function buildBoundedOption(value: string, min: number, max: number): RangeOption {
    const label = `${formatNumber(min)}–${formatNumber(max)} ${unit}`;
    return { value, label, minM: min * unitM, maxM: max * unitM };
  }
  return [
    { value: 'lowest', label: `Under ${formatNumber(low)} ${unit}`, maxM: low * unitM },
    buildBoundedOption('low', low, middle),
    buildBoundedOption('high', middle, high),
    { value: 'highest', label: `Over ${formatNumber(high)} ${unit}`, minM: high * unitM },
  ];
}

function toOptions(labels: Record<string, string>): FilterOption[] {
  return Object.entries(labels).map(([value, label]) => ({ value, label }));
}

export function getFilters(units: UnitSystem): Record<FilterId, Filter> {
  return {
    difficulty: {
      title: 'Difficulty',
      isMultiSelect: true,
      options: toOptions(DIFFICULTY_LABELS),
      note: 'Based on length and climb. Trails that aren’t rated are left out.',
    },
    length: {
      title: 'Length',
      isMultiSelect: false,
      options: buildRangeOptions(RANGE_SCALES[units].length),
      note: 'Out-and-back trails count the round trip.',
    },
    gain: {
      title: 'Gain',
      isMultiSelect: false,
      options: buildRangeOptions(RANGE_SCALES[units].gain),
      note: 'The total climb. Trails with no elevation data are left out.',
    },
    routeType: { title: 'Route type', isMultiSelect: true, options: toOptions(ROUTE_TYPE_LABELS) },
  };
}

export function hasActiveFilter(selection: FilterSelection): boolean {
  return FILTER_IDS.some((filterId) => selection[filterId].length > 0);
}

/** The label of a single chosen option, else the filter's title with the count of chosen ones. */
export function formatFilterLabel({ title, options }: Filter, values: string[]): string {
  const labels = options.filter(({ value }) => values.includes(value)).map(({ label }) => label);
  return labels.length > 1 ? `${title} · ${labels.length}` : (labels[0] ?? title);
}

function findRange(scale: RangeScale, values: string[]): RangeOption | undefined {
  return buildRangeOptions(scale).find(({ value }) => values.includes(value));
}

function pickValues<Value extends string>(
  allValues: Value[],
  values: string[],
): Value[] | undefined {
  return values.length > 0 ? allValues.filter((value) => values.includes(value)) : undefined;
}

export function toTrailFilters(selection: FilterSelection, units: UnitSystem): TrailFilters {
  const lengthRange = findRange(RANGE_SCALES[units].length, selection.length);
  const gainRange = findRange(RANGE_SCALES[units].gain, selection.gain);
  return {
    difficulty: pickValues(difficultySchema.options, selection.difficulty),
    routeType: pickValues(routeTypeSchema.options, selection.routeType),
    minLengthM: lengthRange?.minM,
    maxLengthM: lengthRange?.maxM,
    minGainM: gainRange?.minM,
    maxGainM: gainRange?.maxM,
  };
}
