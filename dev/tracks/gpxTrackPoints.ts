import { readFile } from 'node:fs/promises';

import { toPosition } from '@lodgepole/core/geo/coordinates';
import { measureLine } from '@lodgepole/core/geo/measuredLine';
import { parseGpx } from '@lodgepole/core/gpx/parseGpx';
import type { TrackPoint } from '@lodgepole/core/track/fix';
import { MS_PER_SECOND } from '@lodgepole/core/units/time';
import { isNotNil } from 'es-toolkit';

import { WALKING_SPEED_MPS } from '../fakes/hiker';

/** GPX has no accuracy in meters. This is a phone's usual one under an open sky. */
const ASSUMED_ACCURACY_M = 5;

/** The points of a GPX file as a recording, with a pause between its segments. */
export async function readGpxTrackPoints(filePath: string): Promise<TrackPoint[]> {
  const text = new TextDecoder('utf-8', { fatal: true }).decode(await readFile(filePath));
  const points = parseGpx(text)
    .flatMap(({ segments }) => segments)
    .flatMap((segment, intervalIndex) =>
      segment.map(({ elevationM, ...point }) => ({
        ...point,
        intervalIndex,
        altM: elevationM,
        terrainAltM: null,
        accuracyM: ASSUMED_ACCURACY_M,
      })),
    );

  const distinctTimeCount = new Set(points.map(({ timeMs }) => timeMs).filter(isNotNil)).size;
  if (distinctTimeCount > 1) {
    return points.flatMap(({ timeMs, ...point }) => (timeMs === null ? [] : { ...point, timeMs }));
  }

  // A planned route has no times, so it is walked at a steady pace.
  const { distancesM } = measureLine(points.map(toPosition));
  return points.map((point, index) => ({
    ...point,
    timeMs: ((distancesM[index] ?? 0) / WALKING_SPEED_MPS) * MS_PER_SECOND,
  }));
}
