import type { ProfilePoint } from '@lodgepole/core/api/trails';
import { METERS_PER_FOOT, type UnitSystem } from '@lodgepole/core/units/length';
import { chunk, maxBy, minBy, range } from 'es-toolkit';

/** Each bucket keeps two points, which gives about one per point of a phone's width. */
const MAX_BUCKET_COUNT = 200;

/** A smaller vertical span would draw a lakeside stroll as a mountain. */
const MIN_SPAN_M = 100;

/** Share of the span left below the lowest point, so that the fill has a visible base. */
const BASE_FRACTION = 0.12;

/** Grid intervals in feet or meters. */
const GRID_STEPS = [50, 100, 200, 250, 500, 1000, 2000, 2500, 5000];
const MAX_GRID_STEP = 10_000;
const MAX_GRID_LINE_COUNT = 4;

export interface ProfileChart {
  /** At most about `2 * MAX_BUCKET_COUNT` points, with both ends and every extreme kept. */
  points: ProfilePoint[];
  lengthM: number;
  minElevationM: number;
  maxElevationM: number;
  /** The elevation at the bottom edge of the chart. */
  baseM: number;
  /** The elevation difference between the bottom and top edges. */
  spanM: number;
}

function decimateProfile(profile: ProfilePoint[]): ProfilePoint[] {
  const ends = [profile[0], profile.at(-1)];
  return chunk(profile, Math.ceil(profile.length / MAX_BUCKET_COUNT)).flatMap((bucket) => {
    const keptPoints = [
      ...ends,
      minBy(bucket, (point) => point.elevationM),
      maxBy(bucket, (point) => point.elevationM),
    ];
    return bucket.filter((point) => keptPoints.includes(point));
  });
}

/** Returns null for a profile with no length. */
export function buildProfileChart(profile: ProfilePoint[]): ProfileChart | null {
  const lengthM = profile.at(-1)?.distanceM ?? 0;
  if (profile.length < 2 || lengthM <= 0) return null;

  const points = decimateProfile(profile);
  const elevationsM = points.map((point) => point.elevationM);
  const minElevationM = Math.min(...elevationsM);
  const maxElevationM = Math.max(...elevationsM);
  const reliefM = Math.max(maxElevationM - minElevationM, MIN_SPAN_M);
  return {
    points,
    lengthM,
    minElevationM,
    maxElevationM,
    baseM: minElevationM - reliefM * BASE_FRACTION,
    spanM: reliefM * (1 + BASE_FRACTION),
  };
}

/** Elevations within the chart that are round numbers in `units`. */
export function getGridElevationsM({ baseM, spanM }: ProfileChart, units: UnitSystem): number[] {
  const unitM = units === 'imperial' ? METERS_PER_FOOT : 1;
  const step = GRID_STEPS.find((candidate) => spanM / (candidate * unitM) < MAX_GRID_LINE_COUNT);
  const stepM = (step ?? MAX_GRID_STEP) * unitM;
  return range(Math.ceil(baseM / stepM), Math.floor((baseM + spanM) / stepM) + 1).map(
    (multiple) => multiple * stepM,
  );
}
