import { round } from 'es-toolkit';

import { getBbox } from '../geo/bbox';
import { type Position, toLatLon, toPosition } from '../geo/coordinates';
import { getDistanceM } from '../geo/distance';
import { simplifyLine } from '../geo/simplifyLine';
import type { TrackVertex } from './trackFilter';

/** Of the track's extent: less than a point in a thumbnail. */
const TOLERANCE_RATIO = 1 / 200;

/** About a meter. */
const COORDINATE_DIGIT_COUNT = 5;

/** A few dozen positions that look like the track at thumbnail size. */
export function buildOutline(segments: TrackVertex[][]): Position[][] {
  if (segments.length === 0) return [];
  const lines = segments.map((segment) => segment.map(toPosition));
  const [west, south, east, north] = getBbox(lines.flat());
  const toleranceM =
    TOLERANCE_RATIO * getDistanceM(toLatLon([west, south]), toLatLon([east, north]));
  return lines.map((line) =>
    simplifyLine(line, toleranceM).map(([lon, lat]) => [
      round(lon, COORDINATE_DIGIT_COUNT),
      round(lat, COORDINATE_DIGIT_COUNT),
    ]),
  );
}
